import { insightMessages } from '@daily-routine/client/insights/messages';
import type { GridSubject } from '@daily-routine/client/insights/time-grid';
import { useState, type ReactElement } from 'react';
import { SectionCard } from '../../components/SectionCard';
import { FeelingCards } from './insights/FeelingCards';
import { InsightsLoader } from './insights/InsightsLoader';
import { RangePicker } from './insights/RangePicker';
import { TaskCompletionList } from './insights/TaskCompletionList';
import { LogsHeader } from './LogsHeader';
import { useUrlRange } from './use-url-filters';

export function InsightsPage(): ReactElement {
  const [range, setRange] = useUrlRange();
  const [subject, setSubject] = useState<GridSubject>('difficult');

  return (
    <>
      <LogsHeader title="Insights" subtitle={insightMessages.disclaimer} filters={range} />
      <SectionCard>
        <RangePicker range={range} onChange={setRange} />
      </SectionCard>
      <InsightsLoader range={range}>
        {(insights) => (
          <>
            <FeelingCards insights={insights} subject={subject} onSubjectChange={setSubject} />
            <SectionCard title={insightMessages.tasksTitle} description={insightMessages.tasksHint}>
              <TaskCompletionList tasks={insights.tasks} />
            </SectionCard>
          </>
        )}
      </InsightsLoader>
    </>
  );
}
