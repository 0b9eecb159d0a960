import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { addMemberEndpoint, setUserActiveEndpoint } from '@daily-routine/domain/admin/endpoints';
import {
  acknowledgeAlertsEndpoint,
  sendHelpRequestEndpoint,
} from '@daily-routine/domain/alerts/endpoints';
import { buildLostRequest } from '@daily-routine/domain/alerts/testing/builders';
import { addDays } from '@daily-routine/domain/common/dates';
import { encodePhoto } from '@daily-routine/server/src/photos/encode-photo';
import { insertPhoto } from '@daily-routine/server/src/photos/queries';
import { ROOT_DIRECTORY } from '../../dev/environment';
import { landmarks } from '../../dev/fakes/services/tomtom/landmarks';
import type { DemoHousehold } from '../../dev/seed/demo-households';
import type { SeedHousehold } from '../../dev/seed/households';
import type { DevServer } from '../../dev/server';

/** A Tuesday after school, when the demo has tasks to approve, feelings and alerts. */
export const DEMO_AFTERNOON = { hasDemoData: true, startTime: '2027-01-12T16:30:00.000Z' };

/** Sends "Get me home" from Mill Lane now. Returns the alert's id. */
export async function sendLostAlert(
  server: DevServer,
  household: SeedHousehold,
  overrides?: Parameters<typeof buildLostRequest>[0],
): Promise<string> {
  const createdAt = server.clock.getNow();
  const position = { ...landmarks.millLane.coordinates, accuracyM: 30, recordedAt: createdAt };
  const body = buildLostRequest({ createdAt, position, ...overrides });
  await household.child.call(sendHelpRequestEndpoint, {
    params: { householdId: household.id },
    body,
  });
  return body.id;
}

/** Adds what the demo lacks for the pages and overlays of portal-pages.ts. */
export async function addPortalData(server: DevServer, demo: DemoHousehold): Promise<void> {
  const params = { householdId: demo.id };
  const { tasks } = await demo.getState();
  const tripDate = addDays(demo.getToday(), 2);
  await demo.parent.mutate('saveDayOff', {
    dayOffId: randomUUID(),
    fields: {
      label: 'School trip',
      startDate: tripDate,
      endDate: tripDate,
      taskIds: tasks.filter(({ title }) => title === 'Feed the dog').map(({ id }) => id),
    },
  });

  const image = await readFile(join(ROOT_DIRECTORY, 'apps/mobile/assets/icon.png'));
  await insertPhoto(
    server.apiServer.context,
    { ...params, userId: demo.parent.id, role: 'parent' },
    { id: randomUUID(), jpeg: await encodePhoto(image) },
  );

  const alertIds = [await sendLostAlert(server, demo)];
  await demo.dad.call(acknowledgeAlertsEndpoint, { params, body: { alertIds } });

  const { id: userId } = await demo.admin.call(addMemberEndpoint, {
    params,
    body: { role: 'parent', displayName: 'Grandad', email: 'grandad@example.org' },
  });
  await demo.admin.call(setUserActiveEndpoint, { params: { userId }, body: { active: false } });
}
