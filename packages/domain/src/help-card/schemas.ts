import * as v from 'valibot';
import { createTextSchema, pictureSchema, timestampSchema } from '../common/schemas';

/** A stranger in a hurry reads only a few lines. */
export const MAX_HELP_CARD_LINE_COUNT = 6;

const helpCardLineSchema = v.object({
  text: createTextSchema('a sentence', 100),
  icon: pictureSchema,
});
export type HelpCardLine = v.InferOutput<typeof helpCardLineSchema>;

export const helpCardFieldsSchema = v.object({
  /** May contain line breaks. */
  headline: createTextSchema('a headline', 120),
  lines: v.pipe(
    v.array(helpCardLineSchema),
    v.maxLength(
      MAX_HELP_CARD_LINE_COUNT,
      `The card can have up to ${MAX_HELP_CARD_LINE_COUNT} lines.`,
    ),
  ),
});
export type HelpCardFields = v.InferOutput<typeof helpCardFieldsSchema>;

export const helpCardSchema = v.object({
  ...helpCardFieldsSchema.entries,
  updatedAt: timestampSchema,
});
