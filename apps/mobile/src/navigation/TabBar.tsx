import { radius, spacing } from '@daily-routine/design/tokens';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Badge } from 'react-native-paper';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { OfflineNote } from '../features/sync/OfflineNote';
import { SyncNoticeBar } from '../features/sync/SyncNoticeBar';
import { fontFamilies } from '../theme/fonts';
import { MAX_CONTENT_WIDTH, useAppTheme } from '../theme/theme';

/** iOS ignores the `tablist` and `tab` roles. Android throws for `tabbar`. */
const tabListProps: AccessibilityProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** iOS's inset has free space above the home bar. Android's buttons fill theirs. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : spacing.sm;

interface TabButtonProps {
  label: string;
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

/** The label has little room to grow, so iOS's large content viewer shows it on a long press. */
function TabButton({ label, options, isSelected, onPress }: TabButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { tabBarIcon, tabBarBadge } = options;
  return (
    <Touchable
      testID={`tab-${label}`}
      role="tab"
      aria-label={tabBarBadge ? `${label}, ${tabBarBadge} new` : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={styles.tab}
      onPress={onPress}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: colors.primaryContainer }]}>
        {tabBarIcon?.({ focused: isSelected, color: colors.primary, size: 26 })}
      </View>
      {tabBarBadge ? (
        <Badge
          size={18}
          allowFontScaling={false}
          style={[styles.badge, { color: colors.onUrgent }]}
        >
          {tabBarBadge}
        </Badge>
      ) : null}
      <Text
        allowFontScaling={false}
        weight={isSelected ? 600 : 400}
        color={isSelected ? 'primary' : 'textMuted'}
        style={{ fontSize: 13, lineHeight: 18 }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const barStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, spacing.xs),
  };

  function selectTab(route: Route<string>): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      style={[styles.bar, barStyle]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <SyncNoticeBar />
      <OfflineNote />
      <View {...tabListProps} style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            label={route.name}
            options={descriptors[route.key]?.options ?? {}}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 32,
    borderRadius: 16,
    overflow: 'hidden',
  },
  badge: { position: 'absolute', top: 6, left: '56%', fontFamily: fontFamilies[600], fontSize: 11 },
});
