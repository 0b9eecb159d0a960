import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { createPool, type ConnectionErrorListener } from './pool';
import { enablePreparedStatements } from './prepared-statements';
import type { DB } from './tables.generated';

/** The connection pool or a transaction on it. */
export type Database = Kysely<DB>;

function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(DATE, (text) => text);
  typeParsers.setTypeParser(INT8, Number);
  typeParsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return typeParsers;
}

/**
 * Connects lazily to `url`. A `date` is read as `YYYY-MM-DD`, a `timestamptz` as an ISO string and a
 * `bigint` as a number. Keys inside JSON values are left as they are.
 */
export function createDatabase(
  url: string,
  poolConfig: pg.PoolConfig = {},
  onConnectionError?: ConnectionErrorListener,
): Database {
  const pool = createPool(
    { ...poolConfig, connectionString: url, types: createTypeParsers() },
    onConnectionError,
  );
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
