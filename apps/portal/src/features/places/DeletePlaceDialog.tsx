import { useMutationAction } from '@daily-routine/client/forms/use-mutation-action';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { placeMessages } from '@daily-routine/client/places/messages';
import type { Place } from '@daily-routine/domain/places/schemas';
import { canDeletePlace } from '@daily-routine/domain/places/selectors';
import { Button, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Dialog } from '../../components/Dialog';
import { DialogFooter } from '../../components/DialogFooter';
import { showSuccessToast } from '../../components/toasts';

const { deletion } = placeMessages;

interface DeletePlaceDialogProps {
  place: Place;
  onClose: () => void;
}

export function DeletePlaceDialog({ place, onClose }: DeletePlaceDialogProps): ReactElement {
  const state = useHouseholdState();
  const { submitMutation, isPending, errorMessage } = useMutationAction();

  async function deletePlace(): Promise<void> {
    const outcome = await submitMutation('deletePlace', { placeId: place.id });
    if (outcome.status === 'applied') {
      showSuccessToast(placeMessages.deleted);
      onClose();
    }
  }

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
    <ConfirmDialog
      title={deletion.getTitle(place)}
      confirmLabel={deletion.confirm}
      isDestructive
      isSaving={isPending}
      errorMessage={errorMessage}
      onConfirm={deletePlace}
      onClose={onClose}
    >
      {deletion.getDescription(place)}
    </ConfirmDialog>
  );
}
