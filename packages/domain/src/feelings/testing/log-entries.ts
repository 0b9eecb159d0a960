import { START_TIME } from '../../testing/household-fixture';
import type { LogEntry, LogEntryFields } from '../schemas';

/** Builds the fields of a "worried" entry of intensity 4, with no tags and no note. */
export function buildLogEntryFields(overrides: Partial<LogEntryFields> = {}): LogEntryFields {
  return { emotion: 'worried', intensity: 4, tags: [], note: '', ...overrides };
}

/** Builds an entry written at `START_TIME`, or at `overrides.date` and `overrides.time` in UTC. */
export function buildLogEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  const { date = START_TIME.slice(0, 10), time = START_TIME.slice(11, 16) } = overrides;
  const createdAt = `${date}T${time}:00.000Z`;
  return {
    id: crypto.randomUUID(),
    ...buildLogEntryFields(),
    date,
    time,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export function buildLogEntries(count: number, overrides: Partial<LogEntry> = {}): LogEntry[] {
  return Array.from({ length: count }, () => buildLogEntry(overrides));
}
