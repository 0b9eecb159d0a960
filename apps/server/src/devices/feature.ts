import type { Feature } from '../feature';
import { checkReceiptsJob } from './push/check-receipts';
import { pushJobs } from './push/enqueue-push';
import { registerDeviceRoutes } from './routes';

export const devicesFeature: Feature = {
  registerRoutes: registerDeviceRoutes,
  jobs: pushJobs,
  cron: [checkReceiptsJob],
};
