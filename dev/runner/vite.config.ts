import { mergeConfig, type UserConfig } from 'vite';
import portalConfig from '../../apps/portal/vite.config';

/** The portal calls the API on its own origin, as it does in production. */
export default mergeConfig(portalConfig, {
  server: { proxy: { '/api': { target: process.env.API_URL, ws: true } } },
} satisfies UserConfig);
