import { openWebSocket } from '@daily-routine/client/realtime/open-web-socket';
import { SECOND_MS } from '@daily-routine/domain/common/dates';
import type { Platform } from '@daily-routine/mobile/src/platform/platform';
import { createMapView } from '@daily-routine/portal/src/features/maps/create-map-view';
import { createFakePlatform, type FakePlatform } from '../../fakes/phone/platform';
import type { ControlClient } from '../control-client';
import type { PreviewOptions } from '../preview-options';
import { browserStorage, createDeviceStorages } from '../../fakes/device-storage';
import { createFilePhotoPicker } from './file-photo-picker';
import { createAudibleSpeech } from './audible-speech';
import { DatePicker, TimePicker } from './Pickers';
import { createPushReceiver } from './push-receiver';

interface PreviewPhone {
  platform: Platform;
  fakes: FakePlatform;
}

/** Builds the fakes that the tests use, connected to the browser wherever it has an equivalent. */
export function createPreviewPhone(
  { deviceName, controlUrl }: PreviewOptions,
  controlClient: ControlClient,
): PreviewPhone {
  const fakes = createFakePlatform({
    ...createDeviceStorages(browserStorage, deviceName),
    apiUrl: controlClient.store.getState().apiUrl,
    deviceName: 'Preview phone',
    clock: controlClient.clock,
    // A phone has no access to the portal's cookie.
    transport: {
      fetch: (url, init) => fetch(url, { ...init, credentials: 'omit' }),
      openSocket: openWebSocket,
    },
    views: {
      MapView: createMapView({ workerUrl: `${controlUrl}/map-worker.mjs` }),
      DatePicker,
      TimePicker,
    },
  });
  controlClient.subscribeToPushes(createPushReceiver(fakes));
  setInterval(fakes.notifications.deliverDueNotifications, SECOND_MS);
  // The portal's map component labels its markers in the portal's font.
  document.fonts.add(
    new FontFace('Lexend Variable', `url(${controlUrl}/lexend.woff2)`, { weight: '100 900' }),
  );

  const platform = {
    ...fakes,
    speech: createAudibleSpeech(fakes.speech),
    photoPicker: createFilePhotoPicker(fakes.photoPicker),
  };
  return { platform, fakes };
}
