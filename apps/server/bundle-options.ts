import type { BuildOptions, Plugin } from 'esbuild';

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

export const bundleOptions: BuildOptions = {
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  plugins: [externalPackagesPlugin],
};
