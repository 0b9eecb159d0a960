import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { logoSvg } from '@daily-routine/design/logo-svg.generated';
import { colors, type Palette } from '@daily-routine/design/tokens';
import type { FastifyInstance } from 'fastify';

const require = createRequire(import.meta.url);

/** Serves the files that the inbox page and the phone preview share. */
export function registerAssetRoutes(server: FastifyInstance): void {
  server.get('/theme.css', (_request, reply) => reply.type('text/css').send(renderThemeCss()));
  server.get('/logo.svg', (_request, reply) => reply.type('image/svg+xml').send(logoSvg));
  server.get('/lexend.woff2', async (_request, reply) =>
    reply
      .type('font/woff2')
      .send(
        await readPackageFile('@fontsource-variable/lexend/files/lexend-latin-wght-normal.woff2'),
      ),
  );
  server.get('/map-worker.mjs', async (_request, reply) =>
    reply
      .type('text/javascript')
      .send(await readPackageFile('maplibre-gl/dist/maplibre-gl-worker.mjs')),
  );
}

function readPackageFile(specifier: string): Promise<Buffer> {
  return readFile(require.resolve(specifier));
}

function renderThemeCss(): string {
  return `
    @font-face { font-family: 'Lexend Variable'; font-weight: 100 900; src: url(/lexend.woff2); }
    :root { color-scheme: light dark; ${renderColorVariables(colors.light)} }
    @media (prefers-color-scheme: dark) { :root { ${renderColorVariables(colors.dark)} } }
    * { box-sizing: border-box; margin: 0; }
    :focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
    body { background: var(--background); color: var(--text); font: 15px/1.4 'Lexend Variable', sans-serif; }
  `;
}

/** Converts each colour, such as `textMuted`, to a custom property, such as `--text-muted`. */
function renderColorVariables({ tint, ...baseColors }: Palette): string {
  return Object.entries({ ...baseColors, ...tint })
    .map(([name, value]) => `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}: ${value};`)
    .join(' ');
}
