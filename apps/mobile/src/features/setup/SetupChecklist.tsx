import { useChildName } from '@daily-routine/client/household/hooks';
import { setupMessages } from '@daily-routine/client/setup/messages';
import type { SetupStepId } from '@daily-routine/client/setup/setup-steps';
import { useSetupChecklist } from '@daily-routine/client/setup/use-setup-checklist';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { InstructionList } from '../parent-mode/InstructionList';
import { useToastFeedback } from '../parent-mode/use-toast-feedback';

const routesByStepId = {
  pin: 'PinEditor',
  tasks: 'TaskTemplates',
  reward: 'RewardEditor',
  contact: 'ContactEditor',
  home: 'PlaceEditor',
  phone: 'ChildCode',
} as const;

function PracticeSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet
      isOpen
      title={setupMessages.practiceTitle}
      footer={<Button label="OK" onPress={onClose} />}
      onClose={onClose}
    >
      <InstructionList items={setupMessages.listPracticeInstructions(useChildName())} />
      <Text variant="caption" color="textMuted" align="center">
        {setupMessages.practiceDescription}
      </Text>
    </Sheet>
  );
}

/** Lists only the steps that are left, so that the day's tasks stay within reach on a phone. */
export function SetupChecklist(): ReactElement | null {
  const navigation = useAppNavigation();
  const checklist = useSetupChecklist(useToastFeedback());
  const [isPracticeOpen, setIsPracticeOpen] = useState(false);

  if (checklist === null) {
    return null;
  }
  const { steps, doneCount, hideChecklist } = checklist;
  const progressText = setupMessages.getProgress(doneCount, steps.length);

  function openStep(stepId: SetupStepId): void {
    if (stepId === 'practice') {
      setIsPracticeOpen(true);
    } else {
      navigation.navigate(routesByStepId[stepId]);
    }
  }

  return (
    <>
      <ListGroup>
        <Card>
          <Row align="flex-start">
            <Column flex={1}>
              <Text role="heading" variant="title">
                {setupMessages.title}
              </Text>
              <Text variant="caption" color="textMuted">
                {progressText}
              </Text>
            </Column>
            <IconButton
              icon="x"
              background="background"
              label={setupMessages.hideLabel}
              onPress={hideChecklist}
            />
          </Row>
          <ProgressBar progress={doneCount / steps.length} label={progressText} />
        </Card>
        {steps
          .filter((step) => !step.isDone)
          .map(({ id, picture, title, description }) => (
            <ListRow
              key={id}
              hasChevron
              leading={<PictureTile picture={picture} size={44} />}
              title={title}
              subtitle={description}
              onPress={() => openStep(id)}
            />
          ))}
      </ListGroup>
      {isPracticeOpen && <PracticeSheet onClose={() => setIsPracticeOpen(false)} />}
    </>
  );
}
