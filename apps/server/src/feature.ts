import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import type { CronJob, UntypedJob } from './jobs/job';

/** What one feature directory adds to the server. */
export interface Feature {
  registerRoutes?: (server: FastifyInstance, context: ServerContext) => void | Promise<void>;
  jobs?: UntypedJob[];
  cron?: CronJob[];
}
