import { emotionLabels } from '@daily-routine/client/feelings/messages';
import { useTodayEntries } from '@daily-routine/client/feelings/use-today-entries';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import type { ReactElement } from 'react';
import { EmotionFace } from '../../components/EmotionFace';
import { Icon } from '../../components/Icon';
import { StatTile } from '../../components/StatTile';

export function LatestFeelingTile(): ReactElement {
  const [entry] = useTodayEntries();
  const { formatTime } = useFormatters();

  if (entry === undefined) {
    return (
      <StatTile
        leading={<Icon name="smiley" size={40} color="var(--color-outline)" />}
        value="None yet"
        label="feelings today"
      />
    );
  }
  return (
    <StatTile
      leading={<EmotionFace emotion={entry.emotion} />}
      value={emotionLabels[entry.emotion]}
      label={`latest feeling, ${formatTime(entry.time)}`}
    />
  );
}
