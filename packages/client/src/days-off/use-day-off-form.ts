import {
  dayOffFormSchema,
  type DayOff,
  type DayOffFields,
} from '@daily-routine/domain/days-off/schemas';
import { listTasks } from '@daily-routine/domain/tasks/schedule';
import type { Task } from '@daily-routine/domain/tasks/schemas';
import { useMutationForm, type MutationForm } from '../forms/use-mutation-form';
import { useStableId } from '../forms/use-stable-id';
import { useHouseholdState, useSubmitMutation, useToday } from '../household/hooks';

interface DayOffForm extends MutationForm<DayOffFields> {
  heading: string;
  /** The tasks that `taskIds` can name. */
  tasks: Task[];
  /** Also moves `endDate` forward if it would be earlier. */
  changeStartDate(startDate: string): void;
}

/** @param dayOff The range to edit, or null to create one. */
export function useDayOffForm(
  dayOff: DayOff | null,
  onSaved: (message: string) => void,
): DayOffForm {
  const submitMutation = useSubmitMutation();
  const tasks = listTasks(useHouseholdState());
  const today = useToday();
  const newDayOffId = useStableId();

  const mutationForm = useMutationForm<DayOffFields, DayOffFields>({
    schema: dayOffFormSchema,
    defaultValues: {
      label: dayOff?.label ?? '',
      startDate: dayOff?.startDate ?? today,
      endDate: dayOff?.endDate ?? today,
      taskIds: dayOff?.taskIds?.filter((taskId) => tasks.some(({ id }) => id === taskId)) ?? null,
    },
    saveValues: (fields) =>
      submitMutation('saveDayOff', { dayOffId: dayOff?.id ?? newDayOffId, fields }),
    onSaved: () => onSaved('Days off saved'),
  });
  const { form } = mutationForm;
  const setOptions = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  return {
    ...mutationForm,
    heading: dayOff === null ? 'Add days off' : 'Edit days off',
    tasks,
    changeStartDate(startDate) {
      const endDate = form.getValues('endDate');
      form.setValue('startDate', startDate, setOptions);
      form.setValue('endDate', endDate < startDate ? startDate : endDate, setOptions);
    },
  };
}
