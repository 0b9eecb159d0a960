import type { Feature } from '../feature';
import { registerAdminRoutes } from './routes';

export const adminFeature: Feature = { registerRoutes: registerAdminRoutes };
