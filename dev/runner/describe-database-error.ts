const URL_ADVICE = 'set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/daily_routine_dev in .env';

/** pg raises this itself, with no code, if the server asks for a password and the URL has none. */
const MISSING_PASSWORD_PATTERN = /client password must be/;

/** Returns one line that names the cause of a failed connection and its fix, with no password. */
export function describeDatabaseError(error: unknown, databaseUrl: string): string {
  if (!URL.canParse(databaseUrl)) {
    return `DATABASE_URL is not a URL: ${URL_ADVICE}.`;
  }
  const { host, username, pathname } = new URL(databaseUrl);
  const role = decodeURIComponent(username);
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  const message = error instanceof Error ? error.message : String(error);

  if (MISSING_PASSWORD_PATTERN.test(message)) {
    return `PostgreSQL at ${host} requires a password: ${URL_ADVICE}.`;
  }
  switch (code) {
    case 'ECONNREFUSED':
    case 'ENOTFOUND':
    case 'ENOENT':
      return `PostgreSQL is not reachable at ${host}. Start it, or ${URL_ADVICE}.`;
    case '28P01': // invalid_password
      return `PostgreSQL refused the password of the role "${role}": ${URL_ADVICE}.`;
    case '28000': // invalid_authorization_specification
      return `PostgreSQL refused the role "${role}". As a PostgreSQL superuser (on Linux: sudo -u postgres psql), run: CREATE ROLE "${role}" LOGIN CREATEDB; or ${URL_ADVICE}.`;
    case '42501': // insufficient_privilege
      return `The role "${role}" cannot create the database "${pathname.slice(1)}". As a PostgreSQL superuser, run: ALTER ROLE "${role}" CREATEDB;`;
    default:
      return `Cannot connect to PostgreSQL at ${host} (${message}). Check that it is running, and ${URL_ADVICE}.`;
  }
}
