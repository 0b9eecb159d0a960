import { join } from 'node:path';
import { createServer } from 'vite';
import { loadEnvironment, LOOPBACK_HOST, ROOT_DIRECTORY } from '../environment';
import { getDevPorts } from './ports';

const ports = getDevPorts(loadEnvironment().DEV_PORT_OFFSET);

const viteServer = await createServer({
  root: join(ROOT_DIRECTORY, 'apps/portal'),
  logLevel: 'warn',
  server: {
    host: LOOPBACK_HOST,
    port: ports.portal,
    strictPort: true,
    // The portal calls the API on its own origin, as it does in production.
    proxy: { '/api': { target: `http://${LOOPBACK_HOST}:${ports.api}`, ws: true } },
  },
});
await viteServer.listen();
