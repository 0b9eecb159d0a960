const URL_ADVICE = 'set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/daily_routine_dev in .env';

/** Returns one line that names the cause of a failed connection and its fix, with no password. */
export function describeDatabaseError(error: unknown, databaseUrl: string): string {
  if (!URL.canParse(databaseUrl)) {
    return `DATABASE_URL is not a URL: ${URL_ADVICE}.`;
  }
  const { host, username, pathname } = new URL(databaseUrl);
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  const message = error instanceof Error ? error.message : String(error);

  switch (code) {
    case 'ECONNREFUSED':
    case 'ENOTFOUND':
    case 'ENOENT':
      return `PostgreSQL is not reachable at ${host}. Start it, or ${URL_ADVICE}.`;
    case '28000': // invalid_authorization_specification
      return `PostgreSQL refused the role "${username}". Run "sudo -u postgres createuser --createdb ${username}", or ${URL_ADVICE}.`;
    case '42501': // insufficient_privilege
      return `The role "${username}" cannot create the database "${pathname.slice(1)}". As a PostgreSQL superuser, run: ALTER ROLE "${username}" CREATEDB;`;
    default:
      return `Cannot connect to PostgreSQL at ${host} (${message}). Check that it is running, and ${URL_ADVICE}.`;
  }
}
