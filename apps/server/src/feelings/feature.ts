import type { Feature } from '../feature';

export const feelingsFeature: Feature = {};
