import { useChildName } from '@daily-routine/client/household/hooks';
import { settingsMessages } from '@daily-routine/client/settings/messages';
import {
  useChildPhoneForm,
  useChildPhoneText,
} from '@daily-routine/client/settings/use-child-phone-form';
import { Button, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { FormDialog } from '../../components/FormDialog';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowList } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { createSuccessHandler } from '../../components/toasts';
import { ChildCodeDialog } from './ChildCodeDialog';

const { phoneNumber, childCode } = settingsMessages;

function PhoneNumberDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { form, submitForm, ...dialogProps } = useChildPhoneForm(createSuccessHandler(onClose));
  const childName = useChildName();

  return (
    <FormDialog
      {...dialogProps}
      size="sm"
      submitLabel="Save number"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextInput
        {...form.register('childPhone')}
        type="tel"
        label={phoneNumber.label}
        description={phoneNumber.getHint(childName)}
        autoComplete="off"
        error={form.formState.errors.childPhone?.message}
        data-autofocus
      />
    </FormDialog>
  );
}

export function ChildPhoneSection(): ReactElement {
  const childName = useChildName();
  const phoneText = useChildPhoneText();
  const [openDialog, setOpenDialog] = useState<'number' | 'code' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <SectionCard title={`${childName}'s phone`}>
      <RowList>
        <ListRow
          leading={<IconTile name="phone" />}
          title={phoneNumber.label}
          subtitle={phoneText ?? phoneNumber.emptyValue}
          trailing={
            <Button variant="light" size="sm" onClick={() => setOpenDialog('number')}>
              {phoneText === null ? 'Add number' : 'Edit number'}
            </Button>
          }
        />
        <ListRow
          leading={<IconTile name="sign-in" tint="purple" />}
          title={childCode.label}
          subtitle={childCode.getDescription(childName)}
          trailing={
            <Button variant="light" size="sm" onClick={() => setOpenDialog('code')}>
              Show a code
            </Button>
          }
        />
      </RowList>
      {openDialog === 'number' && <PhoneNumberDialog onClose={closeDialog} />}
      {openDialog === 'code' && <ChildCodeDialog onClose={closeDialog} />}
    </SectionCard>
  );
}
