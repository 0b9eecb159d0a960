import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { SECOND_MS } from '@daily-routine/domain/common/dates';
import { terminateConnections } from '@daily-routine/server/src/testing/connections';
import { describeFault } from './describe-fault';
import { SERVER_COUNT, type System } from './system';

const runCommand = promisify(execFile);

async function stopLoadAndFlush({ load, families }: System) {
  await load.stop();
  await Promise.all(families.map(({ childPhone }) => childPhone.client.flushQueues()));
}

describeFault('the database connections are terminated 20 times', async ({ deployment }) => {
  for (let count = 0; count < 20; count += 1) {
    await sleep(700);
    await terminateConnections(deployment.database.directUrl);
  }
});

describeFault('the database is down for 30 s', async ({ deployment: { database } }) => {
  database.setMode('failing');
  await terminateConnections(database.directUrl);
  await sleep(30 * SECOND_MS);
  database.setMode('working');
});

describeFault('a failover drops the connections silently', async ({ deployment: { database } }) => {
  database.setMode('hanging');
  await sleep(20 * SECOND_MS);
  database.setMode('working');
});

describeFault('the database is restored from pg_dump', async (system) => {
  const { deployment, load } = system;
  const dumpDirectory = await mkdtemp(join(tmpdir(), 'daily-routine-dump-'));
  const dumpPath = join(dumpDirectory, 'routine.dump');
  await stopLoadAndFlush(system);
  const dumpedWriteCount = load.writes.length;
  const dumpArguments = ['--format=custom', `--file=${dumpPath}`];
  await runCommand('pg_dump', [...dumpArguments, deployment.database.directUrl]);

  // The clients get ahead of the dump. A restore loses these writes, as docs/deployment.md says.
  load.start();
  await sleep(4 * SECOND_MS);
  await stopLoadAndFlush(system);
  load.writes.splice(dumpedWriteCount);

  // The phones queue these writes, and must keep them.
  await deployment.stopServers('SIGTERM');
  load.start();
  await sleep(4 * SECOND_MS);
  await load.stop();

  await deployment.replaceDatabase();
  const restoreArguments = ['--no-owner', '--single-transaction', dumpPath];
  await runCommand('pg_restore', [
    `--dbname=${deployment.database.directUrl}`,
    ...restoreArguments,
  ]);
  await rm(dumpDirectory, { recursive: true });
  await deployment.startServers(SERVER_COUNT);
});
