import type { MutationEffect } from '../sync/mutation-effect';

export const alertMutationEffects: MutationEffect[] = [];
