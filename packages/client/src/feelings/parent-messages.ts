import { MAX_CUSTOM_TAG_COUNT } from '@daily-routine/domain/feelings/schemas';
import { HISTORY_DAY_COUNT } from '@daily-routine/domain/household/state';

export const logMessages = {
  emptyTitle: 'No feelings saved yet',
  getEmptyHint: (childName: string) =>
    `${childName} can save a feeling with two taps in the Feelings tab. It will show here.`,
  noMatchTitle: 'No entries match',
  noMatchHint: 'Try fewer filters, or different dates.',
  recentOnlyWarning: {
    title: `Showing the last ${HISTORY_DAY_COUNT} days only`,
    message: 'Older entries need an internet connection.',
  },
  nextPageWarning: {
    title: 'Older entries did not load',
    message: 'Check the internet connection, then try again.',
  },
};

export const customTagMessages = {
  getDescription: (childName: string) =>
    `${childName} can add tags to a feeling. Add your family's own words, such as Swimming or Supply teacher.`,
  limitReached: `You have ${MAX_CUSTOM_TAG_COUNT} tags of your own. Delete one to add another.`,
  getDeleteTitle: (label: string) => `Delete “${label}”?`,
  deleteHint: 'It will not be offered any more. Entries that have this tag keep it.',
};
