import type { Feature } from '../feature';
import { registerInsightRoutes } from './routes';

export const insightsFeature: Feature = { registerRoutes: registerInsightRoutes };
