import { useSyncStatus } from '@daily-routine/client/sync/hooks';
import { spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconLabel } from '../../components/IconLabel';
import { useAnnouncement } from '../../components/use-announcement';
import { useAppTheme } from '../../theme/theme';

/** Sits on the tab bar, where a connection that comes and goes moves no content. */
export function OfflineNote(): ReactElement | null {
  const { colors, isLargeText } = useAppTheme();
  const { isOffline, pendingCount } = useSyncStatus();
  useAnnouncement(isOffline ? 'No internet' : null);

  if (!isOffline) {
    return null;
  }
  const detail = pendingCount > 0 ? 'Saved on this phone.' : 'You can still use the app.';
  return (
    <View style={[styles.note, { backgroundColor: colors.surfaceMuted }]}>
      <IconLabel
        isCentered
        icon="cloud-slash"
        label={isLargeText ? 'No internet' : `No internet. ${detail}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignSelf: 'stretch', paddingHorizontal: spacing.sm, paddingVertical: 6 },
});
