import type { Redemption } from '@daily-routine/domain/rewards/schemas';
import type { LedgerEntry } from '@daily-routine/domain/stars/schemas';

export const starHistoryMessages = {
  title: 'Star history',
  emptyTitle: 'No stars yet',
  emptyHint: 'Stars appear here when a task has been checked.',
  loadFailedTitle: 'Older stars did not load.',
  loadFailedHint: 'Check the internet connection. Then try again.',
  showOlder: 'Show older stars',
  end: 'This is the end of the list.',
};

const swapDescriptions: Partial<Record<Redemption['state'], string>> = {
  pending: 'Waiting for an answer',
  approved: 'Swap approved',
};

/** @param redemption The swap that `entry` belongs to, if the snapshot still holds it. */
export function describeLedgerEntry(
  entry: LedgerEntry,
  redemption: Redemption | undefined,
): string {
  switch (entry.reason) {
    case 'task':
      return 'Task done';
    case 'redeem':
      return (redemption && swapDescriptions[redemption.state]) ?? 'Swapped';
    case 'refund':
      return redemption?.declineReason
        ? `Stars back · “${redemption.declineReason}”`
        : 'Stars back';
  }
}
