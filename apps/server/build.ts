import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, 'dist');

/**
 * Workspaces are TypeScript source, so they are bundled. Third-party packages stay external,
 * because some call `require` dynamically or load native code.
 */
const externalPackagesPlugin: Plugin = {
  name: 'external-packages',
  setup(pluginBuild) {
    pluginBuild.onResolve({ filter: /^[^./]/ }, ({ path: specifier }) =>
      specifier.startsWith('@daily-routine/') ? undefined : { external: true },
    );
  },
};

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['./src/main.ts', './src/create-admin.ts'],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  plugins: [externalPackagesPlugin],
  logLevel: 'info',
});
