import type { LedgerEntry } from '../schemas';

/** Builds a payment of 3 stars for "Brush teeth" at 06:30 UTC on `date`. */
export function buildLedgerEntry(date: string, overrides: Partial<LedgerEntry> = {}): LedgerEntry {
  const refId = `${crypto.randomUUID()}:${date}`;
  return {
    id: `task:${refId}`,
    reason: 'task',
    refId,
    delta: 3,
    title: 'Brush teeth',
    icon: 'toothbrush',
    date,
    createdAt: `${date}T06:30:00.000Z`,
    ...overrides,
  };
}
