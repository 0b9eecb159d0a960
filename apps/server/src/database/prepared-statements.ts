import { CompiledQuery, type PostgresPool, type PostgresPoolClient, type RawBuilder } from 'kysely';
import type pg from 'pg';
import type { Database } from './database';

const statementNamesByText = new Map<string, string>();

/**
 * Runs `query` as a prepared statement, which PostgreSQL parses and plans once per connection. Its
 * text must not vary with its input, and must not `select *`, whose columns a migration can change.
 */
export function executePrepared<Row>(database: Database, query: RawBuilder<Row>): Promise<Row[]> {
  return executePreparedText(database, query.compile(database));
}

/** `executePrepared` for SQL text with `$1` parameters, which needs no compilation on each call. */
export async function executePreparedText<Row>(
  database: Database,
  { sql, parameters }: Pick<CompiledQuery, 'sql' | 'parameters'>,
): Promise<Row[]> {
  if (!statementNamesByText.has(sql)) {
    statementNamesByText.set(sql, `statement_${statementNamesByText.size}`);
  }
  const { rows } = await database.executeQuery<Row>(CompiledQuery.raw(sql, [...parameters]));
  return rows;
}

/** Adapts `pool` for Kysely, which has no way to pass a statement's name to pg. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({ name: statementNamesByText.get(text), text, values });
      // Kysely's other `query` overload is for cursors, which are not configured.
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
  };
}
