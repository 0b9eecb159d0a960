import { formatShortDate } from '@daily-routine/client/format/dates';
import { useChildName, useHouseholdState, useToday } from '@daily-routine/client/household/hooks';
import { formatDateRange } from '@daily-routine/client/insights/chart-labels';
import { describeOverview, insightMessages } from '@daily-routine/client/insights/messages';
import { listCalmStrategies } from '@daily-routine/domain/calm-plan/selectors';
import type { Insights } from '@daily-routine/domain/insights/schemas';
import { useMantineTheme } from '@mantine/core';
import { useId, type ReactElement, type ReactNode } from 'react';
import { Logo } from '../../../components/Logo';
import { PictureTile } from '../../../components/PictureTile';
import { resolveCssVariables } from '../../../theme/css-variables';
import { EmotionChart } from '../chart/EmotionChart';
import { EmotionTable } from '../chart/EmotionTable';
import { DifficultTagList } from '../insights/DifficultTagList';
import { InsufficientData } from '../insights/InsufficientData';
import { TaskCompletionList } from '../insights/TaskCompletionList';
import { TimeGrid } from '../insights/TimeGrid';
import { ReportNotes } from './ReportNotes';
import classes from './ReportSheet.module.css';

interface ReportSectionProps {
  title: string;
  description?: string;
  /** Lets a long list continue on the next page. */
  isBreakable?: boolean;
  children: ReactNode;
}

function ReportSection({
  title,
  description,
  isBreakable = false,
  children,
}: ReportSectionProps): ReactElement {
  const titleId = useId();
  return (
    <section aria-labelledby={titleId} style={{ breakInside: isBreakable ? 'auto' : 'avoid' }}>
      <div className={classes.sectionHeader}>
        <h3 id={titleId}>{title}</h3>
        {description && <p className={classes.detail}>{description}</p>}
      </div>
      {children}
    </section>
  );
}

function FeelingSections({ insights }: { insights: Insights }): ReactElement {
  if (insights.loggedDayCount === 0) {
    return (
      <ReportSection title={insightMessages.overviewTitle}>
        <InsufficientData message={`${insightMessages.noEntriesTitle}.`} />
      </ReportSection>
    );
  }
  return (
    <>
      <ReportSection title={insightMessages.overviewTitle} description={describeOverview(insights)}>
        <div className={classes.overview}>
          <EmotionChart data={insights} hasLegend={false} />
          <EmotionTable insights={insights} />
        </div>
      </ReportSection>
      <ReportSection title={insightMessages.timeGridTitle} description={insightMessages.tagsHint}>
        <TimeGrid timeSlots={insights.timeSlots} subject="difficult" />
      </ReportSection>
      <ReportSection title={insightMessages.tagsTitle}>
        <DifficultTagList insights={insights} />
      </ReportSection>
    </>
  );
}

function CalmPlanSummary(): ReactNode {
  const strategies = listCalmStrategies(useHouseholdState());
  return (
    strategies.length > 0 && (
      <ReportSection title="Current calm plan">
        <ul className={classes.strategies}>
          {strategies.map(({ id, icon, title }) => (
            <li key={id}>
              <PictureTile picture={icon} size={30} />
              {title}
            </li>
          ))}
        </ul>
      </ReportSection>
    )
  );
}

interface ReportSheetProps {
  insights: Insights;
  hasNotes: boolean;
}

/** The printed part of the report page. */
export function ReportSheet({ insights, hasNotes }: ReportSheetProps): ReactElement {
  const childName = useChildName();
  const today = useToday();
  // The sheet is white in the dark theme too, because it is printed.
  const lightColorVariables = resolveCssVariables(useMantineTheme()).light;
  return (
    <article className={classes.sheet} style={lightColorVariables}>
      <header>
        <div>
          <h2>{childName}: feelings and tasks</h2>
          <p>{formatDateRange(insights.range)}</p>
        </div>
        <Logo />
      </header>
      <p className={classes.detail}>
        Made on {formatShortDate(today)}. {childName} logged each feeling, and a parent checked each
        finished task. {insightMessages.disclaimer}
      </p>
      <FeelingSections insights={insights} />
      <ReportSection
        isBreakable
        title={insightMessages.tasksTitle}
        description={insightMessages.tasksHint}
      >
        <TaskCompletionList tasks={insights.tasks} />
      </ReportSection>
      <CalmPlanSummary />
      {hasNotes && (
        <ReportSection isBreakable title="Notes" description={`In ${childName}'s own words.`}>
          <ReportNotes range={insights.range} />
        </ReportSection>
      )}
    </article>
  );
}
