import { formatList } from '@daily-routine/client/format/text';
import { useParentNames } from '@daily-routine/client/household/hooks';

/** Returns "Mum or Dad", for the middle of a sentence. */
export function useAnyParentText(): string {
  return formatList(useParentNames(), 'or') || 'your parent';
}
