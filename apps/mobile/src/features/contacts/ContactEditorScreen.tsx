import { contactMessages } from '@daily-routine/client/contacts/messages';
import { useContactForm } from '@daily-routine/client/contacts/use-contact-form';
import { useChildName, useHouseholdState } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Column, Row } from '../../components/Layout';
import { PictureField } from '../../components/PictureField';
import { StackScreen } from '../../components/StackScreen';
import { useDiscardPrompt } from '../../components/use-discard-prompt';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/platform-context';

const messages = contactMessages.form;

export function ContactEditorScreen({ route }: ScreenProps<'ContactEditor'>): ReactElement {
  const { toast } = usePlatform();
  const childName = useChildName();
  const contact = useHouseholdState().contacts.find(({ id }) => id === route.params?.contactId);
  const { form, title, isDirty, isSaving, errorMessage, submitForm } = useContactForm(
    contact,
    () => {
      toast.show(contactMessages.saved);
      leaveScreen();
    },
  );
  const { discardPrompt, leaveScreen } = useDiscardPrompt(isDirty);
  const { field: icon } = useController({ control: form.control, name: 'icon' });

  return (
    <StackScreen
      title={title}
      footer={<Button label="Save contact" isLoading={isSaving} onPress={submitForm} />}
    >
      {errorMessage !== null && <Banner tone="urgent" title={errorMessage} />}
      <Row gap="md" align="flex-start">
        <PictureField value={icon.value} onChange={icon.onChange} />
        <Column flex={1}>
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
        </Column>
      </Row>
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
