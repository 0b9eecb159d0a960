import type { Feature } from '../feature';
import { sendSignInCodeJob } from './send-code-job';
import { registerSessionRoutes } from './session-routes';
import { registerSignInRoutes } from './sign-in-routes';

export const authFeature: Feature = {
  registerRoutes(server, context) {
    registerSignInRoutes(server, context);
    registerSessionRoutes(server, context);
  },
  jobs: [sendSignInCodeJob],
};
