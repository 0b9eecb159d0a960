import { helpCardMessages } from '@daily-routine/client/help-card/messages';
import { useChildName, useHouseholdState } from '@daily-routine/client/household/hooks';
import { getDisplayedHelpCard } from '@daily-routine/domain/help-card/displayed-card';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { SectionCard } from '../../components/SectionCard';
import { HelpCardDialog } from './HelpCardDialog';
import { HelpCardPreview } from './HelpCardPreview';

export function HelpCardSection(): ReactElement {
  const state = useHouseholdState();
  const childName = useChildName();
  const [isEditing, { open, close }] = useDisclosure();

  return (
    <SectionCard
      title={helpCardMessages.title}
      description={helpCardMessages.getDescription(childName)}
      action={
        <Button
          variant="subtle"
          size="sm"
          leftSection={<Icon name="pencil-simple" />}
          onClick={open}
        >
          Edit card
        </Button>
      }
    >
      <HelpCardPreview card={getDisplayedHelpCard(state)} />
      {isEditing && <HelpCardDialog onClose={close} />}
    </SectionCard>
  );
}
