import { calmPlanMessages } from '@daily-routine/client/calm-plan/messages';
import type { CalmStrategy } from '@daily-routine/domain/calm-plan/schemas';
import { useState, type ReactElement } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { DeleteDialog } from '../../components/DeleteDialog';
import { ListRow } from '../../components/ListRow';
import {
  createDeleteAction,
  createEditAction,
  createMoveActions,
  type MoveOptions,
} from '../../components/menu-actions';
import { PictureTile } from '../../components/PictureTile';
import { StrategyDialog } from './StrategyDialog';

interface StrategyRowProps extends MoveOptions {
  strategy: CalmStrategy;
}

export function StrategyRow({ strategy, ...moveOptions }: StrategyRowProps): ReactElement {
  const [openDialog, setOpenDialog] = useState<'edit' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const menu = (
    <ActionMenu
      label={`Options for ${strategy.title}`}
      actions={[
        createEditAction(() => setOpenDialog('edit')),
        ...createMoveActions(moveOptions),
        createDeleteAction(() => setOpenDialog('delete')),
      ]}
    />
  );

  return (
    <>
      <ListRow
        leading={<PictureTile picture={strategy.icon} />}
        title={strategy.title}
        trailing={menu}
        onClick={() => setOpenDialog('edit')}
      />
      {openDialog === 'edit' && <StrategyDialog strategy={strategy} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <DeleteDialog
          mutationName="deleteCalmStrategy"
          input={{ strategyId: strategy.id }}
          title={calmPlanMessages.getDeleteTitle(strategy.title)}
          confirmLabel="Delete idea"
          successMessage="Idea deleted"
          onClose={closeDialog}
        >
          {calmPlanMessages.deleteHint}
        </DeleteDialog>
      )}
    </>
  );
}
