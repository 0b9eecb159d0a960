import { cpSync } from 'node:fs';
import path from 'node:path';
import { checkAndroidProject } from './check-android-project';
import { checkIosProject } from './check-ios-project';
import type { CheckResult } from './check-result';
import { MOBILE_DIRECTORY, runExpo } from './run-expo';

/** Generates the Xcode and Gradle projects in a copy, because prebuild rewrites package.json. */
export async function checkProjects(projectDirectory: string): Promise<CheckResult[]> {
  for (const name of ['app.config.ts', 'assets', 'package.json']) {
    cpSync(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  runExpo(projectDirectory, ['prebuild', '--no-install']);
  return [...checkIosProject(projectDirectory), ...(await checkAndroidProject(projectDirectory))];
}
