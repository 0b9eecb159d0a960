import type { CredentialKind } from '../credentials/schemas';
import type { LedgerEntry } from '../stars/schemas';
import type { Household } from './schemas';
import type { CollectionName, HouseholdState, Row } from './state';

type HouseholdFields = Partial<Omit<Household, 'id' | 'starBalance'>>;

/** A row-level write. The client applies it to its state; the server also stores it. */
export type Change =
  | { type: 'put_row'; collection: CollectionName; row: { id: string } }
  | { type: 'delete_row'; collection: CollectionName; id: string }
  | { type: 'update_household'; fields: HouseholdFields }
  | { type: 'append_ledger_entry'; entry: LedgerEntry }
  | { type: 'replace_key'; kind: CredentialKind; key: string | null };

/** Inserts `row`, or replaces the row with the same id. */
export function putRow<Name extends CollectionName>(collection: Name, row: Row<Name>): Change {
  return { type: 'put_row', collection, row };
}

export function deleteRow(collection: CollectionName, id: string): Change {
  return { type: 'delete_row', collection, id };
}

export function updateHousehold(fields: HouseholdFields): Change {
  return { type: 'update_household', fields };
}

/** The only change that moves `starBalance`. The derived id makes (`reason`, `refId`) unique. */
export function appendLedgerEntry(entry: Omit<LedgerEntry, 'id'>): Change {
  return { type: 'append_ledger_entry', entry: { id: `${entry.reason}:${entry.refId}`, ...entry } };
}

/** Replaces or removes a signing key. Only the server stores keys, so the state is unaffected. */
export function replaceKey(kind: CredentialKind, key: string | null): Change {
  return { type: 'replace_key', kind, key };
}

export function applyChanges(state: HouseholdState, changes: readonly Change[]): HouseholdState {
  return changes.reduce(applyChange, state);
}

function applyChange(state: HouseholdState, change: Change): HouseholdState {
  switch (change.type) {
    case 'put_row':
      return { ...state, [change.collection]: upsertRow(state[change.collection], change.row) };
    case 'delete_row':
      return {
        ...state,
        [change.collection]: state[change.collection].filter((row) => row.id !== change.id),
      };
    case 'update_household':
      return { ...state, household: { ...state.household, ...change.fields } };
    case 'append_ledger_entry': {
      const starBalance = state.household.starBalance + change.entry.delta;
      return {
        ...state,
        household: { ...state.household, starBalance },
        ledgerEntries: [...state.ledgerEntries, change.entry],
      };
    }
    case 'replace_key':
      return state;
  }
}

function upsertRow(rows: readonly { id: string }[], row: { id: string }): { id: string }[] {
  const index = rows.findIndex(({ id }) => id === row.id);
  const updatedRows = rows.slice();
  updatedRows[index === -1 ? rows.length : index] = row;
  return updatedRows;
}
