import fastifyCookie from '@fastify/cookie';
import type { Feature } from '../feature';
import { sendSignInCodeJob } from './send-code-job';
import { registerSessionRoutes } from './session-routes';
import { registerSignInRoutes } from './sign-in-routes';

export const authFeature: Feature = {
  async registerRoutes(server, context) {
    await server.register(fastifyCookie);
    registerSignInRoutes(server, context);
    registerSessionRoutes(server, context);
  },
  jobs: [sendSignInCodeJob],
};
