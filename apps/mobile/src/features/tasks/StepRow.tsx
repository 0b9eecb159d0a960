import { formatDuration } from '@daily-routine/client/tasks/messages';
import type { StepList } from '@daily-routine/client/tasks/use-step-list';
import type { TaskFields } from '@daily-routine/domain/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { IconLabel } from '../../components/IconLabel';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';

interface StepRowProps {
  control: Control<TaskFields>;
  index: number;
  stepList: StepList;
  onEdit: () => void;
}

export function StepRow({ control, index, stepList, onEdit }: StepRowProps): ReactElement {
  const title = useController({ control, name: `steps.${index}.title` });
  const icon = useController({ control, name: `steps.${index}.icon` }).field.value;
  const timerSeconds = useController({ control, name: `steps.${index}.timerSeconds` }).field.value;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { keys, moveStep, removeStep } = stepList;
  const stepNumber = index + 1;
  const error = title.fieldState.error?.message;
  const timerText = timerSeconds === null ? undefined : formatDuration(timerSeconds);

  return (
    <>
      <ListRow
        leading={<PictureTile picture={icon} size={44} />}
        title={title.field.value || `Step ${stepNumber}`}
        subtitle={
          error ? (
            <IconLabel icon="warning-circle" iconWeight="fill" color="urgent" label={error} />
          ) : (
            timerText
          )
        }
        action={
          <IconButton
            icon="dots-three"
            label={`Options for step ${stepNumber}`}
            onPress={() => setIsMenuOpen(true)}
          />
        }
        onPress={onEdit}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title={`Step ${stepNumber}`}
        actions={[
          { label: 'Edit', icon: 'pencil-simple', onPress: onEdit },
          {
            label: 'Move up',
            icon: 'arrow-up',
            isDisabled: index === 0,
            onPress: () => moveStep(index, index - 1),
          },
          {
            label: 'Move down',
            icon: 'arrow-down',
            isDisabled: stepNumber === keys.length,
            onPress: () => moveStep(index, index + 1),
          },
          { label: 'Remove', icon: 'trash', isDestructive: true, onPress: () => removeStep(index) },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
