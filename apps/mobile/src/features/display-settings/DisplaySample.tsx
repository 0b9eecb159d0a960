import { useFormatters } from '@daily-routine/client/format/use-formatters';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { StarBadge } from '../../components/StarBadge';
import { useDisplaySettings } from '../../theme/display-settings';

const sampleTasks = [
  { picture: 'toothbrush', title: 'Brush teeth', dueTime: '07:30', stars: 2 },
  { picture: 't-shirt', title: 'Get dressed', dueTime: '07:45', stars: 3 },
];

/** Two made-up tasks, drawn with the current settings. */
export function DisplaySample(): ReactElement {
  const { showsOneTask, hidesStars } = useDisplaySettings().settings;
  const { formatTime } = useFormatters();

  return (
    <Card
      accessible
      role="img"
      aria-label="An example of Today"
      variant="hero"
      background="primaryContainer"
      padding="md"
      gap="sm"
    >
      <IconLabel isCentered icon="eye" color="primary" label="Example" />
      {sampleTasks.map(({ picture, title, dueTime, stars }, index) => (
        // A hidden task keeps its space, so that the switch that hides it stays under the finger.
        <Card key={title} padding="none" style={showsOneTask && index > 0 && { opacity: 0 }}>
          <ListRow
            leading={<PictureTile picture={picture} size={44} />}
            title={title}
            subtitle={formatTime(dueTime)}
            trailing={!hidesStars && <StarBadge count={stars} />}
          />
        </Card>
      ))}
    </Card>
  );
}
