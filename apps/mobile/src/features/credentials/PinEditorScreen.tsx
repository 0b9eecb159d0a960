import { credentialMessages } from '@daily-routine/client/credentials/messages';
import { usePinForm } from '@daily-routine/client/credentials/use-pin-form';
import { useChildName, useHouseholdState } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { FormTextField } from '../../components/FormTextField';
import { StackScreen } from '../../components/StackScreen';
import { useDiscardPrompt } from '../../components/use-discard-prompt';
import { usePlatform } from '../../platform/platform-context';
import { InstructionList } from '../parent-mode/InstructionList';
import { SaveFooter } from '../parent-mode/SaveFooter';

const pinInputProps = { secureTextEntry: true, inputMode: 'numeric', autoComplete: 'off' } as const;

export function PinEditorScreen(): ReactElement {
  const { toast } = usePlatform();
  const { pin } = useHouseholdState().household;
  const childName = useChildName();
  const pinForm = usePinForm((message) => {
    toast.show(message);
    leaveScreen();
  });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(pinForm.isDirty);
  const { control } = pinForm.form;

  return (
    <StackScreen
      title={credentialMessages.getPinAction(pin)}
      footer={<SaveFooter label="Save PIN" form={pinForm} />}
    >
      <FormTextField {...pinInputProps} control={control} name="pin" label="New PIN" autoFocus />
      <FormTextField
        {...pinInputProps}
        control={control}
        name="confirmation"
        label="Type it again"
      />
      <InstructionList
        items={[{ icon: 'password', text: credentialMessages.getPinAdvice(childName) }]}
      />
      {discardPrompt}
    </StackScreen>
  );
}
