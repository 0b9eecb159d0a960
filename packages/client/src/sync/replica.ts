import type { Alert } from '@daily-routine/domain/alerts/schemas';
import type { EndpointResponse } from '@daily-routine/domain/api/endpoint';
import type { Clock } from '@daily-routine/domain/common/clock';
import { applyChanges, putRow } from '@daily-routine/domain/household/changes';
import { findRow, getHouseholdDate } from '@daily-routine/domain/household/selectors';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import type { syncEndpoint } from '@daily-routine/domain/sync/endpoints';
import { rejectMutation, type MutatorResult } from '@daily-routine/domain/sync/mutator';
import { internalErrorRejection, runMutation } from '@daily-routine/domain/sync/run-mutation';
import type { Envelope, Outcome } from '@daily-routine/domain/sync/schemas';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from '../storage/json-storage';
import { createPersistentQueue } from '../storage/persistent-queue';
import { syncMessages } from './messages';
import { getSnapshotKey } from './storage-keys';
import {
  outboxEntrySchema,
  rejectedMutationSchema,
  snapshotSchema,
  type OutboxEntry,
  type RejectedMutation,
} from './stored-schemas';
import { applyResult, computeVisibleState } from './visible-state';

/** The state that screens show, and the household's date when it was computed. */
export interface VisibleState {
  state: HouseholdState;
  today: string;
}

export interface ReplicaState {
  /** The snapshot with past days closed and the outbox replayed. Null until the first sync. */
  visible: VisibleState | null;
  /** The snapshot as the server sent it. */
  confirmedState: HouseholdState | null;
  version: string | null;
  pendingCount: number;
  /** Queued mutations that the server refused and that the user has not dismissed. */
  rejectedMutations: RejectedMutation[];
}

/** A device's copy of one household: the last snapshot and the mutations made since. */
export interface Replica {
  store: StoreApi<ReplicaState>;
  listEnvelopes(): Envelope[];
  /** Stores `entry`, then shows its effect. A rejected entry is not stored. */
  enqueueMutation(entry: OutboxEntry): Outcome;
  applySyncResponse(response: EndpointResponse<typeof syncEndpoint>): void;
  /** Adds an alert from the socket to the snapshot in memory, until the next sync replaces it. */
  addAnnouncedAlert(alert: Alert): void;
  /** Closes the previous day if the household's date has changed. */
  updateToday(): void;
  dismissRejection(mutationId: string): void;
}

interface ReplicaOptions {
  storage: JsonStorage;
  keyPrefix: string;
  clock: Clock;
  userId: string;
}

export function createReplica({ storage, keyPrefix, clock, userId }: ReplicaOptions): Replica {
  const outbox = createPersistentQueue(storage, `${keyPrefix}outbox/`, outboxEntrySchema);
  const rejections = createPersistentQueue(
    storage,
    `${keyPrefix}rejections/`,
    rejectedMutationSchema,
  );
  let snapshot = storage.readValue(getSnapshotKey(keyPrefix), snapshotSchema);
  let isSnapshotStored = true;
  const store = createStore<ReplicaState>(computeReplicaState);

  function runEntry(
    { state, today }: VisibleState,
    { mutation, authority }: OutboxEntry,
    now: string,
  ): MutatorResult {
    try {
      return runMutation(state, mutation, { now, today, userId, authority });
    } catch {
      // The outbox is replayed at start-up, so an exception would stop the app from opening.
      return internalErrorRejection;
    }
  }

  function replayOutbox(): VisibleState | null {
    if (snapshot === null) {
      return null;
    }
    const now = clock.getNow();
    const answeredIds = new Set(snapshot.answeredMutationIds);
    return outbox
      .listItems()
      .filter((entry) => !answeredIds.has(entry.id))
      .reduce(
        (visible, entry) => applyResult(visible, runEntry(visible, entry, now), now),
        computeVisibleState(snapshot.state, now),
      );
  }

  function computeReplicaState(): ReplicaState {
    return {
      visible: replayOutbox(),
      confirmedState: snapshot?.state ?? null,
      version: snapshot?.version ?? null,
      pendingCount: outbox.listItems().length,
      rejectedMutations: rejections.listItems(),
    };
  }

  function updateToday(): void {
    const { visible } = store.getState();
    if (visible !== null && visible.today !== getHouseholdDate(visible.state, clock.getNow())) {
      store.setState({ visible: replayOutbox() });
    }
  }

  /** Removes an answered entry from the outbox, after recording it if it was rejected. */
  function resolveEntry({ id, mutation }: OutboxEntry, outcome: Outcome): void {
    if (outcome.status === 'applied' || rejections.putItem({ id, mutation, rejection: outcome })) {
      outbox.removeItem(id);
    }
  }

  return {
    store,
    updateToday,
    listEnvelopes: () => outbox.listItems().map((entry) => entry.envelope),

    enqueueMutation(entry) {
      updateToday();
      const { visible, pendingCount } = store.getState();
      if (visible === null) {
        return rejectMutation('offline', syncMessages.offline);
      }
      const now = clock.getNow();
      const result = runEntry(visible, entry, now);
      if (result.status === 'rejected') {
        return result;
      }
      if (!outbox.putItem(entry)) {
        return rejectMutation('storage_failed', syncMessages.storageFailures.write_failed);
      }
      store.setState({
        visible: applyResult(visible, result, now),
        pendingCount: pendingCount + 1,
      });
      return { status: 'applied' };
    },

    applySyncResponse({ version, results, state = snapshot?.state }) {
      const isUnchanged = version === snapshot?.version && results.length === 0;
      if (state === undefined || (isUnchanged && isSnapshotStored)) {
        return;
      }
      const outcomesById = new Map(results.map(({ id, outcome }) => [id, outcome]));
      const answeredMutationIds = outbox
        .listItems()
        .map(({ id }) => id)
        .filter((id) => outcomesById.has(id) || snapshot?.answeredMutationIds.includes(id));
      // The snapshot is stored first, with the ids that it contains. If the app stops before the
      // entries are removed, they are sent again but not replayed.
      snapshot = { version, state, answeredMutationIds };
      isSnapshotStored = storage.writeValue(getSnapshotKey(keyPrefix), snapshot);
      if (isSnapshotStored) {
        for (const entry of outbox.listItems()) {
          const outcome = outcomesById.get(entry.id);
          if (outcome !== undefined) {
            resolveEntry(entry, outcome);
          }
        }
      }
      store.setState(computeReplicaState());
    },

    addAnnouncedAlert(alert) {
      if (snapshot !== null && findRow(snapshot.state, 'alerts', alert.id) === undefined) {
        snapshot = { ...snapshot, state: applyChanges(snapshot.state, [putRow('alerts', alert)]) };
        store.setState(computeReplicaState());
      }
    },

    dismissRejection(mutationId) {
      rejections.removeItem(mutationId);
      store.setState({ rejectedMutations: rejections.listItems() });
    },
  };
}
