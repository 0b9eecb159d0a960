import { expect, test } from 'vitest';
import { createHouseholdFixture, type HouseholdFixture } from '../testing/household-fixture';
import { MAX_PLACE_COUNT, type PlaceFields } from './schemas';
import { buildPlace, buildPlaceFields } from './testing/build-place';

const home = buildPlace();
const school = buildPlace({ name: 'School', isHome: false });

function buildInput(overrides: Partial<PlaceFields> = {}) {
  return { placeId: crypto.randomUUID(), fields: buildPlaceFields(overrides) };
}

function listHomeNames({ state }: HouseholdFixture) {
  return state.places.filter((place) => place.isHome).map((place) => place.name);
}

test('the first place must be home', () => {
  const outcome = createHouseholdFixture().runAsParent(
    'createPlace',
    buildInput({ isHome: false }),
  );

  expect(outcome).toMatchObject({ code: 'home_required' });
});

test('a new home replaces the old one as home', () => {
  const household = createHouseholdFixture({ places: [home] });

  household.runAsParent('createPlace', buildInput({ name: 'New house' }));

  expect(listHomeNames(household)).toEqual(['New house']);
});

test('marking another place as home unmarks the old one', () => {
  const household = createHouseholdFixture({ places: [home, school] });

  household.runAsParent('updatePlace', { placeId: school.id, fields: { isHome: true } });

  expect(listHomeNames(household)).toEqual(['School']);
});

test('a superseded edit does not move home', () => {
  const household = createHouseholdFixture({ places: [home, school] });
  household.runAsParent('updatePlace', { placeId: school.id, fields: { radiusM: 300 } });

  household.runAsParent(
    'updatePlace',
    { placeId: school.id, fields: { isHome: true } },
    { createdAt: '2027-01-10T12:00:00.000Z' },
  );

  expect(listHomeNames(household)).toEqual(['Home']);
});

test('home cannot be unmarked', () => {
  const household = createHouseholdFixture({ places: [home, school] });

  const outcome = household.runAsParent('updatePlace', {
    placeId: home.id,
    fields: { isHome: false },
  });

  expect(outcome).toMatchObject({ code: 'home_required' });
});

test('home cannot be deleted while other places exist', () => {
  const household = createHouseholdFixture({ places: [home, school] });

  expect(household.runAsParent('deletePlace', { placeId: home.id })).toMatchObject({
    code: 'home_required',
  });
});

test('home can be deleted when it is the last place', () => {
  const household = createHouseholdFixture({ places: [home] });

  household.runAsParent('deletePlace', { placeId: home.id });

  expect(household.state.places).toEqual([]);
});

test('saving a new place twice adds it once', () => {
  const household = createHouseholdFixture();
  const input = buildInput();

  household.runAsParent('createPlace', input);
  household.runAsParent('createPlace', input);

  expect(household.state.places).toHaveLength(1);
});

test('a 21st place is refused', () => {
  const places = Array.from({ length: MAX_PLACE_COUNT }, (_, index) =>
    buildPlace({ isHome: index === 0 }),
  );

  const outcome = createHouseholdFixture({ places }).runAsParent('createPlace', buildInput());

  expect(outcome).toMatchObject({ code: 'limit_reached' });
});

test.each([
  [99, 'rejected'],
  [100, 'applied'],
  [1000, 'applied'],
  [1001, 'rejected'],
])('a radius of %i m is %s', (radiusM, status) => {
  const outcome = createHouseholdFixture().runAsParent('createPlace', buildInput({ radiusM }));

  expect(outcome).toMatchObject({ status });
});
