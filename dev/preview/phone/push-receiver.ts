import { addMilliseconds, SECOND_MS } from '@daily-routine/domain/common/dates';
import type { PushMessage } from '@daily-routine/server/src/services/push-sender';
import type { FakePlatform } from '../../fakes/phone/platform';

/** Returns a listener that delivers this phone's pushes, holding them while it is offline. */
export function createPushReceiver({
  clock,
  network,
  notifications,
}: FakePlatform): (message: PushMessage) => void {
  const pendingPushes: { message: PushMessage; expiresAt: string }[] = [];

  function deliverPendingPushes(): void {
    if (network.store.getState().mode !== 'online') {
      return;
    }
    for (const { message, expiresAt } of pendingPushes.splice(0)) {
      if (clock.getNow() <= expiresAt) {
        void notifications.receivePush({ ...message.notification, data: message.data });
      }
    }
  }

  network.store.subscribe(deliverPendingPushes);

  return (message) => {
    if (message.token === notifications.store.getState().pushToken) {
      pendingPushes.push({
        message,
        expiresAt: addMilliseconds(clock.getNow(), message.ttlSeconds * SECOND_MS),
      });
      deliverPendingPushes();
    }
  };
}
