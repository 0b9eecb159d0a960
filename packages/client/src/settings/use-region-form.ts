import { countryCodeSchema, timeZoneSchema } from '@daily-routine/domain/common/schemas';
import { useState } from 'react';
import * as v from 'valibot';
import { getChangedFields } from '../forms/changed-fields';
import { useMutationForm, type MutationForm } from '../forms/use-mutation-form';
import { useHouseholdState, useSubmitMutation } from '../household/hooks';

const regionSchema = v.object({ countryCode: countryCodeSchema, timeZone: timeZoneSchema });
type RegionFields = v.InferOutput<typeof regionSchema>;

/** Edits the household's country and time zone. */
export function useRegionForm(onSaved: (message: string) => void): MutationForm<RegionFields> {
  const { household } = useHouseholdState();
  const submitMutation = useSubmitMutation();
  const [initialFields] = useState({
    countryCode: household.countryCode,
    timeZone: household.timeZone,
  });

  return useMutationForm<RegionFields, RegionFields>({
    schema: regionSchema,
    defaultValues: initialFields,
    async saveValues(fields) {
      const { timeZone, ...settings } = getChangedFields(initialFields, fields);
      const outcome = await submitMutation('updateHouseholdSettings', settings);
      if (outcome.status === 'rejected' || timeZone === undefined) {
        return outcome;
      }
      return submitMutation('setTimeZone', { timeZone });
    },
    onSaved: () => onSaved('Settings saved'),
  });
}
