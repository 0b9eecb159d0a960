import { POSITION_COLOR } from '@daily-routine/client/maps/map-style';
import type { MapMarker } from '@daily-routine/client/maps/map-view-props';
import { radius, spacing } from '@daily-routine/design/tokens';
import { Marker, type LngLat } from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAppTheme } from '../../../theme/theme';

const HOME_SIZE = 36;
const PIN_SIZE = 40;
const POSITION_SIZE = 20;

/** How far each symbol extends below its coordinates. */
const extentsBelowByKind = { home: HOME_SIZE / 2, pin: 0, position: POSITION_SIZE / 2 };

function MarkerSymbol({ kind }: Pick<MapMarker, 'kind'>): ReactElement {
  const { colors } = useAppTheme();
  switch (kind) {
    case 'home':
      return (
        <View
          style={[
            styles.disc,
            styles.home,
            { backgroundColor: colors.primary, borderColor: colors.surface },
          ]}
        >
          <Icon name="house" weight="fill" size={18} color="onPrimary" />
        </View>
      );
    case 'pin':
      return <Icon name="map-pin" weight="fill" size={PIN_SIZE} color="primary" />;
    case 'position':
      return <View style={[styles.disc, styles.position]} />;
  }
}

/** The label is a second marker, so that its height does not move the symbol's anchor. */
export function NativeMapMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { colors } = useAppTheme();
  const { kind, coordinates, label } = marker;
  const lngLat: LngLat = [coordinates.lng, coordinates.lat];

  return (
    <>
      <Marker lngLat={lngLat} anchor={kind === 'pin' ? 'bottom' : 'center'}>
        <MarkerSymbol kind={kind} />
      </Marker>
      {label !== undefined && (
        <Marker lngLat={lngLat} anchor="top" offset={[0, extentsBelowByKind[kind] + spacing.xs]}>
          <View style={[styles.label, { backgroundColor: colors.surface }]}>
            <Text variant="caption" weight={500} numberOfLines={1}>
              {label}
            </Text>
          </View>
        </Marker>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.pill,
  },
  home: { width: HOME_SIZE, height: HOME_SIZE },
  position: {
    width: POSITION_SIZE,
    height: POSITION_SIZE,
    backgroundColor: POSITION_COLOR,
    borderColor: 'white',
  },
  label: {
    maxWidth: 160,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});
