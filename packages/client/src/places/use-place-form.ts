import type { Address, Coordinates } from '@daily-routine/domain/maps/schemas';
import { MAX_PLACE_NAME_LENGTH, type Place } from '@daily-routine/domain/places/schemas';
import { useState } from 'react';
import { getChangedFields } from '../forms/changed-fields';
import { useMutationForm, type MutationForm } from '../forms/use-mutation-form';
import { useStableId } from '../forms/use-stable-id';
import { useHouseholdState, useSubmitMutation } from '../household/hooks';
import { formatDistance } from '../maps/format-distance';
import type { MapMarker } from '../maps/map-view-props';
import { useAddressAt } from '../maps/use-address-at';
import type { HouseholdMapOptions } from '../maps/use-household-map';
import { getGeofenceBounds, getInitialBounds } from './editor-bounds';
import { getHomeHint, placeMessages } from './messages';
import {
  getPlaceFormValues,
  placeFormSchema,
  type PlaceFormOutput,
  type PlaceFormValues,
} from './place-form-values';
import { createPlaceMarker } from './place-markers';

export const RADIUS_STEP_M = 50;

export interface PlaceForm extends MutationForm<PlaceFormValues, PlaceFormOutput> {
  title: string;
  mapOptions: HouseholdMapOptions;
  /** Describes the chosen centre; null until there is one. */
  centerText: string | null;
  radiusText: string;
  homeHint: string;
  /** True if no other place is home, so that this one has to be. */
  isHomeLocked: boolean;
  /** Moves the centre and the camera, and names an unnamed place after a landmark. */
  selectAddress(address: Address): void;
  /** Moves the centre and the camera. */
  selectPosition(coordinates: Coordinates): void;
  /** Call it when the radius slider is released, so that the circle grows in a still map. */
  fitCamera(radiusM: number): void;
}

/** Edits `editedPlace` as it was when the form opened, or creates a place if it is undefined. */
export function usePlaceForm(editedPlace: Place | undefined, onSaved: () => void): PlaceForm {
  const state = useHouseholdState();
  const submitMutation = useSubmitMutation();
  const newPlaceId = useStableId();
  const [place] = useState(editedPlace);
  const [defaultValues] = useState(() => getPlaceFormValues(place, state.places.length === 0));
  const [bounds, setBounds] = useState(() => getInitialBounds(state, place));
  const placeId = place?.id ?? newPlaceId;

  const mutationForm = useMutationForm({
    schema: placeFormSchema,
    defaultValues,
    saveValues,
    onSaved,
  });
  const { form } = mutationForm;
  const [center, radiusM, isHome] = form.watch(['center', 'radiusM', 'isHome']);
  const foundAddress = useAddressAt(center?.address === null ? center : null);
  const address = center?.address ?? foundAddress;
  const otherHome = state.places.find((candidate) => candidate.isHome && candidate.id !== placeId);

  function saveValues(values: PlaceFormOutput): ReturnType<typeof submitMutation> {
    if (place === undefined) {
      const { center: newCenter, ...fields } = values;
      return submitMutation('createPlace', {
        placeId,
        fields: { ...fields, ...newCenter, address },
      });
    }
    const { center: movedCenter, ...fields } = getChangedFields<PlaceFormValues>(
      defaultValues,
      values,
    );
    return submitMutation('updatePlace', {
      placeId,
      fields: movedCenter ? { ...fields, ...movedCenter, address } : fields,
    });
  }

  function setCenter({ lat, lng }: Coordinates, addressText: string | null = null): void {
    form.setValue(
      'center',
      { lat, lng, address: addressText },
      { shouldDirty: true, shouldValidate: true },
    );
  }

  function selectPosition(coordinates: Coordinates, addressText?: string): void {
    setCenter(coordinates, addressText);
    setBounds(getGeofenceBounds(coordinates, radiusM));
  }

  // Home is shown without its circle, as a point of reference.
  const markers: MapMarker[] =
    otherHome && !isHome ? [{ ...createPlaceMarker(otherHome), radiusM: undefined }] : [];
  if (center !== null) {
    markers.push({ id: placeId, kind: isHome ? 'home' : 'pin', coordinates: center, radiusM });
  }
  const creationTitle = defaultValues.isHome ? placeMessages.addHome : placeMessages.addPlace;

  return {
    ...mutationForm,
    title: place ? 'Edit place' : creationTitle,
    mapOptions: {
      accessibilityLabel: placeMessages.form.mapLabel,
      isInteractive: true,
      bounds,
      markers,
      onPress: setCenter,
    },
    centerText: center && (address ?? placeMessages.form.unknownAddress),
    radiusText: formatDistance(radiusM, state.household.countryCode),
    homeHint: getHomeHint(otherHome, isHome),
    isHomeLocked: otherHome === undefined && isHome,
    selectPosition,
    selectAddress({ name, text, coordinates }) {
      selectPosition(coordinates, text);
      if (name !== null && form.getValues('name') === '') {
        form.setValue('name', name.slice(0, MAX_PLACE_NAME_LENGTH), {
          shouldDirty: true,
          shouldValidate: true,
        });
      }
    },
    fitCamera(nextRadiusM) {
      if (center !== null) {
        setBounds(getGeofenceBounds(center, nextRadiusM));
      }
    },
  };
}
