import type { Feature } from '../feature';
import { registerMapsRoutes } from './routes';

export const mapsFeature: Feature = { registerRoutes: registerMapsRoutes };
