import { formatLongDate, formatWeekday } from '@daily-routine/client/format/dates';
import { formatCount } from '@daily-routine/client/format/text';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useToday } from '@daily-routine/client/household/hooks';
import { useTaskWeek, type WeekDay } from '@daily-routine/client/tasks/use-task-week';
import { getWeekday } from '@daily-routine/domain/common/dates';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { DayOffBanner } from '../days-off/DayOffBanner';
import { DayButton, DayButtonRow } from './DayButton';
import { InstanceRow } from './InstanceRow';

function DayEntries({ day }: { day: WeekDay }): ReactElement {
  const navigation = useAppNavigation();
  const { date, entries } = day;

  return (
    <>
      <SectionHeader
        title={`${useFormatters().formatDate(date)} · ${formatCount(entries.length, 'task')}`}
      />
      <DayOffBanner labels={day.dayOffLabels} />
      <ListGroup>
        {entries.map(({ instance, task }) => (
          <InstanceRow
            key={instance.id}
            instance={instance}
            onPress={task && (() => navigation.navigate('TaskEditor', { kind: 'edit', task }))}
          />
        ))}
        {day.isPast && entries.length === 0 && (
          <ListRow
            leading={<PictureTile picture="potted-plant" size={44} />}
            title="Nothing was planned"
          />
        )}
        {!day.isPast && (
          <ListRow
            icon="plus"
            title="Add a task on this day"
            titleColor="primary"
            onPress={() => navigation.navigate('TaskEditor', { kind: 'new', date })}
          />
        )}
      </ListGroup>
    </>
  );
}

export function TaskWeekView(): ReactElement {
  const week = useTaskWeek();
  const today = useToday();
  const [selectedWeekday, setSelectedWeekday] = useState(getWeekday(today));
  const selectedDay = week.days[selectedWeekday - 1];

  return (
    <>
      <Row justify="space-between">
        <IconButton
          isRepeatable
          icon="caret-left"
          label="Previous week"
          isDisabled={!week.hasPreviousWeek}
          onPress={week.showPreviousWeek}
        />
        <Text role="heading" variant="heading" align="center">
          {week.label}
        </Text>
        <IconButton isRepeatable icon="caret-right" label="Next week" onPress={week.showNextWeek} />
      </Row>
      <DayButtonRow role="radiogroup" label="Day">
        {week.days.map(({ date, entries }) => (
          <DayButton
            key={date}
            role="radio"
            label={formatWeekday(date).slice(0, 2)}
            dayOfMonth={Number(date.slice(8))}
            accessibilityLabel={`${formatLongDate(date)}, ${formatCount(entries.length, 'task')}`}
            isSelected={date === selectedDay?.date}
            onPress={() => setSelectedWeekday(getWeekday(date))}
          />
        ))}
      </DayButtonRow>
      {selectedDay && <DayEntries day={selectedDay} />}
      {!week.isCurrentWeek && (
        <Button
          variant="text"
          size="small"
          label="Back to this week"
          onPress={week.showCurrentWeek}
        />
      )}
    </>
  );
}
