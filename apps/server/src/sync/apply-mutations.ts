import type { MutationName } from '@daily-routine/domain/sync/mutators';
import { getMutator, parseMutation } from '@daily-routine/domain/sync/parse-mutation';
import { processBatch, type AppliedMutation } from '@daily-routine/domain/sync/process-batch';
import { internalErrorRejection, MutatorError } from '@daily-routine/domain/sync/run-mutation';
import type { Envelope } from '@daily-routine/domain/sync/schemas';
import pg from 'pg';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { deviceMutationEffects } from '../devices/mutation-effects';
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

const analyticsEventNames: Partial<Record<MutationName, AnalyticsEventName>> = {
  validateTask: 'task_validated',
  createLogEntry: 'log_saved',
};

/** The SQLSTATE classes "data exception" and "integrity constraint violation". */
const REFUSED_VALUE_CODE_PATTERN = /^2[23]/;

type SyncContext = Pick<ServerContext, 'database' | 'clock' | 'analyticsClient'> &
  Partial<Pick<ServerContext, 'logger'>>;

/**
 * Applies `envelopes` in order. An id that was processed before returns its recorded result and has
 * no further effect. A mutation that can never be stored is rejected, so that it blocks no other.
 */
export async function applyMutations(
  context: SyncContext,
  actor: Actor,
  envelopes: Envelope[],
): Promise<MutationResult[]> {
  try {
    return await applyInTransaction(context, actor, envelopes);
  } catch (error) {
    if (!isPermanentFailure(error)) {
      throw error;
    }
    if (envelopes.length > 1) {
      return applySeparately(context, actor, envelopes);
    }
    // This throws if the fault is in the day close, which every batch runs first.
    await applyInTransaction(context, actor, []);
    context.logger?.error({ err: error, householdId: actor.householdId }, 'Mutation failed');
    const results = envelopes.map(({ id }) => ({ id, outcome: internalErrorRejection }));
    await recordResults(context.database, actor.householdId, results, context.clock.getNow());
    return results;
  }
}

function isPermanentFailure(error: unknown): boolean {
  return (
    error instanceof MutatorError ||
    (error instanceof pg.DatabaseError && REFUSED_VALUE_CODE_PATTERN.test(error.code ?? ''))
  );
}

async function applySeparately(
  context: SyncContext,
  actor: Actor,
  envelopes: Envelope[],
): Promise<MutationResult[]> {
  const results: MutationResult[] = [];
  for (const envelope of envelopes) {
    const [result] = await applyMutations(context, actor, [envelope]);
    if (result === undefined) {
      // A deferred mutation defers all later ones, which keeps their order.
      break;
    }
    results.push(result);
  }
  return results;
}

async function applyInTransaction(
  { database, clock, analyticsClient }: SyncContext,
  actor: Actor,
  envelopes: Envelope[],
): Promise<MutationResult[]> {
  const { results, mutations } = await database.transaction().execute(async (transaction) => {
    await lockHousehold(transaction, actor.householdId);
    return applyUnderLock(transaction, actor, envelopes, clock.getNow());
  });

  for (const { mutation } of mutations) {
    const eventName = analyticsEventNames[mutation.name];
    if (eventName !== undefined) {
      analyticsClient.trackEvent(eventName);
    }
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
    for (const runEffect of deviceMutationEffects) {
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
      (earliest, { date = earliest }) => (date < earliest ? date : earliest),
      getSnapshotScope(now).startDate,
    ),
    taskIds: scopes.flatMap(({ taskId }) => taskId ?? []),
    logEntryIds: scopes.flatMap(({ logEntryId }) => logEntryId ?? []),
  };
}
