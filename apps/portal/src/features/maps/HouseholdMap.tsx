import { mapMessages } from '@daily-routine/client/maps/messages';
import {
  useHouseholdMap,
  type HouseholdMapOptions,
} from '@daily-routine/client/maps/use-household-map';
import { colors } from '@daily-routine/design/tokens';
import { Box, Button, Text, useComputedColorScheme, type BoxProps } from '@mantine/core';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { createMapView } from './create-map-view';
import classes from './HouseholdMap.module.css';

const MapView = createMapView({ workerUrl });

interface HouseholdMapProps extends HouseholdMapOptions {
  height: BoxProps['h'];
}

export function HouseholdMap({ height, ...options }: HouseholdMapProps): ReactElement {
  const colorScheme = useComputedColorScheme('light', { getInitialValueInEffect: false });
  const { view, hasFailed, retryLoading } = useHouseholdMap(options, colorScheme);

  return (
    <Box className={classes.frame} h={height}>
      {/* Shows until the map covers it. */}
      <Icon name="map-trifold" size={40} color="var(--color-outline)" />
      {view && (
        <>
          <MapView key={view.key} {...view.props} palette={colors[colorScheme]} />
          <a
            className={classes.attribution}
            href={view.attributionUrl}
            target="_blank"
            rel="noreferrer"
          >
            {view.attribution}
          </a>
        </>
      )}
      {hasFailed && (
        <div className={classes.notice} role="status">
          <Text size="sm">{mapMessages.unavailable}</Text>
          <Button variant="subtle" size="sm" onClick={retryLoading}>
            {mapMessages.retry}
          </Button>
        </div>
      )}
    </Box>
  );
}
