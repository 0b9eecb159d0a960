import {
  rewardFormSchema,
  type RewardFields,
  type RewardFormValues,
} from '@daily-routine/domain/rewards/schemas';
import { countWeeklyStars } from '@daily-routine/domain/stars/selectors';
import { getChangedFields } from '../forms/changed-fields';
import { useMutationForm, type MutationForm } from '../forms/use-mutation-form';
import { useStableId } from '../forms/use-stable-id';
import { useChildName, useHouseholdState, useSubmitMutation, useToday } from '../household/hooks';
import { DEFAULT_PICTURE, suggestPicture } from '../tasks/suggest-picture';
import { rewardMessages } from './messages';

/** With an `id`, the reward to edit, as it was when the form opened. Otherwise a new one's values. */
export type RewardDraft = RewardFields & { id?: string };

interface RewardForm extends MutationForm<RewardFormValues, RewardFields> {
  title: string;
  costHint: string;
  /** Sets the title. The picture of a new reward follows it until the parent picks one. */
  changeTitle(title: string): void;
}

const blankDraft: RewardDraft = { title: '', icon: DEFAULT_PICTURE, cost: 10 };

export function useRewardForm(draft: RewardDraft | undefined, onSaved: () => void): RewardForm {
  const { id: rewardId, title, icon, cost } = draft ?? blankDraft;
  const submitMutation = useSubmitMutation();
  const newRewardId = useStableId();
  const childName = useChildName();
  const weeklyStarCount = countWeeklyStars(useHouseholdState(), useToday());

  const mutationForm = useMutationForm<RewardFormValues, RewardFields>({
    schema: rewardFormSchema,
    defaultValues: { title, icon, cost: String(cost) },
    saveValues: (fields) =>
      rewardId === undefined
        ? submitMutation('createReward', { rewardId: newRewardId, fields })
        : submitMutation('updateReward', {
            rewardId,
            fields: getChangedFields({ title, icon, cost }, fields),
          }),
    onSaved,
  });
  const { form } = mutationForm;
  const setOptions = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  return {
    ...mutationForm,
    title: rewardId === undefined ? rewardMessages.add : 'Edit reward',
    costHint: rewardMessages.form.getCostHint(childName, weeklyStarCount),
    changeTitle(newTitle) {
      if (rewardId === undefined) {
        form.setValue('icon', suggestPicture(form.getValues(), newTitle), setOptions);
      }
      form.setValue('title', newTitle, setOptions);
    },
  };
}
