import { formatCount } from '@daily-routine/client/format/text';
import { useChildName } from '@daily-routine/client/household/hooks';
import { rewardMessages } from '@daily-routine/client/rewards/messages';
import type { RewardDraft } from '@daily-routine/client/rewards/use-reward-form';
import { useRewards } from '@daily-routine/client/rewards/use-rewards';
import type { Reward } from '@daily-routine/domain/rewards/schemas';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { RowList } from '../../components/ListRow';
import { PageHeader } from '../../components/PageHeader';
import { SectionCard } from '../../components/SectionCard';
import { BalanceCard } from '../stars/BalanceCard';
import { DecisionsCard } from './DecisionsCard';
import { DeleteRewardDialog } from './DeleteRewardDialog';
import { IdeasCard } from './IdeasCard';
import { PendingRedemptionRows } from './PendingRedemptionRows';
import { RewardDialog } from './RewardDialog';
import { RewardRow } from './RewardRow';
import classes from './RewardsPage.module.css';

type OpenDialog = { kind: 'editor'; draft?: RewardDraft } | { kind: 'deletion'; reward: Reward };

export function RewardsPage(): ReactElement {
  const childName = useChildName();
  const { items, ideas, isFull, hasPendingRedemptions } = useRewards();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const openEditor = (draft?: RewardDraft): void => setDialog({ kind: 'editor', draft });
  const closeDialog = (): void => setDialog(null);

  return (
    <>
      <PageHeader
        title="Rewards"
        subtitle={`What ${childName} can swap stars for`}
        actions={
          <Button leftSection={<Icon name="plus" />} disabled={isFull} onClick={() => openEditor()}>
            {rewardMessages.add}
          </Button>
        }
      />
      {isFull && <Banner title={rewardMessages.limitReached} />}
      <div className={classes.page}>
        <div className={classes.column}>
          {hasPendingRedemptions && (
            <SectionCard title="Waiting for you">
              <RowList>
                <PendingRedemptionRows />
              </RowList>
            </SectionCard>
          )}
          {items.length === 0 ? (
            <SectionCard>
              <EmptyState
                picture="wrapped-gift"
                title={rewardMessages.empty.title}
                description={rewardMessages.empty.getDescription(childName)}
              />
            </SectionCard>
          ) : (
            <SectionCard title={formatCount(items.length, 'reward')}>
              <RowList>
                {items.map((item) => (
                  <RewardRow
                    key={item.reward.id}
                    {...item}
                    onEdit={() => openEditor(item.reward)}
                    onDelete={() => setDialog({ kind: 'deletion', reward: item.reward })}
                  />
                ))}
              </RowList>
            </SectionCard>
          )}
          {ideas.length > 0 && <IdeasCard ideas={ideas} onSelect={openEditor} />}
        </div>
        <div className={classes.column}>
          <BalanceCard />
          <DecisionsCard />
        </div>
      </div>
      {dialog?.kind === 'editor' && <RewardDialog draft={dialog.draft} onClose={closeDialog} />}
      {dialog?.kind === 'deletion' && (
        <DeleteRewardDialog reward={dialog.reward} onClose={closeDialog} />
      )}
    </>
  );
}
