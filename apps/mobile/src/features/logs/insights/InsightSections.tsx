import {
  describeOverview,
  describeTagCount,
  describeTrend,
  explainMissingTags,
  formatCompletion,
  insightMessages,
} from '@daily-routine/client/insights/messages';
import { gridSubjectOptions, type GridSubject } from '@daily-routine/client/insights/time-grid';
import type { Insights, TagCount, TaskCompletion } from '@daily-routine/domain/insights/schemas';
import { getCompletionRate } from '@daily-routine/domain/insights/task-completion';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { EmotionFace } from '../../../components/EmotionFace';
import { EmptyState } from '../../../components/EmptyState';
import { IconLabel } from '../../../components/IconLabel';
import { Column, Row } from '../../../components/Layout';
import { PictureTile } from '../../../components/PictureTile';
import { ProgressBar } from '../../../components/ProgressBar';
import { SelectField } from '../../../components/SelectField';
import { Text } from '../../../components/Text';
import { useAppTheme } from '../../../theme/theme';
import { SwitchableChart } from '../chart/SwitchableChart';
import { TimeGrid } from './TimeGrid';

interface InsightCardProps {
  title: string;
  description?: string;
  children: ReactNode;
}

function InsightCard({ title, description, children }: InsightCardProps): ReactElement {
  return (
    <Card gap="lg">
      <Column>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </Column>
      {children}
    </Card>
  );
}

function TagRow({ tagCount }: { tagCount: TagCount }): ReactElement {
  const { isLargeText } = useAppTheme();
  return (
    <Row gap="md">
      {!isLargeText && <EmotionFace emotion={tagCount.emotion} />}
      <Column flex={1} gap="xs">
        <Text variant="caption">{describeTagCount(tagCount)}</Text>
        <ProgressBar label={tagCount.tag} progress={tagCount.taggedCount / tagCount.entryCount} />
      </Column>
    </Row>
  );
}

function TaskRow({ task }: { task: TaskCompletion }): ReactElement {
  const { isLargeText } = useAppTheme();
  return (
    <Row gap="md" align="flex-start">
      {!isLargeText && <PictureTile picture={task.icon} size={44} />}
      <Column flex={1} gap="xs">
        <Row wrap justify="space-between" style={{ rowGap: 0 }}>
          <Text weight={500}>{task.title}</Text>
          <Text variant="caption">{formatCompletion(task.overall)}</Text>
        </Row>
        <ProgressBar label={task.title} progress={getCompletionRate(task.overall)} />
        <IconLabel {...describeTrend(task, '\n')} />
      </Column>
    </Row>
  );
}

function FeelingCards({ insights }: { insights: Insights }): ReactElement {
  const [subject, setSubject] = useState<GridSubject>('difficult');
  if (insights.loggedDayCount === 0) {
    return (
      <Card>
        <EmptyState
          size="section"
          picture="bar-chart"
          title={insightMessages.noEntriesTitle}
          message={insightMessages.noEntriesHint}
        />
      </Card>
    );
  }
  const hasTags = insights.difficultTags.length > 0;
  return (
    <>
      <InsightCard title={insightMessages.overviewTitle} description={describeOverview(insights)}>
        <SwitchableChart data={insights} />
      </InsightCard>
      <InsightCard title={insightMessages.timeGridTitle}>
        <SelectField
          isLabelHidden
          label="Feeling to count"
          options={gridSubjectOptions}
          value={subject}
          onChange={setSubject}
        />
        <TimeGrid timeSlots={insights.timeSlots} subject={subject} />
      </InsightCard>
      <InsightCard
        title={insightMessages.tagsTitle}
        description={hasTags ? insightMessages.tagsHint : explainMissingTags(insights)}
      >
        {insights.difficultTags.map((tagCount) => (
          <TagRow key={`${tagCount.emotion} ${tagCount.tag}`} tagCount={tagCount} />
        ))}
      </InsightCard>
    </>
  );
}

export function InsightSections({ insights }: { insights: Insights }): ReactElement {
  const hasTasks = insights.tasks.length > 0;
  return (
    <>
      <FeelingCards insights={insights} />
      <InsightCard
        title={insightMessages.tasksTitle}
        description={hasTasks ? insightMessages.tasksHint : insightMessages.noTasks}
      >
        {insights.tasks.map((task) => (
          <TaskRow key={task.taskId} task={task} />
        ))}
      </InsightCard>
      <Text variant="caption" color="textMuted" align="center">
        {insightMessages.disclaimer} To print a report or export a spreadsheet, use the Daily
        Routine website.
      </Text>
    </>
  );
}
