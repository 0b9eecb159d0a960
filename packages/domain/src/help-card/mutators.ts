import * as v from 'valibot';
import { updateHousehold } from '../household/changes';
import { acceptMutation, defineMutator, rejectMutation } from '../sync/mutator';
import { helpCardFieldsSchema } from './schemas';
import { getHelpCardFields } from './selectors';

const updateHelpCard = defineMutator({
  label: 'Editing the help card',
  requiredRole: 'parent',
  input: v.object({ fields: v.partial(helpCardFieldsSchema) }),
  apply(state, { fields }, { createdAt }) {
    if (Object.keys(fields).length === 0) {
      return acceptMutation();
    }
    const savedCard = state.household.helpCard;
    if (savedCard !== null && savedCard.updatedAt > createdAt) {
      return rejectMutation('superseded', 'Someone saved a newer help card, so that one was kept.');
    }
    const helpCard = { ...getHelpCardFields(state), ...fields, updatedAt: createdAt };
    return acceptMutation(updateHousehold({ helpCard }));
  },
});

export const helpCardMutators = { updateHelpCard };
