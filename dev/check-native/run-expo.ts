import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { EXPO_ENVIRONMENT, getExecutablePath, ROOT_DIRECTORY } from '../environment';

export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');

/** Runs the Expo CLI with no network access or prompts. Throws, with its output, if it fails. */
export function runExpo(projectDirectory: string, cliArguments: string[]): void {
  const nodeArguments = [getExecutablePath('expo'), ...cliArguments];
  const { status, stdout, stderr } = spawnSync(process.execPath, nodeArguments, {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1' },
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new Error(
      `expo ${cliArguments.join(' ')} exited with status=${status}\n${stdout}${stderr}`,
    );
  }
}
