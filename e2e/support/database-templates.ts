import { migrateDatabase } from '@daily-routine/server/src/database/migrate';
import { createThrowawayDatabase, type ThrowawayDatabase } from '../../dev/database';
import { seedDemoData } from '../../dev/seed/seed-demo-data';

export interface DatabaseTemplates {
  /** Copies a migrated database, which holds the demo data until `seededUntil` unless that is null. */
  createDatabase(seededUntil: string | null): Promise<ThrowawayDatabase>;
  dropTemplates(): Promise<void>;
}

/** Prepares each template on first use, because copying is much faster than migrating and seeding. */
export function createDatabaseTemplates(): DatabaseTemplates {
  const templates = new Map<string | null, ThrowawayDatabase>();
  return {
    async createDatabase(seededUntil) {
      const template = templates.get(seededUntil) ?? (await createTemplate(seededUntil));
      templates.set(seededUntil, template);
      return createThrowawayDatabase(template.name);
    },
    async dropTemplates() {
      await Promise.all([...templates.values()].map((template) => template.drop()));
    },
  };
}

async function createTemplate(seededUntil: string | null): Promise<ThrowawayDatabase> {
  const template = await createThrowawayDatabase();
  try {
    await migrateDatabase(template.url);
    if (seededUntil !== null) {
      await seedDemoData(template.url, { now: seededUntil });
    }
    return template;
  } catch (error) {
    await template.drop();
    throw error;
  }
}
