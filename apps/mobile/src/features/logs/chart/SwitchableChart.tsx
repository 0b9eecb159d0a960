import type { ChartData } from '@daily-routine/client/insights/chart-columns';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmotionChart } from './EmotionChart';
import { EmotionTable } from './EmotionTable';

/** The emotion chart, with a button that replaces it with its table. Render it in a Card. */
export function SwitchableChart({ data }: { data: ChartData }): ReactElement {
  const [isTable, setIsTable] = useState(false);
  return (
    <>
      {isTable ? <EmotionTable data={data} /> : <EmotionChart data={data} />}
      <Button
        variant="text"
        size="small"
        icon={isTable ? 'chart-bar' : 'rows'}
        label={isTable ? 'Show chart' : 'Show table'}
        onPress={() => setIsTable(!isTable)}
      />
    </>
  );
}
