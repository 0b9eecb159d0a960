import { MAX_MUTATIONS_PER_SYNC, syncEndpoint } from '@daily-routine/domain/sync/endpoints';
import { rejectMutation } from '@daily-routine/domain/sync/mutator';
import type { Envelope, Outcome } from '@daily-routine/domain/sync/schemas';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import type { CorrectedClock } from '../time/corrected-clock';
import { syncMessages } from './messages';
import type { Replica } from './replica';
import { createRetryLoop, getBackoffDelayMs } from './retry-loop';

export interface SyncEngine {
  /** `isOffline` is true while the most recent sync has failed. */
  connectionStore: StoreApi<{ isOffline: boolean }>;
  /** Sends the outbox and fetches any newer snapshot. Never rejects; a failure is retried. */
  syncNow(): Promise<void>;
  /** Sends `envelope` once, after the outbox, and resolves with the server's answer. */
  sendUnqueued(envelope: Envelope): Promise<Outcome>;
  dispose(): void;
}

interface SyncEngineOptions {
  api: ApiClient;
  clock: CorrectedClock;
  householdId: string;
  replica: Replica;
}

interface UnqueuedMutation {
  envelope: Envelope;
  resolve(outcome: Outcome): void;
}

/** In UTF-16 code units. Each takes at most 3 bytes in a request, whose limit is 1 MiB. */
const MAX_BATCH_LENGTH = 200_000;

const offlineRejection = rejectMutation('offline', syncMessages.offline);

/** Returns how many of the first `envelopes` fit in one request. */
function getBatchSize(envelopes: Envelope[]): number {
  let batchLength = 0;
  const overflowIndex = envelopes.findIndex(({ body }, index) => {
    batchLength += body.length;
    return index === MAX_MUTATIONS_PER_SYNC || (index > 0 && batchLength > MAX_BATCH_LENGTH);
  });
  return overflowIndex === -1 ? envelopes.length : overflowIndex;
}

export function createSyncEngine({
  api,
  clock,
  householdId,
  replica,
}: SyncEngineOptions): SyncEngine {
  const connectionStore = createStore(() => ({ isOffline: false }));
  const loop = createRetryLoop({ operation: runSync, getRetryDelayMs: getBackoffDelayMs });
  const waitingMutations: UnqueuedMutation[] = [];
  let isDisposed = false;

  async function sendBatch(mutations: Envelope[]): Promise<{ id: string; outcome: Outcome }[]> {
    const body = { version: replica.store.getState().version, mutations };
    const response = await clock.measureOffset(() =>
      api.callEndpoint(syncEndpoint, { params: { householdId }, body }),
    );
    if (isDisposed) {
      throw new Error(`Sync response arrived after dispose: householdId=${householdId}`);
    }
    replica.applySyncResponse(response);
    return response.results;
  }

  async function runSync(): Promise<void> {
    const unqueuedMutations = waitingMutations.splice(0);
    const envelopes = [
      ...replica.listEnvelopes(),
      ...unqueuedMutations.map(({ envelope }) => envelope),
    ];
    const outcomesById = new Map<string, Outcome>();
    try {
      do {
        const batch = envelopes.splice(0, getBatchSize(envelopes));
        const results = await sendBatch(batch);
        results.forEach(({ id, outcome }) => outcomesById.set(id, outcome));
        if (results.length < batch.length) {
          throw new Error(
            `Server deferred mutations: sent=${batch.length}, answered=${results.length}`,
          );
        }
      } while (envelopes.length > 0);
      connectionStore.setState({ isOffline: false });
    } catch (error) {
      connectionStore.setState({ isOffline: true });
      throw error;
    } finally {
      for (const { envelope, resolve } of unqueuedMutations) {
        resolve(outcomesById.get(envelope.id) ?? offlineRejection);
      }
    }
  }

  return {
    connectionStore,
    syncNow: loop.runNow,
    async sendUnqueued(envelope) {
      if (isDisposed) {
        return offlineRejection;
      }
      return new Promise((resolve) => {
        waitingMutations.push({ envelope, resolve });
        void loop.runNow();
      });
    },
    dispose() {
      isDisposed = true;
      loop.dispose();
      waitingMutations.splice(0).forEach(({ resolve }) => resolve(offlineRejection));
    },
  };
}
