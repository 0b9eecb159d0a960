import { timestampSchema } from '@daily-routine/domain/common/schemas';
import fastifyCors from '@fastify/cors';
import fastifyWebsocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { LOOPBACK_ORIGIN_PATTERN } from '../environment';
import type { FakeClock } from '../fakes/clock';
import type { FakePushSender } from '../fakes/services/fake-push-sender';
import { registerInboxRoutes } from '../inbox/inbox-routes';
import { listSignInCodes } from '../inbox/sign-in-codes';
import type { SmtpInbox } from '../inbox/smtp-inbox';
import { registerAssetRoutes } from './asset-routes';
import { CONTROL_SOCKET_PATH, type ControlEvent } from './protocol';

interface ControlServerOptions {
  apiUrl: string;
  portalUrl: string;
  clock: FakeClock;
  inbox: SmtpInbox;
  pushSender: FakePushSender;
  runCronJobs(): Promise<void>;
}

const clockBodySchema = v.object({ now: timestampSchema });

/** Creates the server of the inbox page and of the routes that the phone preview's panel uses. */
export async function createControlServer(options: ControlServerOptions): Promise<FastifyInstance> {
  const { apiUrl, portalUrl, clock, inbox, pushSender, runCronJobs } = options;
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyCors, { origin: LOOPBACK_ORIGIN_PATTERN });
  await server.register(fastifyWebsocket);

  // CORS does not apply to WebSocket, so another site in the same browser could read the codes.
  server.addHook('onRequest', async (request, reply) => {
    if (!LOOPBACK_ORIGIN_PATTERN.test(request.headers.origin ?? `http://${request.host}`)) {
      return reply.code(403).send('Only pages on localhost can use this server.');
    }
  });

  function broadcastEvent(event: ControlEvent): void {
    for (const socket of server.websocketServer.clients) {
      socket.send(JSON.stringify(event));
    }
  }

  inbox.subscribe(() =>
    broadcastEvent({ type: 'email_received', signInCodes: listSignInCodes(inbox.listEmails()) }),
  );
  pushSender.subscribe((message) => broadcastEvent({ type: 'push_sent', message }));

  server.get(CONTROL_SOCKET_PATH, { websocket: true }, (socket) => {
    const state = { apiUrl, portalUrl, signInCodes: listSignInCodes(inbox.listEmails()) };
    const event: ControlEvent = { type: 'connected', now: clock.getNow(), state };
    socket.send(JSON.stringify(event));
  });

  server.post('/clock', async (request, reply) => {
    const body = v.safeParse(clockBodySchema, request.body);
    if (!body.success) {
      return reply.code(400).send('now must be an ISO timestamp.');
    }
    clock.setNow(body.output.now);
    broadcastEvent({ type: 'clock_changed', now: clock.getNow() });
    await runCronJobs();
    return reply.code(204).send();
  });

  registerAssetRoutes(server);
  registerInboxRoutes(server, inbox);
  return server;
}
