import { createThrowawayDatabase } from '@daily-routine/dev/database';
import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../database/migrate';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates the template that each test file copies. Returns the teardown function. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const template = await createThrowawayDatabase();
  try {
    await migrateDatabase(template.url);
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
