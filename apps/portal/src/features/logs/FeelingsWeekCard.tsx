import { useHouseholdState, useToday } from '@daily-routine/client/household/hooks';
import { getRangeEndingOn } from '@daily-routine/domain/insights/date-range';
import { countEmotionsByPeriod } from '@daily-routine/domain/insights/emotion-counts';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { SectionCard } from '../../components/SectionCard';
import { EmotionChart } from './chart/EmotionChart';

export function FeelingsWeekCard(): ReactElement {
  const range = getRangeEndingOn(useToday(), 7);
  const periods = countEmotionsByPeriod(useHouseholdState().logEntries, range);
  return (
    <SectionCard
      title="Feelings in the last 7 days"
      action={
        <Button component={Link} to="/logs" variant="subtle" size="sm">
          Open logs
        </Button>
      }
    >
      <EmotionChart data={{ range, periods }} />
    </SectionCard>
  );
}
