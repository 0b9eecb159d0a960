import type { HouseholdSession } from '../auth/session';
import type { Database } from '../database/database';
import { getSnapshotScope, loadSerializedHousehold } from './load-household';

interface Snapshot {
  version: string;
  /** JSON text. */
  state: string;
}

type SnapshotLoader = (session: HouseholdSession, now: string) => Promise<Snapshot>;

/**
 * All of a household's devices sync when it changes. Concurrent requests that saw the same version
 * share one query, whose result is at least that new.
 */
export function createSnapshotLoader(database: Database): SnapshotLoader {
  const pendingLoads = new Map<string, Promise<Snapshot>>();

  return ({ householdId, householdVersion }, now) => {
    const key = `${householdId}:${householdVersion}`;
    const load =
      pendingLoads.get(key) ??
      loadSerializedHousehold(database, householdId, getSnapshotScope(now)).finally(() =>
        pendingLoads.delete(key),
      );
    pendingLoads.set(key, load);
    return load;
  };
}
