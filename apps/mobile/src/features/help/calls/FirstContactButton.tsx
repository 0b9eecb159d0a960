import { listContacts } from '@daily-routine/domain/contacts/selectors';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import type { ReactElement } from 'react';
import { CallButton } from './CallButton';
import { EmergencyCallButton } from './EmergencyCallButton';

interface FirstContactButtonProps {
  state: HouseholdState;
  /** Defaults to "Call" and the contact's name. */
  label?: string;
}

/** Calls the priority 1 contact. With no contacts, it offers the emergency number. */
export function FirstContactButton({ state, label }: FirstContactButtonProps): ReactElement {
  const [contact] = listContacts(state);
  const { countryCode } = state.household;
  if (contact === undefined) {
    return <EmergencyCallButton countryCode={countryCode} />;
  }
  return (
    <CallButton
      phone={contact.phone}
      countryCode={countryCode}
      label={label ?? `Call ${contact.name}`}
    />
  );
}
