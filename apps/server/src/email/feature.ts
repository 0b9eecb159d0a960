import type { Feature } from '../feature';
import { sendEmailJob } from './send-email-job';

export const emailFeature: Feature = { jobs: [sendEmailJob] };
