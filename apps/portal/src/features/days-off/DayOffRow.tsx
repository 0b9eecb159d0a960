import { dayOffMessages } from '@daily-routine/client/days-off/messages';
import { useDayOffActions, type DayOffItem } from '@daily-routine/client/days-off/use-days-off';
import type { DayOff } from '@daily-routine/domain/days-off/schemas';
import { Badge } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { createDeleteAction, createEditAction } from '../../components/menu-actions';
import { PictureTile } from '../../components/PictureTile';
import { createSuccessHandler } from '../../components/toasts';
import { DayOffDialog } from './DayOffDialog';

interface DeleteDayOffDialogProps {
  dayOff: DayOff;
  onClose: () => void;
}

function DeleteDayOffDialog({ dayOff, onClose }: DeleteDayOffDialogProps): ReactElement {
  const actions = useDayOffActions(dayOff, { onSuccess: createSuccessHandler(onClose) });

  return (
    <ConfirmDialog
      title={`Delete “${dayOff.label}”?`}
      confirmLabel="Delete days off"
      isDestructive
      isSaving={actions.isPending}
      errorMessage={actions.errorMessage}
      onConfirm={actions.deleteDayOff}
      onClose={onClose}
    >
      {dayOffMessages.deleteDescription}
    </ConfirmDialog>
  );
}

export function DayOffRow({ dayOff, description, isActive }: DayOffItem): ReactElement {
  const [openDialog, setOpenDialog] = useState<'edit' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <>
      <ListRow
        leading={<PictureTile picture="spiral-calendar" />}
        title={dayOff.label}
        subtitle={description}
        onClick={() => setOpenDialog('edit')}
        trailing={
          <>
            {isActive && <Badge color="star">Now</Badge>}
            <ActionMenu
              label={`Options for ${dayOff.label}`}
              actions={[
                createEditAction(() => setOpenDialog('edit')),
                createDeleteAction(() => setOpenDialog('delete')),
              ]}
            />
          </>
        }
      />
      {openDialog === 'edit' && <DayOffDialog dayOff={dayOff} onClose={closeDialog} />}
      {openDialog === 'delete' && <DeleteDayOffDialog dayOff={dayOff} onClose={closeDialog} />}
    </>
  );
}
