import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { bundleOptions } from './bundle-options';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, 'dist');

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  ...bundleOptions,
  absWorkingDir: import.meta.dirname,
  entryPoints: ['./src/main.ts', './src/create-admin.ts'],
  outdir: OUTPUT_DIRECTORY,
  logLevel: 'info',
});
