import {
  MAX_HELP_CARD_LINE_COUNT,
  type HelpCardLine,
} from '@daily-routine/domain/help-card/schemas';
import { defaultHelpCardLines } from '@daily-routine/domain/help-card/selectors';

export const helpCardMessages = {
  title: 'Help card',
  headline: 'Headline',
  lines: 'What people should know',
  addLine: 'Write a line',
  suggestions: 'Suggested lines',
  preview: 'Preview',
  limitReached: `The card holds up to ${MAX_HELP_CARD_LINE_COUNT} lines, so that it is quick to read.`,
  saved: 'Help card saved',
  getDescription: (childName: string) =>
    `${childName} can show this to anyone, without speaking. It works with no internet.`,
  getHeadlineHint: (childName: string) =>
    `Agree the words with ${childName}. Strangers will read them.`,
  getLineLabel: (index: number) => `Line ${index + 1}`,
  getContactNote: (hasContact: boolean) =>
    hasContact
      ? 'The last line always shows your first contact.'
      : 'Add a contact, and the card will show their number.',
};

export const suggestedLines: HelpCardLine[] = [
  ...defaultHelpCardLines,
  { icon: 'hourglass-not-done', text: 'Please give me time to answer.' },
  { icon: 'thumbs-up', text: 'Ask me yes or no questions.' },
  { icon: 'pencil', text: 'I can type or write my answer.' },
  { icon: 'eyes', text: 'I am listening, even if I look away.' },
  { icon: 'ear', text: 'Loud sounds hurt me.' },
  { icon: 'open-hands', text: 'Moving my hands keeps me calm.' },
];
