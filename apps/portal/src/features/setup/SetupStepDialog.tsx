import { useChildName } from '@daily-routine/client/household/hooks';
import { setupMessages } from '@daily-routine/client/setup/messages';
import type { SetupStepId } from '@daily-routine/client/setup/setup-steps';
import { Button, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Dialog } from '../../components/Dialog';
import { DialogFooter } from '../../components/DialogFooter';
import { GuideList } from '../../components/GuideList';
import { ContactDialog } from '../contacts/ContactDialog';
import { PinDialog } from '../credentials/PinDialog';
import { PlaceDialog } from '../places/PlaceDialog';
import { RewardDialog } from '../rewards/RewardDialog';
import { ChildCodeDialog } from '../settings/ChildCodeDialog';
import { TemplateDialog } from '../tasks/TemplateDialog';

interface SetupStepDialogProps {
  stepId: SetupStepId;
  onClose: () => void;
}

function PracticeDialog({ onClose }: { onClose: () => void }): ReactElement {
  const childName = useChildName();

  return (
    <Dialog title={setupMessages.practiceTitle} onClose={onClose}>
      <Text c="dimmed">{setupMessages.practiceDescription}</Text>
      <GuideList
        title="Do this together"
        items={setupMessages.listPracticeInstructions(childName)}
      />
      <DialogFooter>
        <Button onClick={onClose} data-autofocus>
          OK
        </Button>
      </DialogFooter>
    </Dialog>
  );
}

export function SetupStepDialog({ stepId, onClose }: SetupStepDialogProps): ReactElement {
  switch (stepId) {
    case 'pin':
      return <PinDialog title="Choose a PIN" onClose={onClose} />;
    case 'tasks':
      return <TemplateDialog onClose={onClose} />;
    case 'reward':
      return <RewardDialog draft={undefined} onClose={onClose} />;
    case 'contact':
      return <ContactDialog contact={undefined} onClose={onClose} />;
    case 'home':
      return <PlaceDialog place={undefined} onClose={onClose} />;
    case 'phone':
      return <ChildCodeDialog onClose={onClose} />;
    case 'practice':
      return <PracticeDialog onClose={onClose} />;
  }
}
