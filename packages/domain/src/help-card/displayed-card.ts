import { formatPhoneNumber } from '../contacts/phone-numbers';
import { listContacts } from '../contacts/selectors';
import type { HouseholdState } from '../household/state';
import type { HelpCardFields } from './schemas';
import { getHelpCardFields } from './selectors';

const NO_BREAK_SPACE = '\u00a0';

/** Returns the card as a stranger sees it: `fields`, then the first contact's current number. */
export function getDisplayedHelpCard(
  state: HouseholdState,
  fields = getHelpCardFields(state),
): HelpCardFields {
  const [contact] = listContacts(state);
  if (contact === undefined) {
    return fields;
  }
  const phoneText = formatPhoneNumber(contact.phone, state.household.countryCode);
  const text = `Please call ${contact.name} on ${phoneText.replaceAll(' ', NO_BREAK_SPACE)}.`;
  return { ...fields, lines: [...fields.lines, { icon: 'telephone-receiver', text }] };
}
