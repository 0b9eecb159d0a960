import { adminFeature } from './admin/feature';
import { alertsFeature } from './alerts/feature';
import { authFeature } from './auth/feature';
import { devicesFeature } from './devices/feature';
import { emailFeature } from './email/feature';
import type { Feature } from './feature';
import { feelingsFeature } from './feelings/feature';
import { healthFeature } from './health/feature';
import { householdsFeature } from './households/feature';
import { insightsFeature } from './insights/feature';
import { mapsFeature } from './maps/feature';
import { photosFeature } from './photos/feature';
import { retentionFeature } from './retention/feature';
import { starsFeature } from './stars/feature';
import { syncFeature } from './sync/feature';
import { tasksFeature } from './tasks/feature';

export const features: Feature[] = [
  adminFeature,
  alertsFeature,
  authFeature,
  devicesFeature,
  emailFeature,
  feelingsFeature,
  healthFeature,
  householdsFeature,
  insightsFeature,
  mapsFeature,
  photosFeature,
  retentionFeature,
  starsFeature,
  syncFeature,
  tasksFeature,
];
