import * as v from 'valibot';
import { roleSchema } from '../accounts/schemas';
import { dateSchema, phoneNumberSchema, uuidSchema } from '../common/schemas';
import { cardSchema, pinSchema } from '../credentials/schemas';
import { helpCardSchema } from '../help-card/schemas';

export const householdSchema = v.object({
  id: uuidSchema,
  name: v.string(),
  timeZone: v.string(),
  countryCode: v.string(),
  childPhone: v.nullable(phoneNumberSchema),
  /** The sum of the whole ledger, of which a snapshot holds only the recent entries. */
  starBalance: v.number(),
  /** The last date whose missed instances are stored. Null until the first day close. */
  closedThroughDate: v.nullable(dateSchema),
  pin: v.nullable(pinSchema),
  card: v.nullable(cardSchema),
  savingsGoalRewardId: v.nullable(uuidSchema),
  helpCard: v.nullable(helpCardSchema),
  /** True once the first-run checklist has been completed or hidden. */
  isSetupFinished: v.boolean(),
});
export type Household = v.InferOutput<typeof householdSchema>;

export const memberSchema = v.object({ id: uuidSchema, role: roleSchema, displayName: v.string() });
export type Member = v.InferOutput<typeof memberSchema>;
