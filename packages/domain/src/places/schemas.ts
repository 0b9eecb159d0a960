import * as v from 'valibot';
import {
  createIntegerSchema,
  createTextSchema,
  pictureSchema,
  timestampSchema,
  uuidSchema,
} from '../common/schemas';
import { coordinatesSchema } from '../maps/schemas';

export const placeSchema = v.object({
  id: uuidSchema,
  name: createTextSchema('a name', 40),
  icon: pictureSchema,
  ...coordinatesSchema.entries,
  radiusM: createIntegerSchema(100, 1000),
  isHome: v.boolean(),
  alertOn: v.picklist(['enter', 'exit', 'both']),
  updatedAt: timestampSchema,
});
export type Place = v.InferOutput<typeof placeSchema>;
