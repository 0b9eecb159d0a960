import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { placeMessages } from '@daily-routine/client/places/messages';
import type { Place } from '@daily-routine/domain/places/schemas';
import { canDeletePlace } from '@daily-routine/domain/places/selectors';
import { Button, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { DeleteDialog } from '../../components/DeleteDialog';
import { Dialog } from '../../components/Dialog';
import { DialogFooter } from '../../components/DialogFooter';

const { deletion } = placeMessages;

interface DeletePlaceDialogProps {
  place: Place;
  onClose: () => void;
}

export function DeletePlaceDialog({ place, onClose }: DeletePlaceDialogProps): ReactElement {
  const state = useHouseholdState();

  if (!canDeletePlace(state, place)) {
    return (
      <Dialog title={deletion.homeTitle} size="sm" onClose={onClose}>
        <Text c="dimmed">{deletion.homeDescription}</Text>
        <DialogFooter>
          <Button data-autofocus onClick={onClose}>
            OK
          </Button>
        </DialogFooter>
      </Dialog>
    );
  }
  return (
    <DeleteDialog
      mutationName="deletePlace"
      input={{ placeId: place.id }}
      title={deletion.getTitle(place)}
      confirmLabel={deletion.confirm}
      successMessage={placeMessages.deleted}
      onClose={onClose}
    >
      {deletion.getDescription(place)}
    </DeleteDialog>
  );
}
