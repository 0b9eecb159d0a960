import type { Feature } from '../feature';
import { deliverAlertJob } from './delivery/deliver-alert';
import { eraseOldPositions } from './erase-positions';
import { lookUpAddressJob } from './look-up-address';
import { registerAlertRoutes } from './routes';
import { registerSweepTimer, sweepAlerts } from './sweep';

export const alertsFeature: Feature = {
  registerRoutes(server, context) {
    registerAlertRoutes(server, context);
    registerSweepTimer(server, context);
  },
  jobs: [deliverAlertJob, lookUpAddressJob],
  cron: [
    { name: 'sweep_alerts', workerPool: 'alerts', schedule: '* * * * *', run: sweepAlerts },
    {
      name: 'erase_alert_positions',
      workerPool: 'general',
      schedule: '23 * * * *',
      run: eraseOldPositions,
    },
  ],
};
