import type { MutationName } from '@daily-routine/domain/sync/mutators';
import { getMutator, parseMutation } from '@daily-routine/domain/sync/parse-mutation';
import { processBatch, type AppliedMutation } from '@daily-routine/domain/sync/process-batch';
import type { Envelope } from '@daily-routine/domain/sync/schemas';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { deviceMutationEffects } from '../devices/mutation-effects';
import { photoMutationEffects } from '../photos/mutation-effects';
import type { AnalyticsEventName } from '../services/analytics-client';
import { lockHousehold, markHouseholdChanged } from './household-version';
import { getSnapshotScope, loadHousehold, type HistoryScope } from './load-household';
import type { Actor } from './mutation-effect';
import {
  countRemainingSignatureAttempts,
  loadResults,
  recordResults,
  type MutationResult,
} from './mutation-results';
import { storeChanges } from './store-changes';

const mutationEffects = [...deviceMutationEffects, ...photoMutationEffects];

const analyticsEventNames: Partial<Record<MutationName, AnalyticsEventName>> = {
  validateTask: 'task_validated',
  createLogEntry: 'log_saved',
};

/**
 * Applies `envelopes` in one transaction. An id that was processed before returns its recorded
 * result and has no further effect.
 */
export async function applyMutations(
  {
    database,
    clock,
    analyticsClient,
  }: Pick<ServerContext, 'database' | 'clock' | 'analyticsClient'>,
  actor: Actor,
  envelopes: Envelope[],
): Promise<MutationResult[]> {
  const { results, mutations } = await database.transaction().execute(async (transaction) => {
    await lockHousehold(transaction, actor.householdId);
    return applyUnderLock(transaction, actor, envelopes, clock.getNow());
  });

  for (const eventName of mutations.flatMap(
    ({ mutation }) => analyticsEventNames[mutation.name] ?? [],
  )) {
    analyticsClient.trackEvent(eventName);
  }
  const resultsById = new Map(results.map((result) => [result.id, result]));
  return envelopes.flatMap(({ id }) => resultsById.get(id) ?? []);
}

async function applyUnderLock(
  transaction: Database,
  actor: Actor,
  envelopes: Envelope[],
  now: string,
): Promise<{ results: MutationResult[]; mutations: AppliedMutation[] }> {
  const { householdId, userId, role } = actor;
  const newEnvelopesById = new Map(envelopes.map((envelope) => [envelope.id, envelope]));
  const recordedResults = await loadResults(transaction, householdId, [...newEnvelopesById.keys()]);
  recordedResults.forEach(({ id }) => newEnvelopesById.delete(id));
  const newEnvelopes = [...newEnvelopesById.values()];

  const household = await loadHousehold(transaction, householdId, getBatchScope(newEnvelopes, now));
  const hasSignatures = newEnvelopes.some(({ parentSignature }) => parentSignature !== undefined);
  const remainingSignatureAttempts = hasSignatures
    ? await countRemainingSignatureAttempts(transaction, householdId, now)
    : 0;
  const batch = processBatch(household, newEnvelopes, {
    now,
    userId,
    role,
    remainingSignatureAttempts,
  });

  await recordResults(transaction, householdId, batch.results, now);
  if (batch.changes.length > 0) {
    await storeChanges(transaction, batch, batch.changes);
    await markHouseholdChanged(transaction, householdId);
  }
  const mutations = batch.appliedMutations.filter(({ changes }) => changes.length > 0);
  if (mutations.length > 0) {
    for (const runEffect of mutationEffects) {
      await runEffect(transaction, { actor, now, mutations, state: batch.state });
    }
  }
  return { results: [...recordedResults, ...batch.results], mutations };
}

/** Extends the snapshot's scope to all the history that `envelopes` read. */
function getBatchScope(envelopes: Envelope[], now: string): HistoryScope {
  const scopes = envelopes
    .map(parseMutation)
    .filter((result) => result.status === 'parsed')
    .flatMap(({ mutation }) => getMutator(mutation).getHistoryScope?.(mutation.input) ?? []);
  return {
    startDate: scopes.reduce(
      (earliest, { date }) => (date < earliest ? date : earliest),
      getSnapshotScope(now).startDate,
    ),
    taskIds: scopes.flatMap(({ taskId }) => taskId ?? []),
  };
}
