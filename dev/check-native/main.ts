import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { checkBundles } from './check-bundles';
import { checkProjects } from './check-projects';
import type { CheckResult } from './check-result';
import { MOBILE_DIRECTORY } from './run-expo';

function reportResults(results: CheckResult[]): void {
  for (const { description, hasPassed } of results) {
    console.log(`${hasPassed ? 'pass' : 'FAIL'}  ${description}`);
    if (!hasPassed) {
      process.exitCode = 1;
    }
  }
}

// Inside the app's directory, so that the copy resolves the same packages as the app.
const cacheDirectory = path.join(MOBILE_DIRECTORY, '.cache');
mkdirSync(cacheDirectory, { recursive: true });
const temporaryDirectory = mkdtempSync(path.join(cacheDirectory, 'check-native-'));

try {
  console.log('Generating the native projects...');
  reportResults(await checkProjects(path.join(temporaryDirectory, 'project')));
  console.log('Exporting the bundles, which takes a few minutes...');
  reportResults(checkBundles(path.join(temporaryDirectory, 'bundles')));
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
