import * as v from 'valibot';
import { uuidSchema } from '../common/schemas';
import { deleteRow, putRow } from '../household/changes';
import { findRow } from '../household/selectors';
import { acceptMutation, defineMutator, rejectMutation } from '../sync/mutator';
import { customTagFieldsSchema, MAX_CUSTOM_TAG_COUNT } from './schemas';
import { listAllTags } from './tags';

const createCustomTag = defineMutator({
  label: 'Adding a tag',
  requiredRole: 'parent',
  input: v.object({ tagId: uuidSchema, fields: customTagFieldsSchema }),
  apply(state, { tagId, fields }) {
    // A form that is saved again after a lost response keeps its `tagId`.
    const otherTags = state.customTags.filter((tag) => tag.id !== tagId);
    const duplicateLabel = listAllTags({ ...state, customTags: otherTags }).find(
      (label) => label.toLowerCase() === fields.label.toLowerCase(),
    );
    if (duplicateLabel !== undefined) {
      return rejectMutation('duplicate', `“${duplicateLabel}” is already a tag.`, 'fields.label');
    }
    if (otherTags.length >= MAX_CUSTOM_TAG_COUNT) {
      return rejectMutation(
        'limit_reached',
        `You can have up to ${MAX_CUSTOM_TAG_COUNT} tags of your own. Delete one first.`,
      );
    }
    return acceptMutation(putRow('customTags', { id: tagId, ...fields }));
  },
});

const deleteCustomTag = defineMutator({
  label: 'Deleting a tag',
  requiredRole: 'parent',
  input: v.object({ tagId: uuidSchema }),
  apply(state, { tagId }) {
    if (findRow(state, 'customTags', tagId) === undefined) {
      return acceptMutation();
    }
    return acceptMutation(deleteRow('customTags', tagId));
  },
});

export const tagMutators = { createCustomTag, deleteCustomTag };
