import { SECOND_MS } from '@daily-routine/domain/common/dates';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError } from '../api/errors';
import type { JsonStorage } from '../storage/json-storage';
import { createPersistentQueue } from '../storage/persistent-queue';
import { createRetryLoop } from '../sync/retry-loop';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;
const RETRYABLE_CLIENT_ERROR_STATUSES = [401, 408, 429];

const statusSchema = v.picklist(['queued', 'failed', 'refused', 'sent']);

export interface QueueEntry<Report> {
  id: string;
  report: Report;
  /** `queued` and `failed` are sent by the next flush. The other two stay until they are removed. */
  status: v.InferOutput<typeof statusSchema>;
  /** True if the server has accepted this report or an earlier version of it. */
  wasAccepted: boolean;
}

export interface ReportQueue<Report> {
  store: StoreApi<{ entries: QueueEntry<Report>[] }>;
  /** Stores `report`, replacing the one with its id. If storage fails, it is sent from memory. */
  putReport(report: Report): void;
  removeReport(id: string): void;
  /** Sends the unsent reports in order. Never rejects; a failure is retried every 30 seconds. */
  flushReports(): Promise<void>;
  dispose(): void;
}

interface ReportQueueOptions<Report> {
  storage: JsonStorage;
  keyPrefix: string;
  schema: v.GenericSchema<unknown, Report>;
  sendReport(report: Report): Promise<unknown>;
  onSent(report: Report): void;
}

function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_ERROR_STATUSES.includes(error.status)
  );
}

export function createReportQueue<Report extends { id: string }>({
  storage,
  keyPrefix,
  schema,
  sendReport,
  onSent,
}: ReportQueueOptions<Report>): ReportQueue<Report> {
  const persistentQueue = createPersistentQueue<QueueEntry<Report>>(
    storage,
    keyPrefix,
    v.object({ id: v.string(), report: schema, status: statusSchema, wasAccepted: v.boolean() }),
  );
  const entriesById = new Map(persistentQueue.listItems().map((entry) => [entry.id, entry]));
  const store = createStore(() => ({ entries: [...entriesById.values()] }));
  const loop = createRetryLoop({
    operation: sendEntries,
    getRetryDelayMs: () => RETRY_INTERVAL_MS,
  });
  let isDisposed = false;

  function putEntry(entry: QueueEntry<Report>): void {
    // A late response must not overwrite what the next session's queue has stored.
    if (!isDisposed) {
      persistentQueue.putItem(entry);
      entriesById.set(entry.id, entry);
      store.setState({ entries: [...entriesById.values()] });
    }
  }

  /** A version that was stored while `report` was in flight stays queued. */
  function recordAnswer(report: Report, status: 'sent' | 'refused'): void {
    const entry = entriesById.get(report.id);
    if (entry !== undefined) {
      putEntry({
        ...entry,
        status: entry.report === report ? status : entry.status,
        wasAccepted: entry.wasAccepted || status === 'sent',
      });
    }
  }

  function listEntries(...statuses: QueueEntry<Report>['status'][]): QueueEntry<Report>[] {
    return store.getState().entries.filter(({ status }) => statuses.includes(status));
  }

  async function sendEntries(): Promise<void> {
    let failureCount = 0;
    for (const { report } of listEntries('queued', 'failed')) {
      try {
        await sendReport(report);
        recordAnswer(report, 'sent');
        onSent(report);
      } catch (error) {
        if (isRefusal(error)) {
          recordAnswer(report, 'refused');
          continue;
        }
        failureCount += 1;
        // With no connection, every other report would wait for its own timeout.
        if (!(error instanceof ApiError)) {
          break;
        }
      }
    }
    if (failureCount > 0) {
      listEntries('queued').forEach((entry) => putEntry({ ...entry, status: 'failed' }));
      throw new Error(`Reports were not sent: failureCount=${failureCount}`);
    }
  }

  return {
    store,
    flushReports: loop.runNow,
    putReport(report) {
      const previousEntry = entriesById.get(report.id);
      putEntry({
        id: report.id,
        report,
        status: previousEntry?.status === 'failed' ? 'failed' : 'queued',
        wasAccepted: previousEntry?.wasAccepted ?? false,
      });
    },
    removeReport(id) {
      persistentQueue.removeItem(id);
      entriesById.delete(id);
      store.setState({ entries: [...entriesById.values()] });
    },
    dispose() {
      isDisposed = true;
      loop.dispose();
    },
  };
}
