import { putRow } from '../household/changes';
import type { CollectionName, Row } from '../household/state';
import { acceptMutation, rejectMutation, type MutatorResult } from './mutator';

/** Merges `fields` into `row`, unless `row` was edited after `editedAt`: the latest edit wins. */
export function editRow<Name extends CollectionName>(
  collection: Name,
  row: Row<Name> & { updatedAt: string },
  fields: Partial<Row<Name>>,
  editedAt: string,
): MutatorResult {
  // A form that is saved unchanged must not supersede another device's offline edit.
  if (Object.keys(fields).length === 0) {
    return acceptMutation();
  }
  if (row.updatedAt > editedAt) {
    return rejectMutation('superseded', 'Someone made a newer change, so that one was kept.');
  }
  return acceptMutation(putRow(collection, { ...row, ...fields, updatedAt: editedAt }));
}
