import type { RewardItem } from '@daily-routine/client/rewards/use-rewards';
import type { ReactElement } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { ListRow } from '../../components/ListRow';
import { createDeleteAction, createEditAction } from '../../components/menu-actions';
import { PictureTile } from '../../components/PictureTile';
import { StarBadge } from '../../components/StarBadge';

interface RewardRowProps extends RewardItem {
  onEdit: () => void;
  onDelete: () => void;
}

export function RewardRow({
  reward,
  progressText,
  onEdit,
  onDelete,
}: RewardRowProps): ReactElement {
  return (
    <ListRow
      leading={<PictureTile picture={reward.icon} />}
      title={reward.title}
      subtitle={progressText}
      onClick={onEdit}
      trailing={
        <>
          <StarBadge count={reward.cost} />
          <ActionMenu
            label={`Options for ${reward.title}`}
            actions={[createEditAction(onEdit), createDeleteAction(onDelete)]}
          />
        </>
      }
    />
  );
}
