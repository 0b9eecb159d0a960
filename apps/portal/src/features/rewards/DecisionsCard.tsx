import { rewardMessages } from '@daily-routine/client/rewards/messages';
import { useRewards } from '@daily-routine/client/rewards/use-rewards';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { ListRow, RowList } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SectionCard } from '../../components/SectionCard';

export function DecisionsCard(): ReactElement {
  const { decisions } = useRewards();

  return (
    <SectionCard title={rewardMessages.decisionsTitle}>
      {decisions.length === 0 ? (
        <Text size="sm" c="dimmed">
          Swaps that you approved or declined in the last two weeks appear here.
        </Text>
      ) : (
        <RowList>
          {decisions.map(({ redemption: { id, icon, title, declineReason }, summary }) => (
            <ListRow
              key={id}
              leading={<PictureTile picture={icon} />}
              title={title}
              subtitle={
                <>
                  {summary}
                  {declineReason && <div>“{declineReason}”</div>}
                </>
              }
            />
          ))}
        </RowList>
      )}
    </SectionCard>
  );
}
