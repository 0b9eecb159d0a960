import * as v from 'valibot';
import {
  createIntegerSchema,
  createTextSchema,
  pictureSchema,
  timestampSchema,
  uuidSchema,
} from '../common/schemas';
import { coordinatesSchema } from '../maps/schemas';

/** iOS monitors at most 20 regions for an app. */
export const MAX_PLACE_COUNT = 20;
export const MAX_PLACE_NAME_LENGTH = 40;
export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 1000;

export const placeFieldsSchema = v.object({
  name: createTextSchema('a name', MAX_PLACE_NAME_LENGTH),
  icon: pictureSchema,
  ...coordinatesSchema.entries,
  /** For display only. Null if the maps provider knew none when the centre was chosen. */
  address: v.nullable(createTextSchema('an address', 300)),
  radiusM: createIntegerSchema(MIN_RADIUS_M, MAX_RADIUS_M),
  isHome: v.boolean(),
  alertOn: v.picklist(['enter', 'exit', 'both']),
});
export type PlaceFields = v.InferOutput<typeof placeFieldsSchema>;

export const placeSchema = v.object({
  id: uuidSchema,
  ...placeFieldsSchema.entries,
  updatedAt: timestampSchema,
});
export type Place = v.InferOutput<typeof placeSchema>;
