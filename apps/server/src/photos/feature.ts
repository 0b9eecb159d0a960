import type { Feature } from '../feature';
import { registerPhotoRoutes } from './routes';

export const photosFeature: Feature = { registerRoutes: registerPhotoRoutes };
