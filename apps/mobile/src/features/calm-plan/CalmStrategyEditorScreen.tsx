import { calmPlanMessages } from '@daily-routine/client/calm-plan/messages';
import { useCalmStrategyForm } from '@daily-routine/client/calm-plan/use-calm-strategy-form';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import { PictureFieldRow } from '../../components/PictureFieldRow';
import { StackScreen } from '../../components/StackScreen';
import { useDiscardPrompt } from '../../components/use-discard-prompt';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/platform-context';
import { SaveFooter } from '../parent-mode/SaveFooter';

export function CalmStrategyEditorScreen({
  route,
}: ScreenProps<'CalmStrategyEditor'>): ReactElement {
  const { toast } = usePlatform();
  const strategy = useHouseholdState().calmStrategies.find(
    ({ id }) => id === route.params.strategyId,
  );
  const { form, isDirty, ...submission } = useCalmStrategyForm(strategy, () => {
    toast.show('Calm plan saved');
    leaveScreen();
  });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(isDirty);
  const { field: icon } = useController({ control: form.control, name: 'icon' });

  return (
    <StackScreen
      title={strategy ? 'Edit idea' : 'New idea'}
      footer={<SaveFooter label="Save idea" form={submission} />}
    >
      <PictureFieldRow value={icon.value} onChange={icon.onChange}>
        <FormTextField
          control={form.control}
          name="title"
          label={calmPlanMessages.titleLabel}
          hint={calmPlanMessages.titleHint}
          autoFocus={strategy === undefined}
          returnKeyType="done"
        />
      </PictureFieldRow>
      {discardPrompt}
    </StackScreen>
  );
}
