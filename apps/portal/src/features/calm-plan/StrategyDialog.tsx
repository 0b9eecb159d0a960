import { calmPlanMessages } from '@daily-routine/client/calm-plan/messages';
import { useCalmStrategyForm } from '@daily-routine/client/calm-plan/use-calm-strategy-form';
import type { CalmStrategy } from '@daily-routine/domain/calm-plan/schemas';
import { Group, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormDialog } from '../../components/FormDialog';
import { PicturePicker } from '../../components/PicturePicker';
import { showSuccessToast } from '../../components/toasts';

interface StrategyDialogProps {
  /** Omitted for a new strategy. */
  strategy?: CalmStrategy;
  onClose: () => void;
}

export function StrategyDialog({ strategy, onClose }: StrategyDialogProps): ReactElement {
  const { form, submitForm, ...formStatus } = useCalmStrategyForm(strategy, () => {
    showSuccessToast('Calm plan saved');
    onClose();
  });
  const icon = useController({ control: form.control, name: 'icon' });
  const title = useController({ control: form.control, name: 'title' });

  return (
    <FormDialog
      title={strategy ? 'Edit idea' : 'New idea'}
      submitLabel="Save idea"
      onSubmit={submitForm}
      onClose={onClose}
      {...formStatus}
    >
      <Group align="flex-start" wrap="nowrap" gap="lg">
        <PicturePicker value={icon.field.value} onChange={icon.field.onChange} />
        <TextInput
          data-autofocus
          flex={1}
          autoComplete="off"
          label={calmPlanMessages.titleLabel}
          description={calmPlanMessages.titleHint}
          error={title.fieldState.error?.message}
          {...title.field}
        />
      </Group>
    </FormDialog>
  );
}
