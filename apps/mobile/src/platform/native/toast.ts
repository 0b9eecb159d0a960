import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';
import type { Toast } from '../toast';

const DURATION_SECONDS = 3;

const presetsByKind = { success: 'done', error: 'error', info: 'none' } as const;

export const nativeToast: Toast = {
  show(title, kind = 'success') {
    // Haptics follow the user's display settings, so the toast plays none of its own.
    toast({ title, preset: presetsByKind[kind], duration: DURATION_SECONDS, haptic: 'none' });
    // TalkBack reads Android's toasts. VoiceOver does not read burnt's view.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(title);
    }
  },
};
