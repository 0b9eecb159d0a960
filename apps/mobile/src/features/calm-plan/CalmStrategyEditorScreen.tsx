import { calmPlanMessages } from '@daily-routine/client/calm-plan/messages';
import { useCalmStrategyForm } from '@daily-routine/client/calm-plan/use-calm-strategy-form';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Column, Row } from '../../components/Layout';
import { PictureField } from '../../components/PictureField';
import { StackScreen } from '../../components/StackScreen';
import { useDiscardPrompt } from '../../components/use-discard-prompt';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/platform-context';
import { useAppTheme } from '../../theme/theme';

export function CalmStrategyEditorScreen({
  route,
}: ScreenProps<'CalmStrategyEditor'>): ReactElement {
  const { toast } = usePlatform();
  const { isLargeText } = useAppTheme();
  const strategy = useHouseholdState().calmStrategies.find(
    ({ id }) => id === route.params.strategyId,
  );
  const { form, submitForm, isDirty, isSaving, errorMessage } = useCalmStrategyForm(
    strategy,
    () => {
      toast.show('Calm plan saved');
      leaveScreen();
    },
  );
  const { discardPrompt, leaveScreen } = useDiscardPrompt(isDirty);
  const { field: icon } = useController({ control: form.control, name: 'icon' });

  return (
    <StackScreen
      title={strategy ? 'Edit idea' : 'New idea'}
      footer={<Button label="Save idea" isLoading={isSaving} onPress={submitForm} />}
    >
      {errorMessage !== null && <Banner tone="urgent" title={errorMessage} />}
      <Row wrap={isLargeText} gap="md" align="flex-start">
        <PictureField value={icon.value} onChange={icon.onChange} />
        <Column style={isLargeText ? { width: '100%' } : { flex: 1 }}>
          <FormTextField
            control={form.control}
            name="title"
            label={calmPlanMessages.titleLabel}
            hint={calmPlanMessages.titleHint}
            autoFocus={strategy === undefined}
            returnKeyType="done"
          />
        </Column>
      </Row>
      {discardPrompt}
    </StackScreen>
  );
}
