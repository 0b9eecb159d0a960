import { helpCardMessages } from '@daily-routine/client/help-card/messages';
import { useHelpCardForm } from '@daily-routine/client/help-card/use-help-card-form';
import { useChildName } from '@daily-routine/client/household/hooks';
import { Input, Stack, Textarea } from '@mantine/core';
import type { ReactElement } from 'react';
import { FormDialog } from '../../components/FormDialog';
import { showSuccessToast } from '../../components/toasts';
import classes from './HelpCard.module.css';
import { HelpCardLines } from './HelpCardLines';
import { HelpCardPreview } from './HelpCardPreview';

export function HelpCardDialog({ onClose }: { onClose: () => void }): ReactElement {
  const childName = useChildName();
  const cardForm = useHelpCardForm(() => {
    showSuccessToast(helpCardMessages.saved);
    onClose();
  });
  const { register, formState } = cardForm.form;

  return (
    <FormDialog
      title="Edit help card"
      size="xl"
      submitLabel="Save card"
      isDirty={cardForm.isDirty}
      isSaving={cardForm.isSaving}
      errorMessage={cardForm.errorMessage}
      onSubmit={cardForm.submitForm}
      onClose={onClose}
    >
      <div className={classes.editor}>
        <Stack gap="lg">
          <Textarea
            {...register('headline')}
            data-autofocus
            rows={3}
            label={helpCardMessages.headline}
            description={helpCardMessages.getHeadlineHint(childName)}
            error={formState.errors.headline?.message}
          />
          <HelpCardLines cardForm={cardForm} />
        </Stack>
        <Input.Wrapper
          className={classes.previewColumn}
          label={helpCardMessages.preview}
          labelElement="div"
          description={cardForm.contactNote}
        >
          <HelpCardPreview card={cardForm.previewCard} />
        </Input.Wrapper>
      </div>
    </FormDialog>
  );
}
