import { dayOffMessages } from '@daily-routine/client/days-off/messages';
import { useDayOffForm } from '@daily-routine/client/days-off/use-day-off-form';
import { useChildName } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Chip } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import { FormTextField } from '../../components/FormTextField';
import { EqualColumns, Row } from '../../components/Layout';
import { StackScreen } from '../../components/StackScreen';
import { useDiscardPrompt } from '../../components/use-discard-prompt';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/platform-context';
import { SaveFooter } from '../parent-mode/SaveFooter';
import { TaskChoice } from './TaskChoice';

export function DayOffEditorScreen({ route }: ScreenProps<'DayOffEditor'>): ReactElement {
  const { toast } = usePlatform();
  const childName = useChildName();
  const dayOffForm = useDayOffForm(route.params.dayOff, (message) => {
    toast.show(message);
    leaveScreen();
  });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(dayOffForm.isDirty);
  const { control, setValue } = dayOffForm.form;
  const startDate = useController({ control, name: 'startDate' });
  const endDate = useController({ control, name: 'endDate' });

  return (
    <StackScreen
      title={dayOffForm.heading}
      footer={<SaveFooter label="Save days off" form={dayOffForm} />}
    >
      <FormTextField
        control={control}
        name="label"
        label={`What ${childName} will see`}
        enterKeyHint="done"
      />
      <Row wrap>
        {dayOffMessages.labelSuggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() =>
              setValue('label', suggestion, { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </Row>
      <EqualColumns>
        <DateField
          label="First day"
          value={startDate.field.value}
          error={startDate.fieldState.error?.message}
          onChange={dayOffForm.changeStartDate}
        />
        <DateField
          label="Last day"
          value={endDate.field.value}
          minimumDate={startDate.field.value}
          error={endDate.fieldState.error?.message}
          onChange={endDate.field.onChange}
        />
      </EqualColumns>
      <TaskChoice control={control} tasks={dayOffForm.tasks} />
      {discardPrompt}
    </StackScreen>
  );
}
