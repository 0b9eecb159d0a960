import type { Feature } from '../feature';
import { closeDueHouseholds } from './close-days';

export const tasksFeature: Feature = {
  // Every zone's midnight falls on a quarter hour.
  cron: [
    {
      name: 'close_days',
      workerPool: 'general',
      schedule: '1,16,31,46 * * * *',
      run: closeDueHouseholds,
    },
  ],
};
