import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { findRow } from '@daily-routine/domain/household/selectors';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { useTaskInstance } from '../today/use-task-instance';
import { StepPlayer } from './StepPlayer';
import { TaskOverview } from './TaskOverview';
import { UnplannedTask } from './UnplannedTask';

export function StepsScreen({ route }: ScreenProps<'Steps'>): ReactElement {
  const instance = useTaskInstance(route.params);
  const [firstStep, ...laterSteps] =
    findRow(useHouseholdState(), 'tasks', route.params.taskId)?.steps ?? [];

  if (instance === undefined) {
    return <UnplannedTask />;
  }
  // While this screen is open, the day can end, or a parent can check the task or remove its steps.
  if (firstStep === undefined || instance.state === 'done' || instance.state === 'missed') {
    return <TaskOverview instance={instance} />;
  }
  return <StepPlayer key={instance.id} instance={instance} steps={[firstStep, ...laterSteps]} />;
}
