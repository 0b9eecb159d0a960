import { randomUUID } from 'node:crypto';
import type { ContactFields } from '@daily-routine/domain/contacts/schemas';
import type { PlaceFields } from '@daily-routine/domain/places/schemas';
import { landmarks } from '../../fakes/services/tomtom/landmarks';
import type { SeedModule } from '../seed-module';

function getLocationFields(
  landmarkKey: keyof typeof landmarks,
): Pick<PlaceFields, 'lat' | 'lng' | 'address' | 'isHome'> {
  const { coordinates, address } = landmarks[landmarkKey];
  return { ...coordinates, address, isHome: landmarkKey === 'home' };
}

export const demoPlaces: PlaceFields[] = [
  {
    ...getLocationFields('home'),
    name: 'Home',
    icon: 'house-with-garden',
    radiusM: 200,
    alertOn: 'both',
  },
  { ...getLocationFields('school'), name: 'School', icon: 'school', radiusM: 250, alertOn: 'both' },
  {
    ...getLocationFields('grandparents'),
    name: "Grandma's house",
    icon: 'old-woman',
    radiusM: 150,
    alertOn: 'enter',
  },
  {
    ...getLocationFields('pool'),
    name: 'Swimming pool',
    icon: 'person-swimming',
    radiusM: 150,
    alertOn: 'exit',
  },
];

/** Ofcom reserves 020 7946 0xxx for fiction. */
export const demoContacts: ContactFields[] = [
  { name: 'Mum', phone: '+442079460120', icon: null },
  { name: 'Dad', phone: '+442079460121', icon: null },
  { name: 'Grandma', phone: '+442079460122', icon: null },
];

export const placesSeed: SeedModule = {
  async setUp({ parent }) {
    for (const fields of demoPlaces) {
      await parent.mutate('createPlace', { placeId: randomUUID(), fields });
    }
    for (const fields of demoContacts) {
      await parent.mutate('createContact', { contactId: randomUUID(), fields });
    }
  },
};
