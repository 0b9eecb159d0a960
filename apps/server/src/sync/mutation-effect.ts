import type { HouseholdState } from '@daily-routine/domain/household/state';
import type { AppliedMutation } from '@daily-routine/domain/sync/process-batch';
import type { HouseholdSession } from '../auth/session';
import type { Database } from '../database/database';

export type Actor = Pick<HouseholdSession, 'householdId' | 'userId' | 'role'>;

export interface AppliedBatch {
  actor: Actor;
  now: string;
  /** The mutations that changed something, in order. Never empty. */
  mutations: AppliedMutation[];
  /** The state after all of them. */
  state: HouseholdState;
}

/** Runs in the transaction that stores `batch`, typically to enqueue a job. */
export type MutationEffect = (transaction: Database, batch: AppliedBatch) => Promise<void>;
