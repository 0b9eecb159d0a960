import * as v from 'valibot';
import { pictureSchema, timestampSchema, uuidSchema } from '../common/schemas';
import { titleSchema } from '../tasks/schemas';

export const calmStrategySchema = v.object({
  id: uuidSchema,
  title: titleSchema,
  icon: pictureSchema,
  sortIndex: v.number(),
  updatedAt: timestampSchema,
});
