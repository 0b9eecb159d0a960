import { addDays } from '@daily-routine/domain/common/dates';
import { findRow } from '@daily-routine/domain/household/selectors';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import { buildPlaceFields } from '@daily-routine/domain/places/testing/build-place';
import type { MutationInput, MutationName } from '@daily-routine/domain/sync/mutators';
import { buildPinInput, buildTaskFields } from '@daily-routine/domain/testing/household-fixture';
import { credentialKeys } from './initial-household';
import { formatUuid } from './uuids';

/** Few ids, so that the devices often change the same row. Row 2 does not exist at first. */
const rowNumbers = [0, 1, 0, 1, 0, 2] as const;

/** From UTC-11 to UTC+14, so that a zone change can move the date by up to two days. */
const timeZones = [
  'Pacific/Pago_Pago',
  'America/New_York',
  'Europe/London',
  'Pacific/Kiritimati',
] as const;

/** The generated values from which an input is built. */
export interface Choices {
  index: number;
  /** From 1 to 10. */
  amount: number;
  dayOffset: number;
  isEnabled: boolean;
  text: string;
}

/** `state` and `today` are what the acting device displays. */
interface InputContext extends Choices {
  state: HouseholdState;
  today: string;
  newId: string;
}

function pickItem<Item>(items: readonly [Item, ...Item[]], index: number): Item;
function pickItem<Item>(items: readonly Item[], index: number): Item | undefined;
function pickItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

function pickRowId(index: number): string {
  return formatUuid(pickItem(rowNumbers, index));
}

function pickInstance({ index, today, dayOffset }: InputContext): { taskId: string; date: string } {
  return { taskId: pickRowId(index), date: addDays(today, dayOffset) };
}

function pickAwaitingInstance(context: InputContext): { taskId: string; date: string } {
  const awaitingInstances = context.state.taskInstances.filter(({ state }) => state === 'awaiting');
  const { taskId, date } = pickItem(awaitingInstances, context.index) ?? pickInstance(context);
  return { taskId, date };
}

function pickLogEntry({ state, index, newId, today }: InputContext): {
  entryId: string;
  date: string;
} {
  const entry = pickItem(state.logEntries, index);
  return { entryId: entry?.id ?? newId, date: entry?.date ?? today };
}

function pickRedemption({ state, index, newId, today }: InputContext): {
  redemptionId: string;
  date: string;
} {
  const pendingRedemptions = state.redemptions.filter(
    (redemption) => redemption.state === 'pending',
  );
  const redemption = pickItem(pendingRedemptions, index);
  return { redemptionId: redemption?.id ?? newId, date: redemption?.date ?? today };
}

export const inputBuilders: {
  [Name in MutationName]: (context: InputContext) => MutationInput<Name>;
} = {
  setTimeZone: ({ index }) => ({ timeZone: pickItem(timeZones, index) }),
  updateHouseholdSettings: ({ isEnabled, amount }) => ({
    countryCode: isEnabled ? 'GB' : 'IE',
    childPhone: `+4474001234${10 + amount}`,
  }),

  setPin: ({ index, newId }) => ({
    ...buildPinInput(pickItem(credentialKeys.pin, index)),
    salt: newId,
  }),
  registerCard: ({ index }) => ({ key: pickItem(credentialKeys.nfc, index) }),
  removeCard: () => ({}),

  createTask: ({ index, text, amount, today, isEnabled, newId }) => ({
    taskId: pickRowId(index),
    fields: buildTaskFields({
      title: text,
      stars: amount,
      startDate: today,
      repeat: pickItem(['none', 'daily', 'weekly'] as const, amount),
      weekdays: [1, 4],
      steps: isEnabled ? [{ id: newId, title: text, icon: 'star', timerSeconds: 30 }] : [],
    }),
  }),
  updateTask: ({ index, amount, text, isEnabled }) => ({
    taskId: pickRowId(index),
    fields: isEnabled
      ? { title: text, stars: amount }
      : { paused: amount > 5, dueTime: `${10 + amount}:00` },
  }),
  deleteTask: ({ index }) => ({ taskId: pickRowId(index) }),

  completeTask: pickInstance,
  undoCompletion: pickAwaitingInstance,
  returnTask: (context) => ({ ...pickAwaitingInstance(context), reason: context.text }),
  validateTask: (context) => ({ ...pickAwaitingInstance(context), stars: context.amount }),

  saveDayOff: ({ index, text, today, dayOffset, amount, isEnabled }) => ({
    dayOffId: pickRowId(index),
    fields: {
      label: text,
      startDate: addDays(today, dayOffset),
      endDate: addDays(today, dayOffset + (amount % 3)),
      taskIds: isEnabled ? null : [pickRowId(amount)],
    },
  }),
  deleteDayOff: ({ index }) => ({ dayOffId: pickRowId(index) }),

  createReward: ({ index, text, amount }) => ({
    rewardId: pickRowId(index),
    fields: { title: text, icon: 'star', cost: amount },
  }),
  updateReward: ({ index, amount }) => ({ rewardId: pickRowId(index), fields: { cost: amount } }),
  deleteReward: ({ index }) => ({ rewardId: pickRowId(index) }),
  setSavingsGoal: ({ index, isEnabled }) => ({ rewardId: isEnabled ? pickRowId(index) : null }),
  redeemReward: ({ index, state, newId }) => ({
    redemptionId: newId,
    rewardId: pickRowId(index),
    expectedCost: findRow(state, 'rewards', pickRowId(index))?.cost ?? 1,
  }),
  approveRedemption: pickRedemption,
  declineRedemption: (context) => ({ ...pickRedemption(context), reason: context.text }),
  cancelRedemption: pickRedemption,

  createLogEntry: ({ newId, text, amount }) => ({
    entryId: newId,
    fields: { emotion: 'worried', intensity: Math.ceil(amount / 2), tags: [text], note: text },
  }),
  updateLogEntry: (context) => ({ ...pickLogEntry(context), fields: { note: context.text } }),
  deleteLogEntry: pickLogEntry,
  createCustomTag: ({ index, text }) => ({
    tagId: pickRowId(index),
    fields: { label: text, category: 'situation' },
  }),
  deleteCustomTag: ({ index }) => ({ tagId: pickRowId(index) }),

  createCalmStrategy: ({ index, text }) => ({
    strategyId: pickRowId(index),
    fields: { title: text, icon: 'star' },
  }),
  updateCalmStrategy: ({ index, text }) => ({
    strategyId: pickRowId(index),
    fields: { title: text },
  }),
  deleteCalmStrategy: ({ index }) => ({ strategyId: pickRowId(index) }),
  reorderCalmStrategies: ({ index }) => ({ strategyIds: [pickRowId(index), pickRowId(index + 1)] }),

  createContact: ({ index, text }) => ({
    contactId: pickRowId(index),
    fields: { name: text, phone: '+447400123456', icon: null },
  }),
  updateContact: ({ index, text }) => ({ contactId: pickRowId(index), fields: { name: text } }),
  moveContact: ({ index, amount }) => ({ contactId: pickRowId(index), priority: 1 + (amount % 3) }),
  deleteContact: ({ index }) => ({ contactId: pickRowId(index) }),

  createPlace: ({ index, text, isEnabled }) => ({
    placeId: pickRowId(index),
    fields: buildPlaceFields({ name: text, isHome: isEnabled }),
  }),
  updatePlace: ({ index, amount, isEnabled }) => ({
    placeId: pickRowId(index),
    fields: { radiusM: amount * 100, isHome: isEnabled },
  }),
  deletePlace: ({ index }) => ({ placeId: pickRowId(index) }),

  updateHelpCard: ({ text }) => ({ fields: { headline: text } }),
};
