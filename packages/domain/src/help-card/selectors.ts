import { findChild } from '../household/selectors';
import type { HouseholdState } from '../household/state';
import type { HelpCardFields, HelpCardLine } from './schemas';

export const defaultHelpCardLines: HelpCardLine[] = [
  { icon: 'speech-balloon', text: 'I may not be able to speak right now.' },
  { icon: 'raised-hand', text: 'Please do not touch me.' },
  { icon: 'headphone', text: 'A quiet place helps me.' },
];

/** Returns what a parent has written on the card, or the default until one does. */
export function getHelpCardFields(state: HouseholdState): HelpCardFields {
  const { helpCard } = state.household;
  if (helpCard !== null) {
    return { headline: helpCard.headline, lines: helpCard.lines };
  }
  const child = findChild(state);
  const introduction = child ? `My name is ${child.displayName}.\n` : '';
  return { headline: `${introduction}I am autistic.\nI need help.`, lines: defaultHelpCardLines };
}
