import * as v from 'valibot';
import { alertSchema } from '../alerts/schemas';
import { calmStrategySchema } from '../calm-plan/schemas';
import { contactSchema } from '../contacts/schemas';
import { dayOffSchema } from '../days-off/schemas';
import { customTagSchema, logEntrySchema } from '../feelings/schemas';
import { placeSchema } from '../places/schemas';
import { redemptionSchema, rewardSchema } from '../rewards/schemas';
import { ledgerEntrySchema } from '../stars/schemas';
import { taskInstanceSchema, taskSchema } from '../tasks/schemas';
import { householdSchema, memberSchema } from './schemas';

/** A snapshot holds the history of today and of this many days before it. */
export const HISTORY_DAY_COUNT = 14;

export const collectionSchemas = {
  tasks: v.array(taskSchema),
  taskInstances: v.array(taskInstanceSchema),
  daysOff: v.array(dayOffSchema),
  ledgerEntries: v.array(ledgerEntrySchema),
  rewards: v.array(rewardSchema),
  redemptions: v.array(redemptionSchema),
  logEntries: v.array(logEntrySchema),
  customTags: v.array(customTagSchema),
  calmStrategies: v.array(calmStrategySchema),
  contacts: v.array(contactSchema),
  places: v.array(placeSchema),
  alerts: v.array(alertSchema),
};

/** All settings, every open item and recent history. Collections are unordered; selectors sort. */
export const householdStateSchema = v.object({
  household: householdSchema,
  members: v.array(memberSchema),
  ...collectionSchemas,
});

export type HouseholdState = v.InferOutput<typeof householdStateSchema>;
export type CollectionName = keyof typeof collectionSchemas;
export type Row<Name extends CollectionName> = HouseholdState[Name][number];

export const emptyCollections: Pick<HouseholdState, CollectionName> = {
  tasks: [],
  taskInstances: [],
  daysOff: [],
  ledgerEntries: [],
  rewards: [],
  redemptions: [],
  logEntries: [],
  customTags: [],
  calmStrategies: [],
  contacts: [],
  places: [],
  alerts: [],
};
