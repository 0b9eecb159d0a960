import { useSyncNotices } from '@daily-routine/client/sync/hooks';
import { minTouchTarget, spacing } from '@daily-routine/design/tokens';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { MessageSheet } from '../../components/MessageSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/use-announcement';
import { useAppTheme } from '../../theme/theme';

/**
 * Reports rejected mutations and failed storage writes, one at a time, until each has been read.
 * It is a bar and opens nothing by itself, so that it never stands between the child and Help.
 */
export function SyncNoticeBar(): ReactElement | null {
  const { colors, isLargeText } = useAppTheme();
  const [notice] = useSyncNotices();
  const [isOpen, setIsOpen] = useState(false);
  useAnnouncement(notice?.title);

  function dismissNotice(): void {
    setIsOpen(false);
    notice?.dismiss();
  }

  if (notice === undefined) {
    return null;
  }
  return (
    <>
      <Touchable
        style={[styles.bar, { backgroundColor: colors.starContainer }]}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="warning-circle" color="onStarContainer" />
        <Text
          variant="caption"
          weight={500}
          color="onStarContainer"

          style={styles.title}
        >
          {isLargeText ? 'Something did not save' : notice.title}
        </Text>
        <Icon name="caret-right" size={20} color="onStarContainer" />
      </Touchable>
      {isOpen && (
        <MessageSheet title={notice.title} message={notice.message} onClose={dismissNotice} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: minTouchTarget,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
