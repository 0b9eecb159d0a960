import type { Feature } from '../feature';
import { registerFeelingRoutes } from './routes';

export const feelingsFeature: Feature = { registerRoutes: registerFeelingRoutes };
