import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT_DIRECTORY } from '@daily-routine/dev/environment';
import { SECOND_MS } from '@daily-routine/domain/common/dates';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { measureBacklog, type Backlog } from './backlog';
import { createDeployment, type Deployment } from './deployment';
import { PRIVATE_NOTE, type Write } from './load';
import { startSystem, stopClients, type System } from './system';

const LOG_DIRECTORY = join(ROOT_DIRECTORY, '.cache/faults');
const WARM_UP_TIMEOUT_MS = 60 * SECOND_MS;
const RECOVERY_TIMEOUT_MS = 60 * SECOND_MS;
const POLL_INTERVAL_MS = 500;

/** The load's note, email addresses and latitude, then push tokens, JWTs and the TomTom key. */
const PRIVATE_DATA_PATTERN = new RegExp(
  `${PRIVATE_NOTE}|@example\\.org|51\\.50089|ExponentPushToken|eyJhbGci|test-api-key`,
);

async function writeServerLogs(title: string, { servers }: Deployment): Promise<void> {
  await mkdir(LOG_DIRECTORY, { recursive: true });
  const logs = servers.map((server) => server.getOutput());
  await writeFile(join(LOG_DIRECTORY, `${title}.log`), logs);
}

/** Waits until every kind of write has succeeded, so that no test passes on an empty list. */
async function startLoad({ load }: System): Promise<void> {
  const hasWritten = (kind: Write['kind']): boolean =>
    load.writes.some((write) => write.kind === kind);
  load.start();
  await vi.waitUntil(
    () => hasWritten('feeling') && hasWritten('validation') && hasWritten('reply'),
    WARM_UP_TIMEOUT_MS,
  );
}

/** Polls until nothing is owed, or returns what is still owed after `RECOVERY_TIMEOUT_MS`. */
async function waitForRecovery(system: System): Promise<Backlog> {
  const startedAtMs = performance.now();
  // Later writes would trigger syncs, which could hide a client that does not recover by itself.
  await system.load.stop();
  let backlog: Backlog;
  let elapsedMs: number;
  do {
    await sleep(POLL_INTERVAL_MS);
    backlog = await measureBacklog(system);
    elapsedMs = performance.now() - startedAtMs;
  } while (
    Object.values(backlog).flat().length > 0 &&
    elapsedMs + POLL_INTERVAL_MS < RECOVERY_TIMEOUT_MS
  );
  console.log(`writeCount=${system.load.writes.length}, recoveryMs=${Math.round(elapsedMs)}`);
  return backlog;
}

/**
 * Runs `injectFault` once on a new deployment under load, then tests each guarantee.
 * @param injectFault Resolves at the moment of recovery, from which the 60 seconds count.
 */
export function describeFault(title: string, injectFault: (system: System) => Promise<void>): void {
  describe(title, () => {
    let deployment: Deployment;
    let system: System;
    let backlog: Backlog;

    beforeAll(async () => {
      deployment = await createDeployment();
      system = await startSystem(deployment);
      try {
        await startLoad(system);
        await injectFault(system);
        backlog = await waitForRecovery(system);
      } finally {
        await stopClients(system);
      }
    });

    afterAll(async () => {
      await deployment.close();
      await writeServerLogs(title, deployment);
    });

    test.for<[string, keyof Backlog]>([
      ['no acknowledged or queued write is lost', 'unstoredWrites'],
      ['every alert is pushed within 60 s', 'unpushedAlertIds'],
      ['every alert is emailed within 60 s', 'unemailedAlertIds'],
      ['every reply is pushed within 60 s', 'unpushedReplyIds'],
      ['every alert gets its address', 'alertIdsWithoutAddress'],
      ['open portals and phones catch up', 'outdatedDevices'],
    ])('%s', ([, listName]) => {
      expect(backlog[listName]).toEqual([]);
    });

    test('no server process exits with an error', () => {
      const exitCodes = deployment.servers.map(({ childProcess }) => childProcess.exitCode);

      expect(exitCodes.filter((exitCode) => exitCode !== null && exitCode !== 0)).toEqual([]);
    });

    test('the logs hold no private data', () => {
      const lines = deployment.servers.flatMap((server) => server.getOutput().split('\n'));

      expect(lines.filter((line) => PRIVATE_DATA_PATTERN.test(line))).toEqual([]);
    });
  });
}
