import { mapMessages } from '@daily-routine/client/maps/messages';
import {
  useHouseholdMap,
  type HouseholdMapOptions,
} from '@daily-routine/client/maps/use-household-map';
import { colors, minTouchTarget, mutedColors, radius, spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { usePlatform } from '../../platform/platform-context';
import { useAppTheme } from '../../theme/theme';

interface HouseholdMapProps extends HouseholdMapOptions {
  /** The minimum height. Set `flexGrow` in `style` to fill the free space. */
  height: number;
  style?: StyleProp<ViewStyle>;
}

export function HouseholdMap({ height, style, ...options }: HouseholdMapProps): ReactElement {
  const { views, linking } = usePlatform();
  const { dark, isMuted } = useAppTheme();
  const colorScheme = dark ? 'dark' : 'light';
  const palette = (isMuted ? mutedColors : colors)[colorScheme];
  const { view, hasFailed, retryLoading } = useHouseholdMap(options, colorScheme);

  return (
    <View
      style={[styles.frame, { minHeight: height, backgroundColor: palette.surfaceMuted }, style]}
    >
      {/* Shows until the map covers it. */}
      <Icon name="map-trifold" size={40} color="outline" />
      {view && (
        <View style={StyleSheet.absoluteFill}>
          <views.MapView key={view.key} {...view.props} palette={palette} />
          <Pressable
            role="link"
            style={styles.attribution}
            onPress={() => linking.openUrl(view.attributionUrl)}
          >
            <Text
              color="textMuted"
              allowFontScaling={false}
              style={[styles.attributionText, { backgroundColor: palette.surface }]}
            >
              {view.attribution}
            </Text>
          </Pressable>
        </View>
      )}
      {hasFailed && (
        <Row style={[styles.notice, { backgroundColor: palette.surface }]}>
          <Text variant="caption">{mapMessages.unavailable}</Text>
          <IconButton
            icon="arrow-clockwise"
            color="primary"
            label={mapMessages.retry}
            onPress={retryLoading}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    minHeight: minTouchTarget,
    padding: spacing.sm,
  },
  attributionText: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    borderRadius: spacing.sm,
    fontSize: 10,
    lineHeight: 16,
  },
  notice: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    left: spacing.sm,
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    borderRadius: radius.control,
  },
});
