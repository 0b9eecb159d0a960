import type { Feature } from '../feature';

export const householdsFeature: Feature = {};
