import type { Feature } from '../feature';
import { registerHouseholdRoutes } from './routes';

export const householdsFeature: Feature = { registerRoutes: registerHouseholdRoutes };
