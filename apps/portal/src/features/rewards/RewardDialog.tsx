import { rewardMessages } from '@daily-routine/client/rewards/messages';
import { useRewardForm, type RewardDraft } from '@daily-routine/client/rewards/use-reward-form';
import { Group, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormDialog } from '../../components/FormDialog';
import { Icon } from '../../components/Icon';
import { PicturePicker } from '../../components/PicturePicker';
import { showSuccessToast } from '../../components/toasts';

interface RewardDialogProps {
  draft: RewardDraft | undefined;
  onClose: () => void;
}

export function RewardDialog({ draft, onClose }: RewardDialogProps): ReactElement {
  const { form, submitForm, changeTitle, costHint, ...dialogProps } = useRewardForm(draft, () => {
    showSuccessToast(rewardMessages.saved);
    onClose();
  });
  const { field: icon } = useController({ control: form.control, name: 'icon' });
  const { errors } = form.formState;

  return (
    <FormDialog
      {...dialogProps}
      submitLabel={rewardMessages.form.save}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Group align="flex-start" wrap="nowrap">
        <PicturePicker value={icon.value} onChange={icon.onChange} />
        <TextInput
          {...form.register('title')}
          data-autofocus
          flex={1}
          label="Title"
          autoComplete="off"
          error={errors.title?.message}
          onChange={(event) => changeTitle(event.currentTarget.value)}
        />
      </Group>
      <TextInput
        {...form.register('cost')}
        label={rewardMessages.form.cost}
        description={costHint}
        inputMode="numeric"
        autoComplete="off"
        leftSection={<Icon name="star" weight="fill" color="var(--color-star)" />}
        error={errors.cost?.message}
      />
    </FormDialog>
  );
}
