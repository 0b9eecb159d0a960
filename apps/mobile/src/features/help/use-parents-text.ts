import { formatList } from '@daily-routine/client/format/text';
import { useParentNames } from '@daily-routine/client/household/hooks';

/** Returns "Mum and Dad", for the middle of a sentence. */
export function useParentsText(): string {
  return formatList(useParentNames(), 'and') || 'your parent';
}
