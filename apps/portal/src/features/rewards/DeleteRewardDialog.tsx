import { useChildName } from '@daily-routine/client/household/hooks';
import { rewardMessages } from '@daily-routine/client/rewards/messages';
import type { Reward } from '@daily-routine/domain/rewards/schemas';
import type { ReactElement } from 'react';
import { DeleteDialog } from '../../components/DeleteDialog';

const { deletion } = rewardMessages;

interface DeleteRewardDialogProps {
  reward: Reward;
  onClose: () => void;
}

export function DeleteRewardDialog({ reward, onClose }: DeleteRewardDialogProps): ReactElement {
  const childName = useChildName();

  return (
    <DeleteDialog
      mutationName="deleteReward"
      input={{ rewardId: reward.id }}
      title={deletion.getTitle(reward.title)}
      confirmLabel={deletion.confirm}
      successMessage={rewardMessages.deleted}
      onClose={onClose}
    >
      {deletion.getDescription(childName)}
    </DeleteDialog>
  );
}
