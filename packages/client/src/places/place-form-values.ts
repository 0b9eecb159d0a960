import { placeFieldsSchema, type Place } from '@daily-routine/domain/places/schemas';
import * as v from 'valibot';
import { placeMessages } from './messages';

const DEFAULT_RADIUS_M = 200;

const centerSchema = v.pick(placeFieldsSchema, ['lat', 'lng', 'address']);

/** The centre is one field, so that it has one error and an edit never sends half of it. */
export const placeFormSchema = v.object({
  center: v.pipe(
    v.nullable(centerSchema),
    v.object(centerSchema.entries, placeMessages.form.centerRequired),
  ),
  ...v.omit(placeFieldsSchema, ['lat', 'lng', 'address']).entries,
});

export type PlaceFormOutput = v.InferOutput<typeof placeFormSchema>;
export type PlaceFormValues = v.InferInput<typeof placeFormSchema>;

export function getPlaceFormValues(
  place: Place | undefined,
  isFirstPlace: boolean,
): PlaceFormValues {
  if (place !== undefined) {
    const { name, icon, lat, lng, address, radiusM, isHome, alertOn } = place;
    return { name, icon, center: { lat, lng, address }, radiusM, isHome, alertOn };
  }
  const geofence = { center: null, radiusM: DEFAULT_RADIUS_M, alertOn: 'both' } as const;
  return isFirstPlace
    ? { ...geofence, name: 'Home', icon: 'house-with-garden', isHome: true }
    : { ...geofence, name: '', icon: 'world-map', isHome: false };
}
