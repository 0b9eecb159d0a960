import type { HouseholdState } from '../household/state';
import {
  rejectMutation,
  type Authority,
  type MutationContext,
  type MutatorResult,
  type RequiredRole,
} from './mutator';
import { getMutator, type ParsedMutation } from './parse-mutation';

const authoritiesByRole: Record<RequiredRole, Authority[]> = {
  child: ['child'],
  member: ['child', 'pin', 'account'],
  validator: ['nfc', 'pin', 'account'],
  parent: ['pin', 'account'],
};

const forbiddenMessages: Record<RequiredRole, string> = {
  child: "This can only be done on the young person's own phone.",
  member: 'The card can only check tasks.',
  validator: 'A parent needs to check this.',
  parent: 'A parent needs to do this.',
};

/** A mutator threw. Mutators are pure, so a retry would throw again. */
export class MutatorError extends Error {
  override readonly name = 'MutatorError';
}

/** The answer to a mutation that fails on every attempt, and would otherwise block its queue. */
export const internalErrorRejection = rejectMutation(
  'internal_error',
  'Something went wrong, so this change was not saved.',
);

/**
 * Checks the authority and runs the mutator. The client and the server both call this.
 * @throws MutatorError if the mutator throws.
 */
export function runMutation(
  state: HouseholdState,
  mutation: ParsedMutation,
  context: Omit<MutationContext, 'createdAt' | 'createdInTimeZone'>,
): MutatorResult {
  const mutator = getMutator(mutation);
  if (!authoritiesByRole[mutator.requiredRole].includes(context.authority)) {
    return rejectMutation('forbidden', forbiddenMessages[mutator.requiredRole]);
  }
  // The cap stops a device with a fast clock from winning over every later edit.
  const createdAt = mutation.createdAt < context.now ? mutation.createdAt : context.now;
  const createdInTimeZone = mutation.timeZone ?? state.household.timeZone;
  try {
    return mutator.apply(state, mutation.input, { ...context, createdAt, createdInTimeZone });
  } catch (cause) {
    throw new MutatorError(`Mutator threw: name=${mutation.name}, id=${mutation.id}`, { cause });
  }
}
