import { useMutationAction } from '@daily-routine/client/forms/use-mutation-action';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { placeMessages } from '@daily-routine/client/places/messages';
import type { Place } from '@daily-routine/domain/places/schemas';
import { canDeletePlace } from '@daily-routine/domain/places/selectors';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { usePlatform } from '../../platform/platform-context';

const { deletion } = placeMessages;

interface DeletePlaceButtonProps {
  place: Place;
  onDeleted: () => void;
}

export function DeletePlaceButton({ place, onDeleted }: DeletePlaceButtonProps): ReactElement {
  const { toast } = usePlatform();
  const canDelete = canDeletePlace(useHouseholdState(), place);
  const { submitMutation, errorMessage } = useMutationAction();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  async function deletePlace(): Promise<void> {
    const outcome = await submitMutation('deletePlace', { placeId: place.id });
    if (outcome.status === 'applied') {
      toast.show(placeMessages.deleted);
      onDeleted();
    }
  }

  return (
    <>
      <IconButton
        icon="trash"
        color="urgent"
        label={`Delete ${place.name}`}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen && canDelete}
        isDestructive
        title={deletion.getTitle(place)}
        message={deletion.getDescription(place)}
        confirmLabel={deletion.confirm}
        onConfirm={deletePlace}
        onCancel={closeSheet}
      >
        {errorMessage !== null && <Banner tone="urgent" title={errorMessage} />}
      </ConfirmSheet>
      <Sheet
        isOpen={isOpen && !canDelete}
        title={deletion.homeTitle}
        footer={<Button label="OK" onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <Banner tone="info" icon="house" title={deletion.homeDescription} />
      </Sheet>
    </>
  );
}
