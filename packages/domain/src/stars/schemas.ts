import * as v from 'valibot';
import { dateSchema, timestampSchema } from '../common/schemas';

/** One movement of stars. It copies the title and picture of its task or reward. */
export const ledgerEntrySchema = v.object({
  id: v.string(),
  delta: v.number(),
  reason: v.picklist(['task', 'redeem', 'refund']),
  /** The id of the task instance or the redemption. */
  refId: v.string(),
  title: v.string(),
  icon: v.string(),
  /** The household's local date at `createdAt`. */
  date: dateSchema,
  createdAt: timestampSchema,
});
export type LedgerEntry = v.InferOutput<typeof ledgerEntrySchema>;
