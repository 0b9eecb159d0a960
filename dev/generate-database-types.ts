import path from 'node:path';
import { createDatabase } from '@daily-routine/server/src/database/database';
import { migrateDatabase } from '@daily-routine/server/src/database/migrate';
import { generate, PostgresDialect } from 'kysely-codegen';
import { createThrowawayDatabase } from './database';
import { ROOT_DIRECTORY } from './environment';

const OUTPUT_PATH = 'apps/server/src/database/tables.generated.ts';

const { url, drop } = await createThrowawayDatabase();
const database = createDatabase(url);
try {
  await migrateDatabase(url);
  await generate({
    db: database.withoutPlugins(),
    dialect: new PostgresDialect(),
    outFile: path.join(ROOT_DIRECTORY, OUTPUT_PATH),
    includePattern: 'public.*',
    camelCase: true,
    // These match the type parsers of createDatabase.
    typeMapping: { date: 'string', timestamptz: 'string', int8: 'number' },
  });
  console.log(`Wrote ${OUTPUT_PATH}`);
} finally {
  await database.destroy();
  await drop();
}
