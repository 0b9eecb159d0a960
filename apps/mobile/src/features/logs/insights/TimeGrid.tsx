import {
  buildTimeGrid,
  timeOfDayLabels,
  type GridCell,
  type GridSubject,
} from '@daily-routine/client/insights/time-grid';
import { timesOfDay, type TimeSlot } from '@daily-routine/domain/insights/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useAppTheme } from '../../../theme/theme';

interface WeekdayRowProps {
  weekdayName: string;
  cells: GridCell[];
}

/** Returns "Morning 1 of 3, Evening 0 of 2". */
function describeCells(cells: GridCell[], separator: string): string {
  const parts = cells
    .filter((cell) => cell.totalCount > 0)
    .map((cell) => `${timeOfDayLabels[cell.timeOfDay]} ${cell.count} of ${cell.totalCount}`);
  return parts.join(separator) || 'No entries';
}

function CountCell({ cell }: { cell: GridCell }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.cell, { backgroundColor: colors.background }]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.primary, opacity: cell.shadeOpacity },
        ]}
      />
      {cell.totalCount > 0 && (
        <Text weight={cell.count > 0 ? 600 : 400} allowFontScaling={false} style={styles.smallText}>
          {cell.count} of {cell.totalCount}
        </Text>
      )}
    </View>
  );
}

/** With large text the four columns do not fit, so a weekday's counts become lines. */
function WeekdayRow({ weekdayName, cells }: WeekdayRowProps): ReactElement {
  const { isLargeText } = useAppTheme();
  if (isLargeText) {
    return (
      <Column accessible>
        <Text weight={500}>{weekdayName}</Text>
        <Text variant="caption" color="textMuted">
          {describeCells(cells, '\n')}
        </Text>
      </Column>
    );
  }
  return (
    <Row accessible aria-label={`${weekdayName}: ${describeCells(cells, ', ')}`} gap="xs">
      <Text color="textMuted" allowFontScaling={false} style={[styles.smallText, styles.weekday]}>
        {weekdayName.slice(0, 3)}
      </Text>
      {cells.map((cell) => (
        <CountCell key={cell.timeOfDay} cell={cell} />
      ))}
    </Row>
  );
}

function HeaderRow(): ReactElement {
  return (
    <Row aria-hidden gap="xs">
      <View style={styles.weekday} />
      {timesOfDay.map((timeOfDay) => (
        <Column key={timeOfDay} flex={1} align="center">
          <Text
            color="textMuted"
            align="center"
            allowFontScaling={false}
            style={[styles.smallText, styles.header]}
          >
            {timeOfDayLabels[timeOfDay]}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

interface TimeGridProps {
  timeSlots: TimeSlot[];
  subject: GridSubject;
}

export function TimeGrid({ timeSlots, subject }: TimeGridProps): ReactElement {
  const { isLargeText } = useAppTheme();
  const { rows, summary, caption } = buildTimeGrid(timeSlots, subject);
  return (
    <>
      <Text variant="caption">{summary}</Text>
      <Column gap={isLargeText ? 'md' : 'xs'}>
        {!isLargeText && <HeaderRow />}
        {rows.map((row) => (
          <WeekdayRow key={row.weekdayName} {...row} />
        ))}
      </Column>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  smallText: { fontSize: 12, lineHeight: 16 },
  weekday: { width: 30 },
  header: { width: 64 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 38,
    borderRadius: 10,
    overflow: 'hidden',
  },
});
