import { useNameForm } from '@daily-routine/client/settings/use-name-form';
import type { ReactElement } from 'react';
import { FormTextField } from '../../components/FormTextField';
import { StackScreen } from '../../components/StackScreen';
import { useDiscardPrompt } from '../../components/use-discard-prompt';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/platform-context';
import { SaveFooter } from '../parent-mode/SaveFooter';

export function NameEditorScreen({ route }: ScreenProps<'NameEditor'>): ReactElement {
  const { toast } = usePlatform();
  const nameForm = useNameForm(route.params.member, (message) => {
    toast.show(message);
    leaveScreen();
  });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(nameForm.isDirty);

  return (
    <StackScreen title={nameForm.title} footer={<SaveFooter label="Save name" form={nameForm} />}>
      <FormTextField
        control={nameForm.form.control}
        name="displayName"
        label="Name"
        hint={nameForm.hint}
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={nameForm.submitForm}
      />
      {discardPrompt}
    </StackScreen>
  );
}
