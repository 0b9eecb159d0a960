import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '..');

/** Every development server binds to this address only. */
export const LOOPBACK_HOST = '127.0.0.1';

export const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Keeps Expo's commands from contacting Expo's servers or opening a window. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Returns `process.env` after adding the variables of the optional `.env` file that it lacks. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  const envFilePath = join(ROOT_DIRECTORY, '.env');
  if (existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath);
  }
  return process.env;
}

export function getLocalUrl(port: number): string {
  return `http://localhost:${port}`;
}

/**
 * Returns the script of the command that `packageName` installs under its own name. Run it with
 * `process.execPath`, because Windows cannot spawn a script or the files in `node_modules/.bin`.
 */
export function getExecutablePath(packageName: string): string {
  const packageDirectory = join(ROOT_DIRECTORY, 'node_modules', packageName);
  const manifestText = readFileSync(join(packageDirectory, 'package.json'), 'utf8');
  const { bin } = JSON.parse(manifestText) as { bin?: string | Record<string, string> };
  const scriptPath = typeof bin === 'string' ? bin : bin?.[packageName];
  if (scriptPath === undefined) {
    throw new Error(`The package has no command of its own name: packageName=${packageName}`);
  }
  return join(packageDirectory, scriptPath);
}
