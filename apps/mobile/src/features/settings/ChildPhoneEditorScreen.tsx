import { useChildName } from '@daily-routine/client/household/hooks';
import { settingsMessages } from '@daily-routine/client/settings/messages';
import { useChildPhoneForm } from '@daily-routine/client/settings/use-child-phone-form';
import type { ReactElement } from 'react';
import { FormTextField } from '../../components/FormTextField';
import { StackScreen } from '../../components/StackScreen';
import { useDiscardPrompt } from '../../components/use-discard-prompt';
import { usePlatform } from '../../platform/platform-context';
import { SaveFooter } from '../parent-mode/SaveFooter';

export function ChildPhoneEditorScreen(): ReactElement {
  const { toast } = usePlatform();
  const childName = useChildName();
  const phoneForm = useChildPhoneForm((message) => {
    toast.show(message);
    leaveScreen();
  });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(phoneForm.isDirty);

  return (
    <StackScreen
      title={phoneForm.title}
      footer={<SaveFooter label="Save number" form={phoneForm} />}
    >
      <FormTextField
        control={phoneForm.form.control}
        name="childPhone"
        icon="phone"
        label={settingsMessages.phoneNumber.label}
        hint={settingsMessages.phoneNumber.getHint(childName)}
        inputMode="tel"
        autoComplete="off"
        autoFocus
      />
      {discardPrompt}
    </StackScreen>
  );
}
