import { formatCount } from '@daily-routine/client/format/text';
import { useMutationAction } from '@daily-routine/client/forms/use-mutation-action';
import { useStableId } from '@daily-routine/client/forms/use-stable-id';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { spacing } from '@daily-routine/design/tokens';
import type { Reward } from '@daily-routine/domain/rewards/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { MessageSheet } from '../../components/MessageSheet';
import { PictureTile } from '../../components/PictureTile';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { StarBadge } from '../../components/StarBadge';
import { Text } from '../../components/Text';
import { useHaptics } from '../../components/use-haptics';
import { usePlatform } from '../../platform/platform-context';
import { useAppTheme } from '../../theme/theme';
import { useAnyParentText } from './use-any-parent-text';

interface SwapSheetProps {
  /** The reward as it was when the child chose it, so that a later change of cost is refused. */
  reward: Reward;
  onClose: () => void;
}

export function SwapSheet({ reward, onClose }: SwapSheetProps): ReactElement {
  const { toast } = usePlatform();
  const { isLargeText } = useAppTheme();
  const playHaptic = useHaptics();
  const { starBalance } = useHouseholdState().household;
  const parents = useAnyParentText();
  const redemptionId = useStableId();
  const { submitMutation, isPending, errorMessage } = useMutationAction();

  const costText = formatCount(reward.cost, 'star');
  const remainingCount = Math.max(0, starBalance - reward.cost);
  const balanceText = `You have ${formatCount(starBalance, 'star')}. You will have ${remainingCount}.`;
  const nextStepText = `Then ${parents} will say yes or no. If the answer is no, you get your stars back.`;

  async function redeemReward(): Promise<void> {
    const input = { redemptionId, rewardId: reward.id, expectedCost: reward.cost };
    const outcome = await submitMutation('redeemReward', input);
    if (outcome.status === 'applied') {
      onClose();
      playHaptic('success');
      toast.show(`You swapped ${costText}`);
    }
  }

  if (errorMessage !== null) {
    return <MessageSheet title="No stars were swapped" message={errorMessage} onClose={onClose} />;
  }
  return (
    <ConfirmSheet
      isOpen
      title="Swap your stars?"
      confirmLabel={`Swap ${costText}`}
      confirmIcon="check"
      cancelLabel="Keep my stars"
      isLoading={isPending}
      onConfirm={redeemReward}
      onCancel={onClose}
    >
      <Card style={styles.summary}>
        <PictureTile picture={reward.icon} size={isLargeText ? 64 : 96} />
        <Text variant={isLargeText ? 'heading' : 'title'} align="center" style={styles.text}>
          {reward.title}
        </Text>
        <Row aria-hidden>
          <StarBadge count={starBalance} />
          <Icon name="arrow-right" size={20} color="textMuted" />
          <StarBadge count={remainingCount} />
        </Row>
        <Text align="center">{balanceText}</Text>
        <View style={styles.readAloud}>
          <ReadAloudButton
            background="surfaceMuted"
            text={`Swap ${costText} for ${reward.title}? ${balanceText} ${nextStepText}`}
          />
        </View>
      </Card>
      <Text variant="caption" color="textMuted" align="center">
        {nextStepText}
      </Text>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
  text: { alignSelf: 'stretch' },
  readAloud: { position: 'absolute', top: spacing.md, right: spacing.md },
});
