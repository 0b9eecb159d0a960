import type { Feature } from './feature';
import { alertsFeature } from './alerts/feature';
import { devicesFeature } from './devices/feature';
import { feelingsFeature } from './feelings/feature';
import { householdsFeature } from './households/feature';
import { insightsFeature } from './insights/feature';
import { mapsFeature } from './maps/feature';
import { photosFeature } from './photos/feature';
import { starsFeature } from './stars/feature';
import { syncFeature } from './sync/feature';
import { tasksFeature } from './tasks/feature';

export const features: Feature[] = [
  alertsFeature,
  devicesFeature,
  feelingsFeature,
  householdsFeature,
  insightsFeature,
  mapsFeature,
  photosFeature,
  starsFeature,
  syncFeature,
  tasksFeature,
];
