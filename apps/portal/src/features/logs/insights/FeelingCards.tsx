import { describeOverview, insightMessages } from '@daily-routine/client/insights/messages';
import { gridSubjectOptions, type GridSubject } from '@daily-routine/client/insights/time-grid';
import type { Insights } from '@daily-routine/domain/insights/schemas';
import { Select, SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { SectionCard } from '../../../components/SectionCard';
import { SwitchableChart } from '../chart/SwitchableChart';
import { DifficultTagList } from './DifficultTagList';
import { TimeGrid } from './TimeGrid';

interface FeelingCardsProps {
  insights: Insights;
  subject: GridSubject;
  onSubjectChange: (subject: GridSubject) => void;
}

export function FeelingCards({
  insights,
  subject,
  onSubjectChange,
}: FeelingCardsProps): ReactElement {
  if (insights.loggedDayCount === 0) {
    return (
      <SectionCard>
        <EmptyState
          picture="bar-chart"
          title={insightMessages.noEntriesTitle}
          description={insightMessages.noEntriesHint}
        />
      </SectionCard>
    );
  }
  return (
    <>
      <SectionCard title={insightMessages.overviewTitle} description={describeOverview(insights)}>
        <SwitchableChart insights={insights} />
      </SectionCard>
      <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="var(--page-gap)">
        <SectionCard title={insightMessages.timeGridTitle}>
          <Select
            aria-label="Feeling to count"
            mb="md"
            maxDropdownHeight={420}
            data={gridSubjectOptions}
            value={subject}
            onChange={(value) => value && onSubjectChange(value)}
          />
          <TimeGrid timeSlots={insights.timeSlots} subject={subject} />
        </SectionCard>
        <SectionCard title={insightMessages.tagsTitle} description={insightMessages.tagsHint}>
          <DifficultTagList insights={insights} />
        </SectionCard>
      </SimpleGrid>
    </>
  );
}
