import { placeMessages } from '@daily-routine/client/places/messages';
import { usePlaceForm } from '@daily-routine/client/places/use-place-form';
import type { Place } from '@daily-routine/domain/places/schemas';
import { Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { FormDialog } from '../../components/FormDialog';
import { Icon } from '../../components/Icon';
import { showSuccessToast } from '../../components/toasts';
import { HouseholdMap } from '../maps/HouseholdMap';
import { AddressSearchField } from './AddressSearchField';
import { PlaceFields } from './PlaceFields';
import classes from './Places.module.css';

interface PlaceDialogProps {
  /** Undefined for a new place. */
  place: Place | undefined;
  onClose: () => void;
}

export function PlaceDialog({ place, onClose }: PlaceDialogProps): ReactElement {
  const placeForm = usePlaceForm(place, () => {
    showSuccessToast(placeMessages.saved);
    onClose();
  });
  const { centerText } = placeForm;

  return (
    <FormDialog
      title={placeForm.title}
      size="xl"
      submitLabel="Save place"
      isDirty={placeForm.isDirty}
      isSaving={placeForm.isSaving}
      errorMessage={placeForm.errorMessage}
      onSubmit={placeForm.submitForm}
      onClose={onClose}
    >
      <div className={classes.editor}>
        <Stack gap="md">
          <Controller
            control={placeForm.form.control}
            name="center"
            render={({ field, fieldState }) => (
              <AddressSearchField
                ref={field.ref}
                error={fieldState.error?.message}
                onSelect={placeForm.selectAddress}
              />
            )}
          />
          <HouseholdMap {...placeForm.mapOptions} height={{ base: 220, sm: 360 }} />
          <Group role="status" gap="sm" wrap="nowrap" c={centerText ? 'primary' : 'dimmed'}>
            <Icon name="map-pin" weight={centerText ? 'fill' : 'regular'} />
            <Text size="sm">{centerText ?? 'Or click the map to drop a pin.'}</Text>
          </Group>
        </Stack>
        <PlaceFields placeForm={placeForm} />
      </div>
    </FormDialog>
  );
}
