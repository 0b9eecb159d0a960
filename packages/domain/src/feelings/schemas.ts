import * as v from 'valibot';
import {
  createIntegerSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  timeSchema,
  timestampSchema,
  uuidSchema,
} from '../common/schemas';

export const MAX_INTENSITY = 5;
export const MAX_NOTE_LENGTH = 500;
const MAX_TAGS_PER_ENTRY = 20;
export const MAX_ENTRIES_PER_DAY = 100;
export const MAX_CUSTOM_TAG_COUNT = 30;
const MAX_TAG_LENGTH = 30;

export const intensities = [1, 2, 3, 4, 5];

/** The eight emotions of the grid, in display order. */
export const namedEmotions = [
  'happy',
  'calm',
  'excited',
  'tired',
  'worried',
  'sad',
  'angry',
  'confused',
] as const;

export const emotions = [...namedEmotions, 'unsure'] as const;
export type Emotion = (typeof emotions)[number];

export const emotionSchema = v.picklist(emotions, 'Choose a feeling.');
export const intensitySchema = createIntegerSchema(1, MAX_INTENSITY);
export const tagLabelSchema = createTextSchema('a tag', MAX_TAG_LENGTH);

/** The fields that the child edits. */
export const logEntryFieldsSchema = v.object({
  emotion: emotionSchema,
  intensity: intensitySchema,
  /** Labels, not ids, so that an entry keeps a custom tag after a parent deletes that tag. */
  tags: v.pipe(
    v.array(tagLabelSchema),
    v.maxLength(MAX_TAGS_PER_ENTRY, `Choose up to ${MAX_TAGS_PER_ENTRY} tags.`),
    v.transform((tags) => [...new Set(tags)]),
  ),
  note: createOptionalTextSchema('a note', MAX_NOTE_LENGTH),
});
export type LogEntryFields = v.InferOutput<typeof logEntryFieldsSchema>;

export const logEntrySchema = v.object({
  id: uuidSchema,
  ...logEntryFieldsSchema.entries,
  /** `date` and `time` are local to where the entry was written. A zone change moves neither. */
  date: dateSchema,
  time: timeSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type LogEntry = v.InferOutput<typeof logEntrySchema>;

export const tagCategories = ['situation', 'body', 'behaviour'] as const;
export type TagCategory = (typeof tagCategories)[number];

export const customTagFieldsSchema = v.object({
  label: tagLabelSchema,
  category: v.picklist(tagCategories, 'Choose a group.'),
});
export type CustomTagFields = v.InferOutput<typeof customTagFieldsSchema>;

export const customTagSchema = v.object({ id: uuidSchema, ...customTagFieldsSchema.entries });
export type CustomTag = v.InferOutput<typeof customTagSchema>;
