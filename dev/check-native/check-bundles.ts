import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { createResult, type CheckResult } from './check-result';
import { MOBILE_DIRECTORY, runExpo } from './run-expo';

const MAX_BUNDLE_MEGABYTES = 7;
const BYTES_PER_MEGABYTE = 1_000_000;

const metadataSchema = v.object({
  fileMetadata: v.record(v.string(), v.object({ bundle: v.string() })),
});

/** Each source is a path from the repository's root, with a leading slash. */
const sourceMapSchema = v.object({ sources: v.array(v.string()) });

function readJsonFile(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

export function checkBundleSources(platformName: string, sources: string[]): CheckResult {
  if (!sources.includes('/apps/mobile/index.ts')) {
    return createResult(`${platformName} source map does not list /apps/mobile/index.ts`, false);
  }
  const developmentSources = sources.filter((source) =>
    /^\/dev\/|^\/(apps|packages)\/.*\/testing\//.test(source),
  );
  const description = `${platformName} bundle has ${developmentSources.length} development modules`;
  return createResult(
    [description, ...developmentSources].join('\n'),
    developmentSources.length === 0,
  );
}

function checkBundleSize(platformName: string, bundlePath: string): CheckResult {
  const megabytes = statSync(bundlePath).size / BYTES_PER_MEGABYTE;
  return createResult(
    `${platformName} bundle (${path.extname(bundlePath)}) is ${megabytes.toFixed(2)} MB, limit ${MAX_BUNDLE_MEGABYTES} MB`,
    megabytes <= MAX_BUNDLE_MEGABYTES,
  );
}

export function checkBundles(outputDirectory: string): CheckResult[] {
  // The Hermes compiler has no binary for Linux on Arm, where the bundles stay JavaScript.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  runExpo(MOBILE_DIRECTORY, [
    'export',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]);

  const { fileMetadata } = v.parse(
    metadataSchema,
    readJsonFile(path.join(outputDirectory, 'metadata.json')),
  );
  return Object.entries(fileMetadata).flatMap(([platformName, { bundle }]) => {
    const bundlePath = path.join(outputDirectory, bundle);
    const { sources } = v.parse(sourceMapSchema, readJsonFile(`${bundlePath}.map`));
    return [checkBundleSize(platformName, bundlePath), checkBundleSources(platformName, sources)];
  });
}
