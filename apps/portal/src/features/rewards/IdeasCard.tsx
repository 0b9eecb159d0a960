import { rewardMessages } from '@daily-routine/client/rewards/messages';
import type { RewardFields } from '@daily-routine/domain/rewards/schemas';
import { UnstyledButton } from '@mantine/core';
import type { ReactElement } from 'react';
import pickerClasses from '../../components/PicturePicker.module.css';
import { PictureTile } from '../../components/PictureTile';
import { SectionCard } from '../../components/SectionCard';

interface IdeasCardProps {
  ideas: RewardFields[];
  onSelect: (idea: RewardFields) => void;
}

export function IdeasCard({ ideas, onSelect }: IdeasCardProps): ReactElement {
  return (
    <SectionCard title={rewardMessages.ideasTitle}>
      <div className={pickerClasses.grid}>
        {ideas.map((idea) => (
          <UnstyledButton
            key={idea.title}
            className={pickerClasses.option}
            onClick={() => onSelect(idea)}
          >
            <PictureTile picture={idea.icon} size={64} />
            {idea.title}
          </UnstyledButton>
        ))}
      </div>
    </SectionCard>
  );
}
