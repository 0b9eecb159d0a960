import { formatCount } from '@daily-routine/client/format/text';
import { useChildName } from '@daily-routine/client/household/hooks';
import { rewardMessages } from '@daily-routine/client/rewards/messages';
import type { RewardDraft } from '@daily-routine/client/rewards/use-reward-form';
import { useRewards } from '@daily-routine/client/rewards/use-rewards';
import { starHistoryMessages } from '@daily-routine/client/stars/messages';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreen } from '../../components/StackScreen';
import { StarBadge } from '../../components/StarBadge';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { PendingRedemptionCards } from './PendingRedemptionCards';

/** Renders nothing if it has no rows. */
function Section({
  title,
  children,
}: {
  title: string;
  children: ReactElement[];
}): ReactElement | null {
  return children.length === 0 ? null : (
    <>
      <SectionHeader title={title} />
      <ListGroup>{children}</ListGroup>
    </>
  );
}

function RewardRow({ draft, subtitle }: { draft: RewardDraft; subtitle?: string }): ReactElement {
  const navigation = useAppNavigation();
  const labelParts = [draft.title, formatCount(draft.cost, 'star'), subtitle];
  return (
    <ListRow
      leading={<PictureTile picture={draft.icon} />}
      title={draft.title}
      subtitle={subtitle}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      trailing={
        <StarBadge count={draft.cost} variant={draft.id === undefined ? 'outline' : 'filled'} />
      }
      hasChevron
      onPress={() => navigation.navigate('RewardEditor', { draft })}
    />
  );
}

export function RewardsScreen({ navigation }: ScreenProps<'Rewards'>): ReactElement {
  const childName = useChildName();
  const { starBalance, items, ideas, isFull, hasPendingRedemptions, decisions } = useRewards();
  const footer = (
    <Button
      icon="plus"
      label={rewardMessages.add}
      isDisabled={isFull}
      onPress={() => navigation.navigate('RewardEditor')}
    />
  );

  return (
    <StackScreen title="Rewards" footer={footer}>
      {isFull && <Banner tone="info" title={rewardMessages.limitReached} />}
      <Card padding="none" background="starContainer">
        <ListRow
          hasChevron
          leading={<PictureTile picture="star" background="surface" />}
          title={`${childName} has ${formatCount(starBalance, 'star')}`}
          subtitle={starHistoryMessages.title}
          onPress={() => navigation.navigate('StarHistory')}
        />
      </Card>
      {hasPendingRedemptions && <SectionHeader title="Waiting for you" />}
      <PendingRedemptionCards />
      {items.length === 0 && (
        <EmptyState
          size="section"
          picture="wrapped-gift"
          title={rewardMessages.empty.title}
          message={rewardMessages.empty.getDescription(childName)}
        />
      )}
      <Section title={formatCount(items.length, 'reward')}>
        {items.map(({ reward, progressText }) => (
          <RewardRow key={reward.id} draft={reward} subtitle={progressText} />
        ))}
      </Section>
      <Section title={rewardMessages.decisionsTitle}>
        {decisions.map(({ redemption: { id, icon, title, declineReason }, summary }) => (
          <ListRow
            key={id}
            leading={<PictureTile picture={icon} />}
            title={title}
            subtitle={declineReason ? `${summary}\n“${declineReason}”` : summary}
          />
        ))}
      </Section>
      <Section title={rewardMessages.ideasTitle}>
        {ideas.map((idea) => (
          <RewardRow key={idea.title} draft={idea} />
        ))}
      </Section>
    </StackScreen>
  );
}
