import {
  useHouseholdState,
  useSubmitMutation,
  useToday,
} from '@daily-routine/client/household/hooks';
import { spacing } from '@daily-routine/design/tokens';
import { addDays } from '@daily-routine/domain/common/dates';
import { getHouseholdDate } from '@daily-routine/domain/household/selectors';
import type { Redemption } from '@daily-routine/domain/rewards/schemas';
import {
  findDeciderName,
  listDecidedRedemptions,
  listPendingRedemptions,
} from '@daily-routine/domain/rewards/selectors';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { IconLabel } from '../../components/IconLabel';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { Text } from '../../components/Text';
import { usePlatform } from '../../platform/platform-context';
import { useAnyParentText } from './use-any-parent-text';

const REFUND_TEXT = 'Your stars are back';

function PendingRow({ redemption }: { redemption: Redemption }): ReactElement {
  const { id: redemptionId, date, title, icon } = redemption;
  const { toast } = usePlatform();
  const submitMutation = useSubmitMutation();
  const parents = useAnyParentText();

  async function cancelRedemption(): Promise<void> {
    const outcome = await submitMutation('cancelRedemption', { redemptionId, date });
    if (outcome.status === 'applied') {
      toast.show(REFUND_TEXT);
    } else {
      toast.show(outcome.message, 'error');
    }
  }

  return (
    <ListRow
      leading={<PictureTile picture={icon} />}
      title={title}
      subtitle={
        <IconLabel
          icon="hourglass-medium"
          color="onStarContainer"
          label={`Waiting for ${parents}`}
        />
      }
      trailing={
        <Button
          variant="text"
          size="small"
          label="Undo"
          accessibilityLabel={`Undo the swap for ${title}`}
          style={{ paddingHorizontal: spacing.sm }}
          onPress={cancelRedemption}
        />
      }
    />
  );
}

function DecisionRow({ redemption }: { redemption: Redemption }): ReactElement {
  const { title, icon, state, declineReason } = redemption;
  const deciderName = findDeciderName(useHouseholdState(), redemption) ?? 'Your parent';
  const approvalText = `${deciderName} said yes`;
  const declineText = declineReason
    ? `${deciderName} said: “${declineReason}”`
    : `${deciderName} said no this time.`;
  const isApproved = state === 'approved';
  const spokenAnswer = isApproved ? `${approvalText}.` : `${REFUND_TEXT}. ${declineText}`;

  return (
    <ListRow
      leading={<PictureTile picture={icon} />}
      title={title}
      subtitle={
        isApproved ? (
          <IconLabel icon="check-circle" iconWeight="fill" color="primary" label={approvalText} />
        ) : (
          <>
            <IconLabel icon="arrow-u-up-left" color="text" label={REFUND_TEXT} />
            <Text variant="caption" color="textMuted">
              {declineText}
            </Text>
          </>
        )
      }
      trailing={
        <ReadAloudButton
          label={`Read the answer for ${title}`}
          text={`${title}. ${spokenAnswer}`}
        />
      }
    />
  );
}

/** The swaps that wait for a parent, and those answered today or yesterday. */
export function SwapStatusList(): ReactElement | null {
  const state = useHouseholdState();
  const yesterday = addDays(useToday(), -1);
  const pendingRedemptions = listPendingRedemptions(state);
  const decidedRedemptions = listDecidedRedemptions(state).filter(
    ({ decidedAt }) => getHouseholdDate(state, decidedAt) >= yesterday,
  );

  if (pendingRedemptions.length === 0 && decidedRedemptions.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {pendingRedemptions.map((redemption) => (
        <PendingRow key={redemption.id} redemption={redemption} />
      ))}
      {decidedRedemptions.map((redemption) => (
        <DecisionRow key={redemption.id} redemption={redemption} />
      ))}
    </ListGroup>
  );
}
