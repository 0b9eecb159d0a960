import type * as v from 'valibot';
import { calmPlanMutators } from '../calm-plan/mutators';
import { contactMutators } from '../contacts/mutators';
import { credentialMutators } from '../credentials/mutators';
import { dayOffMutators } from '../days-off/mutators';
import { feelingMutators } from '../feelings/mutators';
import { helpCardMutators } from '../help-card/mutators';
import { householdMutators } from '../household/mutators';
import { placeMutators } from '../places/mutators';
import { rewardMutators } from '../rewards/mutators';
import { instanceMutators } from '../tasks/instance-mutators';
import { taskMutators } from '../tasks/task-mutators';

export const mutators = {
  ...householdMutators,
  ...credentialMutators,
  ...taskMutators,
  ...instanceMutators,
  ...dayOffMutators,
  ...rewardMutators,
  ...feelingMutators,
  ...calmPlanMutators,
  ...contactMutators,
  ...placeMutators,
  ...helpCardMutators,
};

export type MutationName = keyof typeof mutators;
export type MutationInput<Name extends MutationName> = v.InferInput<
  (typeof mutators)[Name]['input']
>;

export function isMutationName(name: string): name is MutationName {
  return Object.hasOwn(mutators, name);
}
