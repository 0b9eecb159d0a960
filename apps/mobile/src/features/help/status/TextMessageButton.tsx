import { useClient } from '@daily-routine/client/client-context';
import { buildTextMessage } from '@daily-routine/client/help/text-message';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import type { HelpRequest } from '@daily-routine/domain/alerts/schemas';
import { listContacts } from '@daily-routine/domain/contacts/selectors';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { usePlatform } from '../../../platform/platform-context';

/** Opens a prefilled SMS to the first contact who is not a short code such as 999. */
export function TextMessageButton({ request }: { request: HelpRequest }): ReactElement | null {
  const { linking, toast } = usePlatform();
  const { clock } = useClient();
  const contact = listContacts(useHouseholdState()).find(({ phone }) => phone.startsWith('+'));
  if (contact === undefined) {
    return null;
  }

  async function openTextMessage(phone: string): Promise<void> {
    if (!(await linking.openTextMessage(phone, buildTextMessage(request, clock.getNow())))) {
      toast.show('This phone cannot send texts', 'error');
    }
  }

  return (
    <Button
      variant="surface"
      size="small"
      icon="chat-circle-text"
      label={`Send a text to ${contact.name}`}
      onPress={() => openTextMessage(contact.phone)}
    />
  );
}
