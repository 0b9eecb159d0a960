import type { Feature } from '../feature';
import { sendDeferredPushesJob } from './deferred-pushes';
import { checkReceiptsJob } from './push/check-receipts';
import { pushJobs } from './push/enqueue-push';
import { reportSilentPhonesJob } from './report-silent-phones';
import { registerDeviceRoutes } from './routes';

export const devicesFeature: Feature = {
  registerRoutes: registerDeviceRoutes,
  jobs: pushJobs,
  cron: [sendDeferredPushesJob, reportSilentPhonesJob, checkReceiptsJob],
};
