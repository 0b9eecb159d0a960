import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { createResult, type CheckResult } from './check-result';
import { MOBILE_DIRECTORY, runExpo } from './run-expo';

export const MAX_BUNDLE_MEGABYTES = 7;
const BYTES_PER_MEGABYTE = 1_000_000;

interface Bundle {
  platformName: string;
  filePath: string;
  megabytes: number;
}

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

function checkBundleSize({ platformName, filePath, megabytes }: Bundle): CheckResult {
  return createResult(
    `${platformName} bundle (${path.extname(filePath)}) is ${megabytes.toFixed(2)} MB, limit ${MAX_BUNDLE_MEGABYTES} MB`,
    megabytes <= MAX_BUNDLE_MEGABYTES,
  );
}

/** Exports the release bundle of each platform, with its source map beside it. */
export function exportBundles(outputDirectory: string): Bundle[] {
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
  return Object.entries(fileMetadata).map(([platformName, { bundle }]) => {
    const filePath = path.join(outputDirectory, bundle);
    return { platformName, filePath, megabytes: statSync(filePath).size / BYTES_PER_MEGABYTE };
  });
}

export function checkBundles(outputDirectory: string): CheckResult[] {
  return exportBundles(outputDirectory).flatMap((bundle) => {
    const { sources } = v.parse(sourceMapSchema, readJsonFile(`${bundle.filePath}.map`));
    return [checkBundleSize(bundle), checkBundleSources(bundle.platformName, sources)];
  });
}
