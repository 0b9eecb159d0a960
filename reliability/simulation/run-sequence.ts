import type { ReplicaState } from '@daily-routine/client/sync/replica';
import { MINUTE_MS, SECOND_MS } from '@daily-routine/domain/common/dates';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import type { ServerHousehold } from '@daily-routine/domain/sync/process-batch';
import { releaseDueTransitions } from '@daily-routine/server/src/alerts/transitions';
import { getSnapshotScope, loadHousehold } from '@daily-routine/server/src/sync/load-household';
import type { Command, DeviceName } from './commands';
import type { Device } from './device';
import type { Recorder } from './recorder';
import { computeExpectedState, listServerAnswers, type ServerAnswer } from './reference-model';
import { runCommand } from './run-command';
import type { SimulatedServer } from './simulated-server';
import { createSimulation, disposeSimulation, runDayClose, type Simulation } from './simulation';

const COMMAND_INTERVAL_MS = 2 * SECOND_MS;
/** Longer than the geofence debounce and the deferral after invalid signatures. */
const RECOVERY_INTERVAL_MS = 11 * MINUTE_MS;
const MAX_RECOVERY_ROUND_COUNT = 5;
const wholeHistory = { startDate: '1900-01-02', taskIds: [] };

/** Everything that the invariants read, taken after the sequence and the recovery from its faults. */
export interface Observation {
  recorder: Recorder;
  replicas: { deviceName: DeviceName; replica: ReplicaState | undefined }[];
  /** What a sync returns now. */
  snapshot: HouseholdState;
  /** The database's rows of any age. */
  storedState: HouseholdState;
  expectedState: HouseholdState;
  serverAnswers: ServerAnswer[];
  storedAlerts: { id: string; kind: string; createdAt: string }[];
  alertAnnouncementCount: number;
}

/** Runs `commands` on a new household, removes all faults, and lets the devices sync. */
export async function runSequence(
  simulatedServer: SimulatedServer,
  commands: Command[],
): Promise<Observation> {
  const previousAnnouncementCount = simulatedServer.countAlertAnnouncements();
  const simulation = await createSimulation(simulatedServer);
  try {
    const { server, householdId } = simulation;
    const initialHousehold = await loadHousehold(
      server.context.database,
      householdId,
      wholeHistory,
    );
    await wakeDevices(simulation);
    for (const command of commands) {
      simulation.clock.advanceBy(COMMAND_INTERVAL_MS);
      await runStep(simulation, () => runCommand(simulation, command));
    }
    await recoverFromFaults(simulation);
    return {
      ...(await observeSimulation(simulation, initialHousehold)),
      alertAnnouncementCount: simulatedServer.countAlertAnnouncements() - previousAnnouncementCount,
    };
  } finally {
    await disposeSimulation(simulation);
  }
}

async function runStep(
  { network, devices, recorder }: Simulation,
  startStep: () => void | Promise<void>,
): Promise<void> {
  await network.runStep(startStep);
  for (const device of Object.values(devices)) {
    if (device.getProcess().storage.isProcessStopped()) {
      device.restartApp(null);
    }
    const visible = device.getHousehold()?.store.getState().visible;
    recorder.visibleBalances.add(visible?.state.household.starBalance ?? 0);
  }
}

function wakeDevices(simulation: Simulation): Promise<void> {
  const devices = Object.values(simulation.devices);
  return runStep(simulation, () => devices.forEach((device) => void device.wakeApp()));
}

async function recoverFromFaults(simulation: Simulation): Promise<void> {
  const { server, clock, network, recorder } = simulation;
  const devices = Object.values(simulation.devices);
  recorder.appendTrace('recovery: every device is online, with no further fault');
  for (const device of devices) {
    device.isOnline = true;
    device.upcomingNetworkFaults = [];
    device.getProcess().storage.cancelWriteFault();
    // Stored values are read at start-up only.
    if (device.getProcess().storage.hasReadFault) {
      device.restartApp(null);
    }
  }
  for (let round = 0; round < MAX_RECOVERY_ROUND_COUNT; round += 1) {
    await wakeDevices(simulation);
    await runStep(simulation, network.deliverDelayedRequests);
    clock.advanceBy(RECOVERY_INTERVAL_MS);
    if (devices.every((device) => device.getHousehold()?.store.getState().pendingCount === 0)) {
      break;
    }
  }
  await releaseDueTransitions(server.context);
  await runDayClose(simulation);
  await wakeDevices(simulation);
}

async function observeSimulation(
  simulation: Simulation,
  initialHousehold: ServerHousehold,
): Promise<Omit<Observation, 'alertAnnouncementCount'>> {
  const { server, clock, householdId, devices, recorder } = simulation;
  const { database } = server.context;
  const { childPhone, parentPhone } = devices;

  const replicas = Object.values(devices).map(observeReplica);
  // A restart with no sync shows what each phone has stored.
  for (const phone of [childPhone, parentPhone]) {
    phone.restartApp(null);
    replicas.push(observeReplica(phone));
  }
  return {
    recorder,
    replicas,
    snapshot: (await loadHousehold(database, householdId, getSnapshotScope(clock.getNow()))).state,
    storedState: (await loadHousehold(database, householdId, wholeHistory)).state,
    expectedState: computeExpectedState(simulation, initialHousehold),
    serverAnswers: recorder.serverEvents.flatMap(listServerAnswers),
    storedAlerts: await database.selectFrom('alerts').select(['id', 'kind', 'createdAt']).execute(),
  };
}

function observeReplica(device: Device): Observation['replicas'][number] {
  return { deviceName: device.name, replica: device.getHousehold()?.store.getState() };
}
