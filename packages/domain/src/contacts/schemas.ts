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

export const contactFieldsSchema = v.object({
  name: createTextSchema('a name', 40),
  phone: phoneNumberSchema,
  icon: v.nullable(pictureSchema),
});
export type ContactFields = v.InferOutput<typeof contactFieldsSchema>;

export const contactSchema = v.object({
  id: uuidSchema,
  ...contactFieldsSchema.entries,
  /** A household's priorities run from 1 with no gaps. */
  priority: createIntegerSchema(1, MAX_CONTACT_COUNT),
  updatedAt: timestampSchema,
});
export type Contact = v.InferOutput<typeof contactSchema>;
