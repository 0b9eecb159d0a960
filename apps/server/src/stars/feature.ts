import { listLedgerEntriesEndpoint } from '@daily-routine/domain/stars/endpoints';
import type { Feature } from '../feature';
import { registerEndpoint } from '../http/register-endpoint';
import { loadLedgerPage } from './queries';

export const starsFeature: Feature = {
  registerRoutes(server, { database }) {
    registerEndpoint(server, listLedgerEntriesEndpoint, (request) =>
      loadLedgerPage(database, request),
    );
  },
};
