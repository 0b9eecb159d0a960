import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../testing/fixtures';
import { executePrepared } from './prepared-statements';

test('a prepared statement takes new parameters on each run', async ({ database }) => {
  await executePrepared(database, sql`select ${1}::integer as star_count`);

  const rows = await executePrepared(database, sql`select ${2}::integer as star_count`);

  expect(rows).toEqual([{ starCount: 2 }]);
});

test('only the statements given to executePrepared stay prepared', async ({ database }) => {
  const { rows } = await database.transaction().execute(async (transaction) => {
    await executePrepared(transaction, sql`select ${1}::integer`);
    await sql`select ${'other'}::text`.execute(transaction);
    return sql`select statement from pg_prepared_statements`.execute(transaction);
  });

  expect(rows).toEqual([{ statement: 'select $1::integer' }]);
});
