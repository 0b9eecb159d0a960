import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { LOOPBACK_HOST, ROOT_DIRECTORY } from './environment';
import { findFreePort } from './free-port';

export const SERVER_OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'apps/server/dist');

const READINESS_POLL_INTERVAL_MS = 100;

/** Every address is required, so that a test cannot reach a real service by default. */
export interface ServiceUrls {
  databaseUrl: string;
  smtpUrl: string;
  pushUrl: string;
  tomTomUrl: string;
}

export interface ProductionServer {
  url: string;
  childProcess: ChildProcess;
  /** Returns everything that the process has written to stdout and stderr. */
  getOutput(): string;
  hasExited(): boolean;
  /** Sends `signal` and waits for the process to exit. */
  stop(signal: NodeJS.Signals): Promise<void>;
}

/** Runs `npm run build`, which passes `buildArguments` on to the script of each workspace. */
export async function runProductionBuild(buildArguments: string[] = []): Promise<void> {
  // Vitest sets NODE_ENV=test, under which Vite would bundle React's development build.
  const env = { ...process.env, NODE_ENV: undefined };
  const npmArguments = ['run', 'build', '--', '--', ...buildArguments];
  // On Windows, npm is a batch file, which only a shell can run.
  const shell = process.platform === 'win32';
  await promisify(execFile)('npm', npmArguments, { cwd: ROOT_DIRECTORY, env, shell });
}

function createEnvironment(urls: ServiceUrls, publicUrl: string): Record<string, string> {
  return {
    DATABASE_URL: urls.databaseUrl,
    AUTH_SECRET: 'a-secret-that-only-the-tests-use',
    PUBLIC_URL: publicUrl,
    PORT: new URL(publicUrl).port,
    SMTP_URL: urls.smtpUrl,
    EMAIL_FROM: 'Daily Routine <routine@example.org>',
    TOMTOM_API_KEY: 'test-api-key',
    TOMTOM_TILE_KEY: 'test-tile-key',
    TOMTOM_BASE_URL: urls.tomTomUrl,
    EXPO_BASE_URL: urls.pushUrl,
  };
}

function isReady(url: string): Promise<boolean> {
  return fetch(`${url}/api/health/ready`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs the file that `npm start` runs, on an ephemeral loopback port, and waits for readiness. */
export async function startProductionServer(urls: ServiceUrls): Promise<ProductionServer> {
  const url = `http://${LOOPBACK_HOST}:${await findFreePort()}`;
  const childProcess = spawn(process.execPath, ['main.js'], {
    // The server reads the `.env` of its working directory, and the root's may hold real keys.
    cwd: SERVER_OUTPUT_DIRECTORY,
    env: createEnvironment(urls, url),
  });
  const exitEvent = once(childProcess, 'exit');
  const outputChunks: Buffer[] = [];
  childProcess.stdout.on('data', (chunk: Buffer) => outputChunks.push(chunk));
  childProcess.stderr.on('data', (chunk: Buffer) => outputChunks.push(chunk));
  const getOutput = (): string => Buffer.concat(outputChunks).toString();
  const hasExited = (): boolean => (childProcess.exitCode ?? childProcess.signalCode) !== null;

  while (!(await isReady(url))) {
    if (hasExited()) {
      throw new Error(`The server exited during start-up: output=${getOutput()}`);
    }
    await sleep(READINESS_POLL_INTERVAL_MS);
  }

  return {
    url,
    childProcess,
    getOutput,
    hasExited,
    async stop(signal) {
      childProcess.kill(signal);
      await exitEvent;
    },
  };
}
