import { useSubmitMutation } from '@daily-routine/client/household/hooks';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { MessageSheet } from '../../components/MessageSheet';
import { useHaptics } from '../../components/use-haptics';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { InstanceKey } from '../today/use-task-instance';

interface CompleteButtonProps {
  instance: InstanceKey;
  /** A stack screen uses `replace`, so that Back from Validate leads to Today. */
  navigationMethod: 'navigate' | 'replace';
}

/** Marks the task as awaiting a check, then opens Validate. */
export function CompleteButton({
  instance: { taskId, date },
  navigationMethod,
}: CompleteButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const submitMutation = useSubmitMutation();
  const playHaptic = useHaptics();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function completeTask(): Promise<void> {
    // While Validate slides in, Today already shows the next task, which a double tap would complete.
    if (!navigation.isFocused()) {
      return;
    }
    const outcome = await submitMutation('completeTask', { taskId, date });
    if (outcome.status === 'rejected') {
      setErrorMessage(outcome.message);
      return;
    }
    playHaptic('selection');
    if (navigationMethod === 'replace') {
      navigation.replace('Validate', { taskId, date });
    } else {
      navigation.navigate('Validate', { taskId, date });
    }
  }

  return (
    <>
      <Button icon="check" label="I did it" onPress={completeTask} />
      {errorMessage !== null && (
        <MessageSheet
          title="That did not save"
          message={errorMessage}
          onClose={() => setErrorMessage(null)}
        />
      )}
    </>
  );
}
