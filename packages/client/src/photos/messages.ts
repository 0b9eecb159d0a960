import { photoRefusalMessages } from '@daily-routine/domain/photos/limits';
import type { PictureUse } from '@daily-routine/domain/photos/references';
import { getErrorMessage } from '../api/error-message';
import { formatList } from '../format/text';

const MAX_LISTED_USE_COUNT = 4;

const kindNames: Record<PictureUse['kind'], string> = {
  task: 'task',
  step: 'step',
  reward: 'reward',
  contact: 'contact',
  place: 'place',
  calm_strategy: 'calm plan idea',
  help_card_line: 'help card line',
};

export const photoMessages = {
  title: 'Your photos',
  hint: 'A real photo can be easier to recognise. Only your family sees it.',
  uploading: 'Adding the photo…',
  loadFailed: 'Your photos did not load.',
  showMore: 'Show more photos',
  getLabel: (index: number) => `Photo ${index + 1}`,
  getDeleteLabel: (index: number) => `Delete photo ${index + 1}`,
  deletion: { title: 'Delete this photo?', confirm: 'Delete photo' },
};

export function describePhotoUses(uses: PictureUse[]): string {
  if (uses.length === 0) {
    return 'It is not in use. You cannot undo this.';
  }
  const names = uses
    .slice(0, MAX_LISTED_USE_COUNT)
    .map(({ kind, name }) => `the ${kindNames[kind]} “${name}”`);
  const remainingCount = uses.length - names.length;
  const items = remainingCount > 0 ? [...names, `${remainingCount} more`] : names;
  return `It is the picture of ${formatList(items, 'and')}. A star will show there until you choose another picture.`;
}

export function getPhotoErrorMessage(error: unknown): string {
  return getErrorMessage(error, {
    ...photoRefusalMessages,
    invalid_signature: 'The PIN has changed. Lock parent mode, then enter the new PIN.',
  });
}
