import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { loadEnvironment } from './environment';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const DATABASE_MISSING_CODE = '3D000';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

export interface ThrowawayDatabase {
  name: string;
  url: string;
  /** Drops the database, terminating any connection that is still open. */
  drop(): Promise<void>;
}

/** Returns `DATABASE_URL` from the environment or `.env`, or else the local default. */
export function getDatabaseUrl(): string {
  return loadEnvironment().DATABASE_URL ?? getDefaultDatabaseUrl();
}

function getDefaultDatabaseUrl(): string {
  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/daily_routine_dev`;
  // Debian and Ubuntu require a password over TCP, but not over the Unix socket that psql uses.
  const hasSocket = existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  return hasSocket ? `${url}?host=${DEBIAN_SOCKET_DIRECTORY}` : url;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== DATABASE_MISSING_CODE) {
      throw error;
    }
    await executeStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

/**
 * Creates a uniquely named database on the server of `DATABASE_URL`.
 * @param templateName A database to copy, which must have no open connection.
 */
export async function createThrowawayDatabase(
  templateName = 'template0',
): Promise<ThrowawayDatabase> {
  const databaseUrl = getDatabaseUrl();
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const name = `daily_routine_test_${randomBytes(8).toString('hex')}`;
  await executeStatement(
    maintenanceUrl,
    `CREATE DATABASE ${name} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
  return {
    name,
    url: replaceDatabaseName(databaseUrl, name),
    drop: () => dropDatabase(maintenanceUrl, name),
  };
}

async function dropDatabase(maintenanceUrl: string, name: string): Promise<void> {
  try {
    await executeStatement(maintenanceUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== INSUFFICIENT_PRIVILEGE_CODE) {
      throw error;
    }
    // An ordinary role may not terminate an autovacuum worker, but a plain DROP cancels it.
    await executeStatement(maintenanceUrl, `DROP DATABASE IF EXISTS ${name}`);
  }
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}
