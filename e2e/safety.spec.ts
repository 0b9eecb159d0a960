import { randomUUID } from 'node:crypto';
import { landmarks } from '../dev/fakes/services/tomtom/landmarks';
import { sendHelpRequestEndpoint } from '@daily-routine/domain/alerts/endpoints';
import { buildLostRequest, buildPosition } from '@daily-routine/domain/alerts/testing/builders';
import { getDeviceSummaryEndpoint } from '@daily-routine/domain/devices/endpoints';
import { buildPlaceFields } from '@daily-routine/domain/places/testing/build-place';
import { expect, test as baseTest } from './support/fixtures';
import type { Phone } from './support/phone';

const MUM_PHONE = '+442079460120';

const test = baseTest.extend<{ childPhone: Phone; parentPhone: Phone }>({
  /** On the Help tab, at home. Home has a 200 m radius and alerts on exit. */
  childPhone: async ({ household, openPhone }, use) => {
    const { parent, child } = household;
    await parent.mutate('createPlace', {
      placeId: randomUUID(),
      fields: buildPlaceFields({ alertOn: 'exit' }),
    });
    await parent.mutate('createContact', {
      contactId: randomUUID(),
      fields: { name: 'Mum', phone: MUM_PHONE, icon: null },
    });
    const phone = await openPhone(child);
    await phone.getByRole('tab', { name: 'Help' }).click();
    await expect(phone.getByText('Location alerts are on for 1 place')).toBeVisible();
    await use(phone);
  },
  /** Registered for push. */
  parentPhone: async ({ household, openPhone }, use) => {
    const phone = await openPhone(household.parent);
    const params = { householdId: household.id };
    await expect
      .poll(() => household.parent.call(getDeviceSummaryEndpoint, { params }))
      .toMatchObject({ canParentReceivePush: true });
    await use(phone);
  },
});

test('acceptance 9: leaving home sends a push and adds an alert to the inbox', async ({
  household,
  childPhone,
  parentPhone,
  openPortal,
}) => {
  const portal = await openPortal(household.parent, { path: '/alerts' });
  await expect(portal.getByText('No alerts yet')).toBeVisible();

  await childPhone.device.moveTo(buildPosition(500));

  await expect
    .poll(() => parentPhone.device.listNotifications('presented'))
    .toMatchObject([{ title: 'Sam left Home' }]);
  await expect(portal.getByRole('link', { name: 'Left Home' })).toBeVisible();
});

test('acceptance 10: Get me home in flight mode arrives later with its original time', async ({
  household,
  childPhone,
  clock,
}) => {
  await childPhone.device.setNetworkMode('offline');
  await clock.setNow('2027-01-11T16:00:00.000Z');
  await childPhone.getByRole('button', { name: 'Get me home' }).click();
  await expect(childPhone.getByRole('button', { name: 'Send a text to Mum' })).toBeVisible();

  await clock.setNow('2027-01-11T16:20:00.000Z');
  await childPhone.device.setNetworkMode('online');

  await expect(childPhone.getByText('Sent 16:20')).toBeVisible();
  expect((await household.getState()).alerts).toMatchObject([
    { kind: 'lost', createdAt: expect.stringContaining('2027-01-11T16:00') },
  ]);
});

test('acceptance 11: Call opens the dialler with the number of the first contact', async ({
  childPhone,
}) => {
  await childPhone.getByRole('button', { name: 'Call Mum' }).click();

  await expect
    .poll(childPhone.device.listOpenedLinks)
    .toEqual([{ kind: 'dialler', phoneNumber: MUM_PHONE }]);
});

test("a reply from the push on a parent's phone appears on the child's phone", async ({
  childPhone,
  parentPhone,
}) => {
  await childPhone.device.moveTo(landmarks.millLane.coordinates);
  await childPhone.getByRole('button', { name: 'Get me home' }).click();
  await expect(childPhone.getByText(/minute walk/)).toBeVisible();

  await parentPhone.device.tapNotification('Sam needs help getting home');
  await parentPhone.getByRole('button', { name: 'Stay there. I am coming.' }).click();

  await expect(childPhone.getByRole('heading', { name: 'Mum says:' })).toBeVisible();
  await expect(childPhone.getByRole('heading', { name: 'Stay where you are' })).toBeVisible();
});

test("the portal's banner opens an urgent alert of the parent's other child", async ({
  household,
  createHousehold,
  openPortal,
}) => {
  const sibling = await createHousehold({
    name: "Zoe's household",
    childName: 'Zoe',
    parent: household.parent,
  });
  const portal = await openPortal(household.parent);
  await expect(portal.getByRole('heading', { level: 1, name: /Sam/ })).toBeVisible();

  await sibling.child.call(sendHelpRequestEndpoint, {
    params: { householdId: sibling.id },
    body: buildLostRequest(),
  });
  await expect(portal).toHaveTitle(/Zoe needs help getting home/);
  await portal.getByRole('link', { name: 'Open and reply' }).click();

  await expect(portal.getByRole('heading', { name: 'Reply to Zoe' })).toBeVisible();
});
