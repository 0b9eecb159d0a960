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
  parent_account: ['account'],
};

const forbiddenMessages: Record<RequiredRole, string> = {
  child: "This can only be done on the young person's own phone.",
  member: 'The card can only check tasks.',
  validator: 'A parent needs to check this.',
  parent: 'A parent needs to do this.',
  parent_account: 'A parent needs to do this from their own account.',
};

/** Checks the authority and runs the mutator. The client and the server both call this. */
export function runMutation(
  state: HouseholdState,
  mutation: ParsedMutation,
  context: Omit<MutationContext, 'createdAt'>,
): MutatorResult {
  const mutator = getMutator(mutation);
  if (!authoritiesByRole[mutator.requiredRole].includes(context.authority)) {
    return rejectMutation('forbidden', forbiddenMessages[mutator.requiredRole]);
  }
  // The cap stops a device with a fast clock from winning over every later edit.
  const createdAt = mutation.createdAt < context.now ? mutation.createdAt : context.now;
  return mutator.apply(state, mutation.input, { ...context, createdAt });
}
