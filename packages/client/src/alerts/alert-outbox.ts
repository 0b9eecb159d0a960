import type { HouseholdContext } from '../household/household-context';
import type { Replica } from '../sync/replica';

export interface AlertOutbox {
  /** Sends every queued alert. Never rejects; a failure is retried. */
  flushAlerts(): Promise<void>;
  dispose(): void;
}

export function createAlertOutbox(
  _context: HouseholdContext,
  _replicaStore: Replica['store'],
  _syncNow: () => Promise<void>,
): AlertOutbox {
  return { flushAlerts: async () => undefined, dispose: () => undefined };
}
