import { useMutationAction } from '@daily-routine/client/forms/use-mutation-action';
import { useChildName } from '@daily-routine/client/household/hooks';
import { rewardMessages } from '@daily-routine/client/rewards/messages';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { usePlatform } from '../../platform/platform-context';

const { deletion } = rewardMessages;

interface DeleteRewardButtonProps {
  rewardId: string;
  title: string;
  onDeleted: () => void;
}

export function DeleteRewardButton({
  rewardId,
  title,
  onDeleted,
}: DeleteRewardButtonProps): ReactElement {
  const { toast } = usePlatform();
  const childName = useChildName();
  const { submitMutation, errorMessage } = useMutationAction();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteReward(): Promise<void> {
    const outcome = await submitMutation('deleteReward', { rewardId });
    if (outcome.status === 'applied') {
      setIsConfirming(false);
      toast.show(rewardMessages.deleted);
      onDeleted();
    }
  }

  return (
    <>
      <IconButton
        icon="trash"
        color="urgent"
        label="Delete"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={deletion.getTitle(title)}
        message={deletion.getDescription(childName)}
        confirmLabel={deletion.confirm}
        onConfirm={deleteReward}
        onCancel={() => setIsConfirming(false)}
      >
        {errorMessage !== null && <Banner tone="urgent" title={errorMessage} />}
      </ConfirmSheet>
    </>
  );
}
