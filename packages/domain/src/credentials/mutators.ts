import * as v from 'valibot';
import { hex256Schema } from '../common/schemas';
import { replaceKey, updateHousehold } from '../household/changes';
import { acceptMutation, defineMutator } from '../sync/mutator';
import { computeVerifier } from './keys';
import { pinSchema } from './schemas';

const setPin = defineMutator({
  label: 'Changing the PIN',
  requiredRole: 'parent',
  requiresNetwork: true,
  input: v.object({
    ...v.pick(pinSchema, ['salt', 'iterationCount', 'length']).entries,
    key: hex256Schema,
  }),
  apply: (_state, { key, ...parameters }, { now }) =>
    acceptMutation(
      updateHousehold({ pin: { ...parameters, verifier: computeVerifier(key), updatedAt: now } }),
      replaceKey('pin', key),
    ),
});

const registerCard = defineMutator({
  label: 'Registering the card',
  requiredRole: 'parent',
  requiresNetwork: true,
  input: v.object({ key: hex256Schema }),
  apply: (_state, { key }, { now }) =>
    acceptMutation(
      updateHousehold({ card: { verifier: computeVerifier(key), updatedAt: now } }),
      replaceKey('nfc', key),
    ),
});

const removeCard = defineMutator({
  label: 'Removing the card',
  requiredRole: 'parent',
  requiresNetwork: true,
  input: v.object({}),
  apply: () => acceptMutation(updateHousehold({ card: null }), replaceKey('nfc', null)),
});

export const credentialMutators = { setPin, registerCard, removeCard };
