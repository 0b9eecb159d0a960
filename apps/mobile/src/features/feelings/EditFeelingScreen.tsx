import { useEditLogEntryForm } from '@daily-routine/client/feelings/use-log-entry-form';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useHouseholdState } from '@daily-routine/client/household/hooks';
import type { LogEntry } from '@daily-routine/domain/feelings/schemas';
import { findRow } from '@daily-routine/domain/household/selectors';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/StackScreen';
import { useDiscardPrompt } from '../../components/use-discard-prompt';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/platform-context';
import { AudienceLabel } from './AudienceLabel';
import { FeelingForm } from './FeelingForm';
import { SaveFeelingButton } from './SaveFeelingButton';

function FeelingEditor({ entry }: { entry: LogEntry }): ReactElement {
  const { toast } = usePlatform();
  const { formatTime } = useFormatters();
  const entryForm = useEditLogEntryForm(entry, () => {
    toast.show('Feeling changed');
    leaveScreen();
  });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(entryForm.isDirty);

  return (
    <StackScreen
      title={`My feeling at ${formatTime(entry.time)}`}
      footer={<SaveFeelingButton entryForm={entryForm} />}
    >
      <FeelingForm control={entryForm.form.control} />
      <AudienceLabel />
      {discardPrompt}
    </StackScreen>
  );
}

export function EditFeelingScreen({ route }: ScreenProps<'EditFeeling'>): ReactElement {
  const entry = findRow(useHouseholdState(), 'logEntries', route.params.entryId);
  if (entry === undefined) {
    return (
      <StackScreen title="My feeling">
        <EmptyState picture="wastebasket" title="This feeling has been deleted." />
      </StackScreen>
    );
  }
  return <FeelingEditor entry={entry} />;
}
