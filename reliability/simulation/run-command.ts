import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import { endSession } from '@daily-routine/server/src/auth/session-lifecycle';
import { insertSession } from '@daily-routine/server/src/testing/accounts';
import type { Command } from './commands';
import type { Device } from './device';
import { runDayClose, type Simulation } from './simulation';
import { raiseAlert, submitMutation } from './user-actions';

/** Starts `command`. The requests that it causes may still be in flight on return. */
export async function runCommand(simulation: Simulation, command: Command): Promise<void> {
  const { devices, network, recorder } = simulation;
  if (command.type === 'submitMutation') {
    submitMutation(simulation, command);
    return;
  }
  const { type, ...parameters } = command;
  recorder.appendTrace(`${type} ${JSON.stringify(parameters)}`);

  switch (command.type) {
    case 'raiseAlert':
      raiseAlert(simulation, command.action, command.hasPosition);
      break;
    case 'wakeApp':
      void devices[command.deviceName].wakeApp();
      break;
    case 'restartApp':
      devices[command.deviceName].restartApp(command.failingReadIndex);
      void devices[command.deviceName].wakeApp();
      break;
    case 'endSession':
      await replaceSession(simulation, devices[command.deviceName]);
      break;
    case 'setOnline':
      devices[command.deviceName].isOnline = command.isOnline;
      void devices[command.deviceName].wakeApp();
      break;
    case 'setClockError':
      devices[command.deviceName].clockErrorMs = command.minutes * MINUTE_MS;
      break;
    case 'scheduleNetworkFaults':
      devices[command.deviceName].upcomingNetworkFaults.push(...command.faults);
      break;
    case 'scheduleWriteFault': {
      const { storage } = devices[command.deviceName].getProcess();
      storage.scheduleWriteFault(command.fault, command.writeCount);
      break;
    }
    case 'deliverDelayedRequests':
      network.deliverDelayedRequests();
      break;
    case 'advanceTime':
      await advanceTime(simulation, command.minutes * MINUTE_MS);
      if (command.runsDayClose) {
        await runDayClose(simulation);
      }
  }
}

/** The device learns of the end at its next request, and signs in again when it next wakes. */
async function replaceSession({ server, recorder }: Simulation, device: Device): Promise<void> {
  await endSession(server.context.database, device.latestSession.sessionId);
  device.latestSession = await insertSession(server, device.userId, device.clientKind);
  recorder.recordFault(device.name, 'end_session');
}

/** Also renews the sessions, so that only the `endSession` command ends one. */
async function advanceTime({ server, clock }: Simulation, durationMs: number): Promise<void> {
  clock.advanceBy(durationMs);
  await server.context.database
    .updateTable('sessions')
    .set({ lastContactAt: clock.getNow() })
    .execute();
}
