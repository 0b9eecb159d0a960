import type { LogEntry } from '@daily-routine/domain/feelings/schemas';
import type { Database } from '../../database/database';

export async function insertLogEntries(
  database: Database,
  householdId: string,
  entries: LogEntry[],
): Promise<void> {
  await database
    .insertInto('logEntries')
    .values(entries.map((entry) => ({ ...entry, householdId })))
    .execute();
}
