import * as v from 'valibot';
import {
  createIntegerSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  timestampSchema,
  uuidSchema,
} from '../common/schemas';

export const emotionSchema = v.picklist([
  'happy',
  'calm',
  'excited',
  'tired',
  'worried',
  'sad',
  'angry',
  'confused',
  'unsure',
]);
export type Emotion = v.InferOutput<typeof emotionSchema>;

const tagLabelSchema = createTextSchema('a tag', 30);

export const logEntrySchema = v.object({
  id: uuidSchema,
  emotion: emotionSchema,
  intensity: createIntegerSchema(1, 5),
  tags: v.array(tagLabelSchema),
  note: createOptionalTextSchema('a note', 500),
  /** The household's local date when the entry was written. A zone change does not move it. */
  date: dateSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type LogEntry = v.InferOutput<typeof logEntrySchema>;

export const customTagSchema = v.object({
  id: uuidSchema,
  label: tagLabelSchema,
  category: v.picklist(['situation', 'body', 'behaviour']),
});
