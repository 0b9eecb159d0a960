import * as v from 'valibot';
import {
  createIntegerSchema,
  createTextSchema,
  phoneNumberSchema,
  pictureSchema,
  timestampSchema,
  uuidSchema,
} from '../common/schemas';

export const MAX_CONTACT_COUNT = 5;

export const contactSchema = v.object({
  id: uuidSchema,
  name: createTextSchema('a name', 40),
  phone: phoneNumberSchema,
  icon: v.nullable(pictureSchema),
  priority: createIntegerSchema(1, MAX_CONTACT_COUNT),
  updatedAt: timestampSchema,
});
export type Contact = v.InferOutput<typeof contactSchema>;
