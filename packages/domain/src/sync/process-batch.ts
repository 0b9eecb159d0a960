import type { Role } from '../accounts/schemas';
import {
  applyKeyChanges,
  verifyMutationSignature,
  type StoredKey,
} from '../credentials/stored-keys';
import { applyChanges, type Change } from '../household/changes';
import { getHouseholdDate } from '../household/selectors';
import type { HouseholdState } from '../household/state';
import { closePastDays } from '../tasks/day-close';
import type { Authority } from './mutator';
import { parseMutation, type ParsedMutation } from './parse-mutation';
import { runMutation } from './run-mutation';
import type { Envelope, Outcome, Rejection } from './schemas';

export interface AppliedMutation {
  status: 'applied';
  mutation: ParsedMutation;
  authority: Authority;
  changes: Change[];
}

interface BatchContext {
  now: string;
  userId: string;
  role: Role;
  /** How many more invalid signatures are answered before signed mutations are deferred. */
  remainingSignatureAttempts: number;
}

/** A household as the server holds it: the shared state and the keys that clients never see. */
export interface ServerHousehold {
  state: HouseholdState;
  keys: StoredKey[];
}

interface BatchResult extends ServerHousehold {
  changes: Change[];
  results: { id: string; outcome: Outcome }[];
  appliedMutations: AppliedMutation[];
}

/** The server's side of a sync, without I/O: closes past days, then runs `envelopes` in order. */
export function processBatch(
  household: ServerHousehold,
  envelopes: readonly Envelope[],
  context: BatchContext,
): BatchResult {
  const changes = closePastDays(household.state, getHouseholdDate(household.state, context.now));
  const state = applyChanges(household.state, changes);
  const batch: BatchResult = {
    state,
    keys: household.keys,
    changes,
    results: [],
    appliedMutations: [],
  };
  let { remainingSignatureAttempts } = context;

  for (const envelope of envelopes) {
    if (envelope.parentSignature !== undefined && remainingSignatureAttempts <= 0) {
      break;
    }
    const result = processEnvelope(batch, envelope, context);
    if (result.status === 'rejected') {
      remainingSignatureAttempts -= result.code === 'invalid_signature' ? 1 : 0;
      batch.results.push({ id: envelope.id, outcome: result });
      continue;
    }
    batch.state = applyChanges(batch.state, result.changes);
    batch.keys = applyKeyChanges(batch.keys, result.changes, context.now);
    batch.changes.push(...result.changes);
    batch.appliedMutations.push(result);
    batch.results.push({ id: envelope.id, outcome: { status: 'applied' } });
  }
  return batch;
}

function processEnvelope(
  { state, keys }: ServerHousehold,
  envelope: Envelope,
  { now, userId, role }: BatchContext,
): AppliedMutation | Rejection {
  const parseResult = parseMutation(envelope);
  if (parseResult.status === 'rejected') {
    return parseResult;
  }
  const { mutation } = parseResult;

  let authority: Authority = role === 'parent' ? 'account' : 'child';
  if (role === 'child' && envelope.parentSignature !== undefined) {
    const signed = { body: envelope.body, signature: envelope.parentSignature };
    const verification = verifyMutationSignature(keys, mutation, signed, now);
    if (verification.status === 'rejected') {
      return verification;
    }
    authority = verification.kind;
  }

  const today = getHouseholdDate(state, now);
  const result = runMutation(state, mutation, { now, today, userId, authority });
  return result.status === 'rejected' ? result : { ...result, mutation, authority };
}
