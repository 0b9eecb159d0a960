import { existsSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '..');

/** Returns `process.env` after adding the variables of the optional `.env` file that it lacks. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  const envFilePath = join(ROOT_DIRECTORY, '.env');
  if (existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath);
  }
  return process.env;
}
