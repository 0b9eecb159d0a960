import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { EXPO_ENVIRONMENT, getExecutablePath, ROOT_DIRECTORY } from '../environment';
import type { DevPorts } from './ports';

const SHUTDOWN_GRACE_PERIOD_MS = 2000;

interface ServiceOptions {
  name: string;
  executable: string;
  args: string[];
  env?: NodeJS.ProcessEnv;
  stdout?: 'inherit' | 'ignore';
}

export interface Service {
  name: string;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** Starts each development server as a child process that reloads when its sources change. */
export function startServices(ports: DevPorts): Service[] {
  return [
    startService({
      name: 'API',
      executable: 'tsx',
      args: ['watch', '--clear-screen=false', 'dev/runner/api-process.ts'],
    }),
    startService({
      name: 'portal',
      executable: 'tsx',
      args: ['dev/runner/portal-process.ts'],
    }),
    startService({
      name: 'phone preview',
      executable: 'expo',
      args: ['start', 'dev/preview', '--localhost', `--port=${ports.preview}`],
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_CONTROL_PORT: String(ports.inbox) },
      stdout: 'ignore',
    }),
  ];
}

function startService({
  name,
  executable,
  args,
  env,
  stdout = 'inherit',
}: ServiceOptions): Service {
  const childProcess = spawn(process.execPath, [getExecutablePath(executable), ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['pipe', stdout, 'inherit'],
  });
  const exited = once(childProcess, 'exit');
  return {
    name,
    exited,
    async stop() {
      // Ctrl-C also reaches the child, and a second signal would cut its shutdown short.
      await Promise.race([exited, setTimeout(SHUTDOWN_GRACE_PERIOD_MS, undefined, { ref: false })]);
      childProcess.kill();
      await exited;
    },
  };
}
