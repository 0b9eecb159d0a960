import { contactMessages } from '@daily-routine/client/contacts/messages';
import { useContactForm } from '@daily-routine/client/contacts/use-contact-form';
import { useChildName, useHouseholdState } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { PictureFieldRow } from '../../components/PictureFieldRow';
import { StackScreen } from '../../components/StackScreen';
import { useDiscardPrompt } from '../../components/use-discard-prompt';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/platform-context';
import { SaveFooter } from '../parent-mode/SaveFooter';

const messages = contactMessages.form;

export function ContactEditorScreen({ route }: ScreenProps<'ContactEditor'>): ReactElement {
  const { toast } = usePlatform();
  const childName = useChildName();
  const contact = useHouseholdState().contacts.find(({ id }) => id === route.params?.contactId);
  const { form, title, isDirty, ...submission } = useContactForm(contact, () => {
    toast.show(contactMessages.saved);
    leaveScreen();
  });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(isDirty);
  const { field: icon } = useController({ control: form.control, name: 'icon' });

  return (
    <StackScreen title={title} footer={<SaveFooter label="Save contact" form={submission} />}>
      <PictureFieldRow value={icon.value} onChange={icon.onChange}>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          hint={messages.getNameHint(childName)}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
      </PictureFieldRow>
      <FormTextField
        control={form.control}
        name="phone"
        icon="phone"
        label={messages.phone}
        hint={messages.phoneHint}
        inputMode="tel"
        autoComplete="tel"
      />
      {icon.value !== null && (
        <Button
          variant="text"
          size="small"
          label={messages.removePicture}
          onPress={() => icon.onChange(null)}
        />
      )}
      {discardPrompt}
    </StackScreen>
  );
}
