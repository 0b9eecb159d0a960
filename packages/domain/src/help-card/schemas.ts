import * as v from 'valibot';
import { createTextSchema, pictureSchema, timestampSchema } from '../common/schemas';

export const helpCardSchema = v.object({
  headline: createTextSchema('a headline', 120),
  lines: v.array(v.object({ text: createTextSchema('a sentence', 100), icon: pictureSchema })),
  updatedAt: timestampSchema,
});
