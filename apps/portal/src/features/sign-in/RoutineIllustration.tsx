import { Box, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { EmotionFace } from '../../components/EmotionFace';
import { PictureTile } from '../../components/PictureTile';
import classes from './SignInPage.module.css';

const highlights = [
  {
    leading: <PictureTile picture="toothbrush" size={64} />,
    title: 'Plan the day',
    description: 'Tasks with pictures, timers and stars',
  },
  {
    leading: <EmotionFace emotion="calm" size={64} />,
    title: 'Understand feelings',
    description: 'See what they felt, and when',
  },
  {
    leading: <PictureTile picture="house-with-garden" size={64} />,
    title: 'Be there when it matters',
    description: 'Know at once if they ask for help',
  },
];

export function RoutineIllustration(): ReactElement {
  return (
    <aside className={classes.illustration} aria-label="About Daily Routine">
      <p className={classes.tagline}>
        Calmer days,
        <br />
        one step at a time.
      </p>
      {highlights.map(({ leading, title, description }) => (
        <Group key={title} className={classes.highlight} gap="lg" wrap="nowrap">
          {leading}
          <Box>
            <Text size="lg" fw={600}>
              {title}
            </Text>
            <Text c="dimmed">{description}</Text>
          </Box>
        </Group>
      ))}
    </aside>
  );
}
