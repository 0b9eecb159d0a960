import { syncEndpoint } from '@daily-routine/domain/sync/endpoints';
import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

const SLOW_SYNC_THRESHOLD_MS = 250;

/** Every device syncs after every change, so these would be most of the log. */
function isRoutineSync(request: FastifyRequest, reply: FastifyReply): boolean {
  return (
    request.routeOptions.url === syncEndpoint.path &&
    reply.statusCode === 200 &&
    reply.elapsedTime < SLOW_SYNC_THRESHOLD_MS
  );
}

/** Logs each request once, when it ends. Fastify's default also logs its start. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'incoming request');
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) {
      reply.log.error({ ...fields, err: error }, 'request errored');
    } else if (isRoutineSync(request, reply)) {
      reply.log.debug(fields, 'request completed');
    } else {
      reply.log.info(fields, 'request completed');
    }
  }
}
