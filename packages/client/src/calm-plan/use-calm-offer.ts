import { getMillisecondsBetween, HOUR_MS } from '@daily-routine/domain/common/dates';
import { shouldOfferCalmPlan } from '@daily-routine/domain/feelings/emotions';
import type { LogEntry } from '@daily-routine/domain/feelings/schemas';
import { useState } from 'react';
import { useTodayEntries } from '../feelings/use-today-entries';
import { useNow } from '../time/hooks';

const OFFER_DURATION_MS = HOUR_MS;

interface CalmOffer {
  /** The latest entry, if it is recent, calls for the offer, and has not been dismissed. */
  entry: LogEntry | null;
  dismissOffer(): void;
}

export function useCalmOffer(): CalmOffer {
  const [entry] = useTodayEntries();
  const now = useNow();
  const [dismissedEntryId, setDismissedEntryId] = useState<string>();
  const isOffered =
    entry !== undefined &&
    entry.id !== dismissedEntryId &&
    shouldOfferCalmPlan(entry) &&
    getMillisecondsBetween(entry.updatedAt, now) < OFFER_DURATION_MS;

  return { entry: isOffered ? entry : null, dismissOffer: () => setDismissedEntryId(entry?.id) };
}
