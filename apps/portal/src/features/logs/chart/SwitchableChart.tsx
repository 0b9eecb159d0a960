import type { Insights } from '@daily-routine/domain/insights/schemas';
import { Button, Center } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { EmotionChart } from './EmotionChart';
import { EmotionTable } from './EmotionTable';

/** The height of a chart with a one-line legend, so that the page does not jump while one loads. */
const CHART_HEIGHT = 316;

interface SwitchableChartProps {
  insights: Insights | undefined;
  /** Shown while `insights` is undefined. */
  fallback?: ReactNode;
}

/** The emotion chart, with a button that replaces it with its table. */
export function SwitchableChart({ insights, fallback }: SwitchableChartProps): ReactElement {
  const [isTable, { toggle }] = useDisclosure();
  return (
    <>
      {insights === undefined && <Center h={CHART_HEIGHT}>{fallback}</Center>}
      {insights &&
        (isTable ? <EmotionTable insights={insights} /> : <EmotionChart data={insights} />)}
      <Center mt="sm" mb={-8}>
        <Button
          variant="subtle"
          size="sm"
          leftSection={<Icon name={isTable ? 'chart-bar' : 'rows'} size={18} />}
          onClick={toggle}
        >
          {isTable ? 'Show as a chart' : 'Show as a table'}
        </Button>
      </Center>
    </>
  );
}
