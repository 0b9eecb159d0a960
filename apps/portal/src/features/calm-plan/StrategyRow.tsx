import { calmPlanMessages } from '@daily-routine/client/calm-plan/messages';
import { useMutationAction } from '@daily-routine/client/forms/use-mutation-action';
import type { CalmStrategy } from '@daily-routine/domain/calm-plan/schemas';
import { useState, type ReactElement } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { StrategyDialog } from './StrategyDialog';

interface StrategyRowProps {
  strategy: CalmStrategy;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
}

export function StrategyRow({ strategy, isFirst, isLast, onMove }: StrategyRowProps): ReactElement {
  const [openDialog, setOpenDialog] = useState<'edit' | 'delete' | null>(null);
  const { submitMutation, isPending, errorMessage } = useMutationAction();
  const closeDialog = (): void => setOpenDialog(null);
  const menu = (
    <ActionMenu
      label={`Options for ${strategy.title}`}
      actions={[
        { label: 'Edit', icon: 'pencil-simple', onClick: () => setOpenDialog('edit') },
        { label: 'Move up', icon: 'arrow-up', isDisabled: isFirst, onClick: () => onMove(-1) },
        { label: 'Move down', icon: 'arrow-down', isDisabled: isLast, onClick: () => onMove(1) },
        {
          label: 'Delete',
          icon: 'trash',
          isDestructive: true,
          onClick: () => setOpenDialog('delete'),
        },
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
        <ConfirmDialog
          isDestructive
          title={calmPlanMessages.getDeleteTitle(strategy.title)}
          confirmLabel="Delete idea"
          isSaving={isPending}
          errorMessage={errorMessage}
          onConfirm={() => submitMutation('deleteCalmStrategy', { strategyId: strategy.id })}
          onClose={closeDialog}
        >
          {calmPlanMessages.deleteHint}
        </ConfirmDialog>
      )}
    </>
  );
}
