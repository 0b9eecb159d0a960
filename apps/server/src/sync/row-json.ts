import {
  collectionSchemas,
  type CollectionName,
  type Row,
} from '@daily-routine/domain/household/state';
import { sql, type RawBuilder } from 'kysely';

/** The keys of a row schema are the columns of the collection's table, besides `householdId`. */
export function listColumns(collection: CollectionName): string[] {
  return Object.keys(collectionSchemas[collection].item.entries);
}

/** Selects `columns` under their own names. Those ending in `At` get the form of `Date.toISOString`. */
export function buildSelectList(columns: string[]): RawBuilder<unknown> {
  const selections = columns.map((column) => {
    const value = column.endsWith('At')
      ? sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : sql.ref(column);
    // `sql.ref` would convert the alias to snake case.
    return sql`${value} as "${sql.raw(column)}"`;
  });
  return sql.join(selections);
}

export function buildJsonObject<Value>(columns: string[]): RawBuilder<Value> {
  return sql`(select to_json(fields) from (select ${buildSelectList(columns)}) as fields)`;
}

/** Builds an expression for one row of `collection`, as it appears in a snapshot. */
export function buildRowJson<Name extends CollectionName>(collection: Name): RawBuilder<Row<Name>> {
  return buildJsonObject(listColumns(collection));
}
