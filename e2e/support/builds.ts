import { execFile } from 'node:child_process';
import { readdirSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { EXPO_ENVIRONMENT, getExecutablePath, ROOT_DIRECTORY } from '../../dev/environment';

export const PORTAL_BUILD_DIRECTORY = join(ROOT_DIRECTORY, '.cache/portal');
/** Expo exports only to a directory inside its project. */
export const PREVIEW_BUILD_DIRECTORY = join(ROOT_DIRECTORY, 'dev/preview/.cache/export');

const SHARED_SOURCE_PATHS = ['package-lock.json', 'packages'];
const IGNORED_NAME_PATTERN = /^(\.|node_modules$|dist$)|\.(test\.tsx?|tsbuildinfo)$/;

interface Build {
  workspacePath: string;
  sourcePaths: string[];
  outputDirectory: string;
  executable: string;
  args: string[];
}

export function buildPortal(): Promise<void> {
  return runBuildIfOutdated({
    workspacePath: 'apps/portal',
    sourcePaths: [...SHARED_SOURCE_PATHS, 'apps/portal'],
    outputDirectory: PORTAL_BUILD_DIRECTORY,
    executable: 'vite',
    args: ['build', '--emptyOutDir', `--outDir=${PORTAL_BUILD_DIRECTORY}`],
  });
}

export function buildPreview(): Promise<void> {
  return runBuildIfOutdated({
    workspacePath: 'dev/preview',
    sourcePaths: [
      ...SHARED_SOURCE_PATHS,
      'apps/mobile/src',
      'apps/portal/src/features/maps',
      'dev',
    ],
    outputDirectory: PREVIEW_BUILD_DIRECTORY,
    executable: 'expo',
    args: ['export', '--platform=web', '--no-minify', `--output-dir=${PREVIEW_BUILD_DIRECTORY}`],
  });
}

async function runBuildIfOutdated({
  workspacePath,
  sourcePaths,
  outputDirectory,
  executable,
  args,
}: Build): Promise<void> {
  const indexPath = join(outputDirectory, 'index.html');
  const builtAtMs = statSync(indexPath, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  if (!sourcePaths.some((path) => isModifiedAfter(join(ROOT_DIRECTORY, path), builtAtMs))) {
    return;
  }
  const startedAt = new Date();
  await promisify(execFile)(process.execPath, [getExecutablePath(executable), ...args], {
    cwd: join(ROOT_DIRECTORY, workspacePath),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  // A source file that was saved during the build must count as newer than the build.
  utimesSync(indexPath, startedAt, startedAt);
}

function isModifiedAfter(path: string, timeMs: number): boolean {
  const stats = statSync(path);
  const childNames = stats.isDirectory() ? readdirSync(path) : [];
  return (
    stats.mtimeMs > timeMs ||
    childNames.some(
      (name) => !IGNORED_NAME_PATTERN.test(name) && isModifiedAfter(join(path, name), timeMs),
    )
  );
}
