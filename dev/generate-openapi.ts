import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { systemClock } from '@daily-routine/domain/common/clock';
import { createServer } from '@daily-routine/server/src/create-server';
import { format, resolveConfig } from 'prettier';
import { getDatabaseUrl } from './database';
import { ROOT_DIRECTORY } from './environment';
import { createFakeServices } from './fakes/services/fake-services';

const OUTPUT_PATH = 'docs/openapi.json';

// The server only registers its routes, so the database need not be reachable.
const server = await createServer({
  config: {
    databaseUrl: getDatabaseUrl(),
    secret: randomUUID(),
    publicUrl: 'http://localhost',
    logLevel: 'silent',
  },
  clock: systemClock,
  ...createFakeServices(),
});
try {
  await server.ready();
  const filepath = path.join(ROOT_DIRECTORY, OUTPUT_PATH);
  const formatOptions = { ...(await resolveConfig(filepath)), filepath };
  await writeFile(filepath, await format(JSON.stringify(server.swagger()), formatOptions));
  console.log(`Wrote ${OUTPUT_PATH}`);
} finally {
  await server.close();
}
