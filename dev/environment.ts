import { existsSync } from 'node:fs';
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

export function getExecutablePath(name: string): string {
  return join(ROOT_DIRECTORY, 'node_modules', '.bin', name);
}
