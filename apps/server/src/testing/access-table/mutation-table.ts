import type { MutationInput, MutationName } from '@daily-routine/domain/sync/mutators';
import { buildPinInput, buildTaskFields } from '@daily-routine/domain/testing/household-fixture';

export const PIN_KEY = 'a'.repeat(64);
export const CARD_KEY = 'b'.repeat(64);
/** The id of the household's one task, reward, swap, contact, place, alert, photo and so on. */
export const ROW_ID = '00000000-0000-4000-8000-00000000000a';

/** A number is the request's HTTP status. A string is the mutation's own outcome. */
type ExpectedResults = Record<string, number | 'applied' | 'forbidden'>;

const nonMembers = { anonymous: 401, disabledParent: 401, otherParent: 403, admin: 403 };

const childOnly: ExpectedResults = {
  ...nonMembers,
  child: 'applied',
  childWithCard: 'forbidden',
  childWithPin: 'forbidden',
  parent: 'forbidden',
};
const childPinOrParent: ExpectedResults = {
  ...nonMembers,
  child: 'applied',
  childWithCard: 'forbidden',
  childWithPin: 'applied',
  parent: 'applied',
};
const cardPinOrParent: ExpectedResults = {
  ...nonMembers,
  child: 'forbidden',
  childWithCard: 'applied',
  childWithPin: 'applied',
  parent: 'applied',
};
const pinOrParent: ExpectedResults = {
  ...nonMembers,
  child: 'forbidden',
  childWithCard: 'forbidden',
  childWithPin: 'applied',
  parent: 'applied',
};

const date = '2027-01-11';
const title = 'Swimming';
const icon = 'star';
const instanceKey = { taskId: ROW_ID, date };
const redemptionKey = { redemptionId: ROW_ID, date };
const placeArea = { lat: 51.5, lng: -0.12, radiusM: 200, address: null };

export const mutationTable: {
  [Name in MutationName]: { expected: ExpectedResults; input: MutationInput<Name> };
} = {
  setTimeZone: { expected: childPinOrParent, input: { timeZone: 'Europe/Dublin' } },
  updateHouseholdSettings: { expected: pinOrParent, input: { countryCode: 'IE' } },

  setPin: { expected: pinOrParent, input: buildPinInput(PIN_KEY) },
  registerCard: { expected: pinOrParent, input: { key: CARD_KEY } },
  removeCard: { expected: pinOrParent, input: {} },

  createTask: { expected: pinOrParent, input: { taskId: ROW_ID, fields: buildTaskFields() } },
  updateTask: { expected: pinOrParent, input: { taskId: ROW_ID, fields: { stars: 10 } } },
  deleteTask: { expected: pinOrParent, input: { taskId: ROW_ID } },
  completeTask: { expected: childOnly, input: instanceKey },
  undoCompletion: { expected: childOnly, input: instanceKey },
  returnTask: { expected: pinOrParent, input: { ...instanceKey, reason: '' } },
  validateTask: {
    expected: cardPinOrParent,
    input: { taskId: ROW_ID, date: '2027-01-10', stars: 10 },
  },

  saveDayOff: {
    expected: pinOrParent,
    input: {
      dayOffId: ROW_ID,
      fields: { label: title, startDate: date, endDate: date, taskIds: null },
    },
  },
  deleteDayOff: { expected: pinOrParent, input: { dayOffId: ROW_ID } },

  createReward: {
    expected: pinOrParent,
    input: { rewardId: ROW_ID, fields: { title, icon, cost: 2 } },
  },
  updateReward: { expected: pinOrParent, input: { rewardId: ROW_ID, fields: { cost: 1 } } },
  deleteReward: { expected: pinOrParent, input: { rewardId: ROW_ID } },
  setSavingsGoal: { expected: childOnly, input: { rewardId: ROW_ID } },
  redeemReward: {
    expected: childOnly,
    input: { redemptionId: ROW_ID, rewardId: ROW_ID, expectedCost: 2 },
  },
  cancelRedemption: { expected: childOnly, input: redemptionKey },
  approveRedemption: { expected: pinOrParent, input: redemptionKey },
  declineRedemption: { expected: pinOrParent, input: { ...redemptionKey, reason: '' } },

  createLogEntry: {
    expected: childOnly,
    input: { entryId: ROW_ID, fields: { emotion: 'calm', intensity: 3, tags: [], note: '' } },
  },
  updateLogEntry: {
    expected: childOnly,
    input: { entryId: ROW_ID, date, fields: { intensity: 4 } },
  },
  deleteLogEntry: { expected: childOnly, input: { entryId: ROW_ID, date } },
  createCustomTag: {
    expected: pinOrParent,
    input: { tagId: ROW_ID, fields: { label: title, category: 'situation' } },
  },
  deleteCustomTag: { expected: pinOrParent, input: { tagId: ROW_ID } },

  createCalmStrategy: {
    expected: pinOrParent,
    input: { strategyId: ROW_ID, fields: { title, icon } },
  },
  updateCalmStrategy: { expected: pinOrParent, input: { strategyId: ROW_ID, fields: { title } } },
  deleteCalmStrategy: { expected: pinOrParent, input: { strategyId: ROW_ID } },
  reorderCalmStrategies: { expected: pinOrParent, input: { strategyIds: [ROW_ID] } },

  createContact: {
    expected: pinOrParent,
    input: { contactId: ROW_ID, fields: { name: 'Gran', phone: '+447400123456', icon } },
  },
  updateContact: { expected: pinOrParent, input: { contactId: ROW_ID, fields: { phone: '999' } } },
  moveContact: { expected: pinOrParent, input: { contactId: ROW_ID, priority: 1 } },
  deleteContact: { expected: pinOrParent, input: { contactId: ROW_ID } },

  createPlace: {
    expected: pinOrParent,
    input: {
      placeId: ROW_ID,
      fields: { name: 'Home', icon, ...placeArea, isHome: true, alertOn: 'both' },
    },
  },
  updatePlace: { expected: pinOrParent, input: { placeId: ROW_ID, fields: { radiusM: 1000 } } },
  deletePlace: { expected: pinOrParent, input: { placeId: ROW_ID } },

  updateHelpCard: { expected: pinOrParent, input: { fields: { headline: 'I am autistic.' } } },
};
