import { buildLogEntryFields } from '@daily-routine/domain/feelings/testing/log-entries';
import { describe, expect, test } from 'vitest';
import { createDeviceFixture } from '../testing/device-fixture';

const entryId = '00000000-0000-4000-8000-0000000000e1';
const date = '2027-01-11';

async function saveEntryOffline() {
  const device = await createDeviceFixture();
  device.server.setFailureMode('drop_requests');
  device.clock.setNow('2027-01-11T21:30:00.000Z');
  await device.submitMutation('createLogEntry', { entryId, fields: buildLogEntryFields() });

  async function syncAfterZoneChange() {
    device.server.runAsParent('setTimeZone', { timeZone: 'Asia/Tokyo' });
    device.server.setFailureMode('none');
    await device.client.flushQueues();
    return device.server.getState().logEntries;
  }
  return { household: device.getHousehold(), syncAfterZoneChange };
}

describe("when the household's zone changes while the phone is offline", () => {
  test('a new entry keeps the date and time that the child saw', async () => {
    const { syncAfterZoneChange } = await saveEntryOffline();

    expect(await syncAfterZoneChange()).toMatchObject([{ date, time: '21:30' }]);
  });

  test('a same-day edit is applied', async () => {
    const { household, syncAfterZoneChange } = await saveEntryOffline();

    await household.submitMutation('updateLogEntry', { entryId, date, fields: { intensity: 2 } });

    expect(await syncAfterZoneChange()).toMatchObject([{ intensity: 2 }]);
  });
});
