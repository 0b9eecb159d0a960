import { useChildName, useHouseholdState } from '@daily-routine/client/household/hooks';
import { redemptionMessages } from '@daily-routine/client/rewards/messages';
import { useRedemptionReview } from '@daily-routine/client/rewards/use-redemption-review';
import { spacing } from '@daily-routine/design/tokens';
import type { Redemption } from '@daily-routine/domain/rewards/schemas';
import { listPendingRedemptions } from '@daily-routine/domain/rewards/selectors';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EqualColumns } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { ReasonSheet } from '../../components/ReasonSheet';
import { useToastFeedback } from '../parent-mode/use-toast-feedback';

const { decline } = redemptionMessages;

function PendingRedemptionCard({ redemption }: { redemption: Redemption }): ReactElement {
  const childName = useChildName();
  const [isDeclining, setIsDeclining] = useState(false);
  const review = useRedemptionReview(redemption, useToastFeedback());

  return (
    <Card padding="none" gap="none">
      <ListRow
        leading={<PictureTile picture={redemption.icon} />}
        title={redemption.title}
        subtitle={redemptionMessages.describePending(redemption)}
      />
      <View style={styles.buttons}>
        <EqualColumns gap="sm">
          <Button
            variant="tonal"
            size="small"
            label="Decline"
            accessibilityLabel={`Decline ${redemption.title}`}
            onPress={() => setIsDeclining(true)}
          />
          <Button
            size="small"
            icon="check"
            label="Approve"
            accessibilityLabel={`Approve ${redemption.title}`}
            onPress={review.approveRedemption}
          />
        </EqualColumns>
      </View>
      <ReasonSheet
        isOpen={isDeclining}
        title={decline.getTitle(redemption)}
        description={decline.getDescription(redemption, childName)}
        submitLabel={decline.submit}
        suggestions={decline.suggestions}
        onSubmit={review.declineRedemption}
        onClose={() => setIsDeclining(false)}
      />
    </Card>
  );
}

/** One card for each swap that waits for a parent. */
export function PendingRedemptionCards(): ReactElement[] {
  return listPendingRedemptions(useHouseholdState()).map((redemption) => (
    <PendingRedemptionCard key={redemption.id} redemption={redemption} />
  ));
}

const styles = StyleSheet.create({ buttons: { padding: spacing.md, paddingTop: spacing.xs } });
