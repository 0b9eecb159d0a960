import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { FakePlatform } from '../../fakes/phone/platform';
import { Icon } from '../Icon';
import { usePhoneTime } from '../use-phone-time';

interface StatusBarProps {
  fakes: FakePlatform;
  height: number;
}

export function StatusBar({ fakes, height }: StatusBarProps): ReactElement {
  const { now, formatTimeOf } = usePhoneTime(fakes);
  const { mode } = useStore(fakes.network.store);

  // CSS draws the time, so that a test's search for a task's time cannot match it.
  return (
    <div className="system-status-bar" style={{ height }} data-time={formatTimeOf(now)} aria-hidden>
      {mode === 'offline' ? <Icon name="airplane-tilt" size={17} weight="fill" /> : <SignalIcons />}
      <Icon name="battery-full" size={24} weight="fill" />
    </div>
  );
}

function SignalIcons(): ReactElement {
  return (
    <svg width={42} height={14} fill="none" stroke="currentColor" strokeLinecap="round">
      <path d="M2 11.5v-1.5m4.5 1.5v-4m4.5 4v-6.5m4.5 6.5v-9" strokeWidth={2.8} />
      <path d="M25.5 5a10.5 10.5 0 0 1 14 0m-11 3.3a6 6 0 0 1 8 0m-4.3 3.4h.6" strokeWidth={2} />
    </svg>
  );
}
