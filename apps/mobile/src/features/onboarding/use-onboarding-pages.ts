import { useChildName } from '@daily-routine/client/household/hooks';
import type { PictureId } from '@daily-routine/design/pictures';
import { listLocationReasons } from '../help/location/location-reasons';
import { useLocationPermission } from '../help/location/use-location-permission';
import { useParentsText } from '../help/use-parents-text';
import { useNotificationPermission } from '../notifications/use-notification-permission';
import { appFacts, hiddenFacts, notificationFacts, visibleFacts, type Fact } from './facts';

interface PermissionRequest {
  message: string;
  label: string;
  runStep(): unknown;
}

export interface OnboardingPage {
  picture: PictureId;
  title: string;
  facts: Fact[];
  /** Set while the page's permission is missing. */
  permissionRequest?: PermissionRequest | null;
  /** Set once the page's permission is granted. */
  confirmation?: string;
}

export function useOnboardingPages(): [OnboardingPage, ...OnboardingPage[]] {
  const childName = useChildName();
  const parentsText = useParentsText();
  const notifications = useNotificationPermission();
  const location = useLocationPermission();
  const notificationRequest = {
    message: 'Your phone will ask a question. Choose “Allow”.',
    label: 'Turn on reminders',
    runStep: notifications.turnOnNotifications,
  };

  return [
    { picture: 'waving-hand', title: `Hello, ${childName}`, facts: appFacts },
    { picture: 'eyes', title: `What ${parentsText} can see`, facts: visibleFacts },
    { picture: 'locked', title: `What ${parentsText} cannot see`, facts: hiddenFacts },
    {
      picture: 'bell',
      title: 'The app can remind you',
      facts: notificationFacts,
      ...(notifications.isOff
        ? { permissionRequest: notificationRequest }
        : { confirmation: 'Reminders are on' }),
    },
    {
      picture: 'compass',
      title: 'Your location',
      facts: listLocationReasons(parentsText),
      ...(location?.step === 'always'
        ? { confirmation: location.title }
        : { permissionRequest: location }),
    },
  ];
}
