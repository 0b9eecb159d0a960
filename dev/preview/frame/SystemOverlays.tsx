import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Logo } from '../Logo';
import { OpenedLinkSummary } from '../OpenedLinkSummary';
import { openNotification, type FakesProps } from '../phone-actions';
import { useLatestItem } from '../use-latest-item';

const BANNER_DURATION_MS = 6000;

/** The home screen while the app is in the background, and a banner for each notification or call. */
export function SystemOverlays({ fakes }: FakesProps): ReactElement {
  const { status } = useStore(fakes.appState.store);
  const notification = useLatestItem(
    useStore(fakes.notifications.store).presented,
    BANNER_DURATION_MS,
  );
  const openedLink = useLatestItem(useStore(fakes.linking.store).openedLinks, BANNER_DURATION_MS);

  return (
    <>
      {status === 'background' && (
        <button
          className="frame-home-screen"
          onClick={() => fakes.appState.setStatus('foreground')}
        >
          <Logo size={72} />
          <strong>Daily Routine</strong>
          In the background. Tap to open.
        </button>
      )}
      {openedLink !== undefined && (
        <div className="frame-banner">
          <OpenedLinkSummary link={openedLink} />
        </div>
      )}
      {notification !== undefined && (
        <button
          className="frame-banner"
          onClick={() => openNotification(fakes, notification.id, 'open')}
        >
          <Logo size={38} />
          <span>
            <strong>{notification.title}</strong>
            {notification.body}
          </span>
        </button>
      )}
    </>
  );
}
