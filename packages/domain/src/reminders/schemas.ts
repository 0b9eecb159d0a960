import * as v from 'valibot';
import { dateSchema, uuidSchema } from '../common/schemas';

export const SNOOZE_MINUTES = 10;

/** The `data` of a reminder. `date` keeps a tap after midnight on the instance that it was for. */
export const reminderDataSchema = v.object({
  type: v.literal('reminder'),
  taskId: uuidSchema,
  date: dateSchema,
});
export type ReminderData = v.InferOutput<typeof reminderDataSchema>;
