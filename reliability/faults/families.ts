import { systemClock } from '@daily-routine/domain/common/clock';
import { reportDeviceStatusEndpoint } from '@daily-routine/domain/devices/endpoints';
import { createHousehold } from '@daily-routine/server/src/admin/household-changes';
import { addMember } from '@daily-routine/server/src/admin/member-changes';
import { openDevice, type Device } from './clients';
import type { Deployment } from './deployment';

/** `idlePortal` never writes, so only its socket can bring it up to date. */
export type Family = Record<'childPhone' | 'activePortal' | 'idlePortal', Device>;

/** Signs in a phone whose app is then closed, so that it only receives pushes. */
async function registerParentPhone(deployment: Deployment, email: string): Promise<void> {
  const phone = await openDevice(deployment, email, 'phone');
  await reportPushToken(phone);
  phone.client.dispose();
}

async function reportPushToken({ client, household }: Device): Promise<void> {
  const pushToken = `ExponentPushToken[${household.userId}]`;
  await client.api.callEndpoint(reportDeviceStatusEndpoint, {
    body: { pushToken, notificationStatus: 'granted', locationStatus: 'always' },
  });
}

export async function createFamily(deployment: Deployment, index: number): Promise<Family> {
  const change = {
    transaction: deployment.database.connection,
    actorId: null,
    now: systemClock.getNow(),
    publicUrl: deployment.selectServer().url,
  };
  const settings = { name: `Family ${index}`, timeZone: 'Europe/London', countryCode: 'GB' };
  const childEmail = `child-${index}@example.org`;
  const parentEmail = `parent-${index}@example.org`;
  const { id } = await createHousehold(change, settings);
  await addMember(change, id, { role: 'child', displayName: 'Sam', email: childEmail });
  await addMember(change, id, { role: 'parent', displayName: 'Mum', email: parentEmail });

  await registerParentPhone(deployment, parentEmail);
  const childPhone = await openDevice(deployment, childEmail, 'phone');
  await reportPushToken(childPhone);
  return {
    childPhone,
    activePortal: await openDevice(deployment, parentEmail, 'portal'),
    idlePortal: await openDevice(deployment, parentEmail, 'portal'),
  };
}
