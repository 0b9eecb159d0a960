import type { Feature } from '../feature';

export const starsFeature: Feature = {};
