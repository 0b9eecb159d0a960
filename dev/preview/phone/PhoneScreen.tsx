import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { FakePlatform } from '../../fakes/phone/platform';
import { Icon } from '../Icon';
import { useLatestItem } from '../use-latest-item';
import { StatusBar } from './StatusBar';
import './system-ui.css';

const TOAST_DURATION_MS = 3000;
const MAX_HOME_BUTTON_PHONE_HEIGHT = 667;
const HOME_BUTTON_INSETS: EdgeInsets = { top: 20, right: 0, bottom: 0, left: 0 };
const EDGE_TO_EDGE_INSETS: EdgeInsets = { top: 47, right: 0, bottom: 34, left: 0 };

const toastIcons = { success: 'check-circle', error: 'warning-circle', info: 'info' } as const;

interface PhoneScreenProps {
  fakes: FakePlatform;
}

/** Draws what the operating system would, and gives the app the matching safe-area insets. */
export function PhoneScreen({
  fakes,
  children,
}: PropsWithChildren<PhoneScreenProps>): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = height > MAX_HOME_BUTTON_PHONE_HEIGHT ? EDGE_TO_EDGE_INSETS : HOME_BUTTON_INSETS;

  const systemUi = (
    <>
      <StatusBar fakes={fakes} height={insets.top} />
      <Toast fakes={fakes} />
      {insets.bottom > 0 && <div className="system-home-bar" />}
    </>
  );

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      {createPortal(systemUi, document.body)}
    </SafeAreaFrameContext>
  );
}

function Toast({ fakes }: PhoneScreenProps): ReactElement | null {
  const toast = useLatestItem(useStore(fakes.toast.store).toasts, TOAST_DURATION_MS);
  if (toast === undefined) {
    return null;
  }
  return (
    <div className="system-toast" role="status" data-testid="toast">
      <Icon name={toastIcons[toast.kind]} size={22} weight="fill" />
      {toast.title}
    </div>
  );
}
