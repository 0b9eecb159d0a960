import type { LogEntry } from '@daily-routine/domain/feelings/schemas';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { listLogEntries } from '../feelings/queries';
import { listTaskHistory } from './queries';
import type { CsvExport } from './register-csv-route';

const BATCH_SIZE = 1000;

const stateLabels = {
  todo: 'to do',
  awaiting: 'waiting for check',
  done: 'done',
  missed: 'missed',
};
const validationLabels = { nfc: 'card', pin: 'PIN', account: "parent's account" };

/** Yields every page of a keyset query, whose cursor is the last row of the previous page. */
async function* readPages<Row>(
  loadPage: (page: { cursor?: Row; limit: number }) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let rows: Row[] = [];
  do {
    rows = await loadPage({ cursor: rows.at(-1), limit: BATCH_SIZE });
    yield rows;
  } while (rows.length === BATCH_SIZE);
}

export const feelingsCsvExport: CsvExport = {
  name: 'feelings',
  header: ['Date', 'Time', 'Feeling', 'Strength (1 to 5)', 'Tags', 'Note'],
  async *readBatches(database, householdId, filters) {
    const pages = readPages<LogEntry>((page) =>
      listLogEntries(database, householdId, filters, page),
    );
    for await (const entries of pages) {
      yield entries.map((entry) => [
        entry.date,
        entry.time,
        entry.emotion,
        entry.intensity,
        entry.tags.join('; '),
        entry.note,
      ]);
    }
  },
};

export const tasksCsvExport: CsvExport = {
  name: 'tasks',
  header: ['Date', 'Time due', 'Task', 'Result', 'Stars earned', 'Checked with'],
  async *readBatches(database, householdId, range) {
    const pages = readPages<TaskInstance>((page) =>
      listTaskHistory(database, householdId, range, page),
    );
    for await (const instances of pages) {
      yield instances.map((instance) => [
        instance.date,
        instance.dueTime,
        instance.title,
        stateLabels[instance.state],
        instance.state === 'done' ? instance.stars : 0,
        instance.validatedBy === null ? '' : validationLabels[instance.validatedBy],
      ]);
    }
  },
};
