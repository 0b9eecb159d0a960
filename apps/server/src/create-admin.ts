import { adultInputSchema } from '@daily-routine/domain/admin/schemas';
import { systemClock } from '@daily-routine/domain/common/clock';
import * as v from 'valibot';
import { ensureAdmin } from './admin/ensure-admin';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { loadVariables, parseEnvironment, serverEnvironmentSchema } from './startup/environment';
import { exitWithError } from './startup/exit-with-error';

const resultDescriptions = {
  created: 'is now an administrator',
  enabled: 'is an enabled administrator again',
  unchanged: 'is already an administrator',
};

async function createAdmin([email, displayName = 'Administrator']: string[]): Promise<void> {
  const { success, output: admin, issues } = v.safeParse(adultInputSchema, { email, displayName });
  if (!success) {
    throw new Error(`${issues[0].message} Usage: npm run admin:create -- EMAIL [NAME]`);
  }
  const { DATABASE_URL } = parseEnvironment(
    v.pick(serverEnvironmentSchema, ['DATABASE_URL']),
    loadVariables(),
  );
  await migrateDatabase(DATABASE_URL);

  const database = createDatabase(DATABASE_URL);
  try {
    const result = await ensureAdmin(database, admin, systemClock.getNow());
    console.log(
      `${admin.email} ${resultDescriptions[result]}. Sign in to the portal with that address.`,
    );
  } finally {
    await database.destroy();
  }
}

await createAdmin(process.argv.slice(2)).catch((error: unknown) =>
  exitWithError('Cannot create the administrator', error),
);
