import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@daily-routine/domain/common/dates';
import type { Deployment } from './deployment';
import { describeFault } from './describe-fault';
import { setServiceModes } from './services';

/** Locks every household until both processes have transactions open, then signals one process. */
async function signalDuringTransactions(deployment: Deployment, signal: NodeJS.Signals) {
  await deployment.database.connection.transaction().execute(async (transaction) => {
    await transaction.selectFrom('households').select('id').forNoKeyUpdate().execute();
    await sleep(3 * SECOND_MS);
    deployment.selectServer().childProcess.kill(signal);
  });
}

describeFault('a process is killed in the middle of transactions', async ({ deployment }) => {
  await signalDuringTransactions(deployment, 'SIGKILL');
});

describeFault('a process freezes in the middle of transactions', async ({ deployment }) => {
  await signalDuringTransactions(deployment, 'SIGSTOP');
});

describeFault('a process is killed in the middle of pushes and emails', async ({ deployment }) => {
  setServiceModes(deployment.services, 'hanging');
  await sleep(4 * SECOND_MS);
  await deployment.selectServer().stop('SIGKILL');
  setServiceModes(deployment.services, 'working');
});

describeFault('the processes restart one at a time', async ({ deployment }) => {
  for (const server of [...deployment.servers]) {
    await server.stop('SIGTERM');
    await deployment.startServers(1);
  }
});
