import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../environment';

export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');

const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');

/** Runs the Expo CLI with no network access or prompts. Throws, with its output, if it fails. */
export function runExpo(projectDirectory: string, cliArguments: string[]): void {
  const { status, stdout, stderr } = spawnSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new Error(
      `expo ${cliArguments.join(' ')} exited with status=${status}\n${stdout}${stderr}`,
    );
  }
}
