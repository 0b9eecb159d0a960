import { addMilliseconds, getMillisecondsBetween } from '@daily-routine/domain/common/dates';
import { systemClock } from '@daily-routine/domain/common/clock';
import { migrateDatabase } from '@daily-routine/server/src/database/migrate';
import { getDatabaseUrl } from '../database';
import { getLocalUrl, loadEnvironment } from '../environment';
import { createFakeClock } from '../fakes/clock';
import { seedDemoData } from '../seed/seed-demo-data';
import { startDevServer } from '../server';
import { getDevPorts } from './ports';
import { openSavedStateStore } from './saved-state';
import { waitForStopSignal } from './signals';

const { DEV_PORT_OFFSET, TOMTOM_API_KEY, TOMTOM_TILE_KEY } = loadEnvironment();
const databaseUrl = getDatabaseUrl();
const ports = getDevPorts(DEV_PORT_OFFSET);
await migrateDatabase(databaseUrl);

const stateStore = await openSavedStateStore(databaseUrl);
const savedState = await stateStore.loadState();
const clock = createFakeClock(
  addMilliseconds(systemClock.getNow(), savedState?.clockOffsetMs ?? 0),
  'running',
);

function saveCurrentState(): Promise<void> {
  const now = clock.getNow();
  return stateStore.saveState({
    clockOffsetMs: getMillisecondsBetween(systemClock.getNow(), now),
    seededUntil: now,
  });
}

await seedDemoData(databaseUrl, { now: clock.getNow(), seededUntil: savedState?.seededUntil });
await saveCurrentState();
clock.subscribe(() => void saveCurrentState());

const devServer = await startDevServer({
  config: { databaseUrl, publicUrl: getLocalUrl(ports.portal) },
  clock,
  ports,
  tomTomKeys:
    TOMTOM_API_KEY && TOMTOM_TILE_KEY
      ? { apiKey: TOMTOM_API_KEY, tileKey: TOMTOM_TILE_KEY }
      : undefined,
});

await waitForStopSignal();
await saveCurrentState();
await devServer.close();
