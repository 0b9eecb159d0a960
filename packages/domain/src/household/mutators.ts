import * as v from 'valibot';
import { getLocalDate } from '../common/dates';
import { countryCodeSchema, phoneNumberSchema, timeZoneSchema } from '../common/schemas';
import { acceptMutation, defineMutator } from '../sync/mutator';
import { reopenDays } from '../tasks/day-close';
import { updateHousehold } from './changes';

const setTimeZone = defineMutator({
  label: 'Changing the time zone',
  requiredRole: 'member',
  input: v.object({ timeZone: timeZoneSchema }),
  apply: (state, { timeZone }, { now }) =>
    acceptMutation(
      updateHousehold({ timeZone }),
      ...reopenDays(state, getLocalDate(now, timeZone)),
    ),
});

const updateHouseholdSettings = defineMutator({
  label: 'Changing the settings',
  requiredRole: 'parent',
  input: v.object({
    countryCode: v.exactOptional(countryCodeSchema),
    childPhone: v.exactOptional(v.nullable(phoneNumberSchema)),
    isSetupFinished: v.exactOptional(v.boolean()),
  }),
  apply: (_state, fields) => acceptMutation(updateHousehold(fields)),
});

export const householdMutators = { setTimeZone, updateHouseholdSettings };
