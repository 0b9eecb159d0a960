import { useMutationAction } from '@daily-routine/client/forms/use-mutation-action';
import { useChildName } from '@daily-routine/client/household/hooks';
import { rewardMessages } from '@daily-routine/client/rewards/messages';
import { reportOutcome } from '@daily-routine/client/tasks/feedback';
import type { Reward } from '@daily-routine/domain/rewards/schemas';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { createSuccessHandler } from '../../components/toasts';

const { deletion } = rewardMessages;

interface DeleteRewardDialogProps {
  reward: Reward;
  onClose: () => void;
}

export function DeleteRewardDialog({ reward, onClose }: DeleteRewardDialogProps): ReactElement {
  const childName = useChildName();
  const { submitMutation, isPending, errorMessage } = useMutationAction();

  async function deleteReward(): Promise<void> {
    const outcome = await submitMutation('deleteReward', { rewardId: reward.id });
    reportOutcome(outcome, rewardMessages.deleted, { onSuccess: createSuccessHandler(onClose) });
  }

  return (
    <ConfirmDialog
      title={deletion.getTitle(reward.title)}
      confirmLabel={deletion.confirm}
      isDestructive
      isSaving={isPending}
      errorMessage={errorMessage}
      onConfirm={deleteReward}
      onClose={onClose}
    >
      {deletion.getDescription(childName)}
    </ConfirmDialog>
  );
}
