import type { Coordinates } from '@daily-routine/domain/maps/schemas';
import type { AppStatus } from '@daily-routine/mobile/src/platform/app-state';
import type {
  NotificationResponse,
  ScheduledNotification,
} from '@daily-routine/mobile/src/platform/notifications';
import { expect, type JSHandle, type Page } from '@playwright/test';
import type { OpenedLink } from '../../dev/fakes/phone/linking';
import type { NetworkMode } from '../../dev/fakes/phone/network';
import type { FakePlatform } from '../../dev/fakes/phone/platform';

/** Controls the fakes of a running phone. */
export interface PhoneDevice {
  /** Resolves once the app has started. `evaluate` on the result reaches any fake. */
  getFakes(): Promise<JSHandle<FakePlatform>>;
  setNetworkMode(mode: NetworkMode): Promise<void>;
  setAppStatus(status: AppStatus): Promise<void>;
  runBackgroundTask(): Promise<void>;
  /** Resolves when the app has handled the geofence events that the move causes. */
  moveTo(coordinates: Coordinates): Promise<void>;
  /** Waits until the app is reading, then presents the tag. */
  tapCard(tagId: string): Promise<void>;
  listNotifications(list: 'scheduled' | 'presented'): Promise<ScheduledNotification[]>;
  /** Waits for a presented notification whose title contains `title`, then taps it. */
  tapNotification(title: string, action?: NotificationResponse['action']): Promise<void>;
  listOpenedLinks(): Promise<OpenedLink[]>;
  listSpokenTexts(): Promise<string[]>;
}

export function createPhoneDevice(page: Page): PhoneDevice {
  const getFakes = (): Promise<JSHandle<FakePlatform>> =>
    page.waitForFunction<FakePlatform>('window.phoneFakes');

  /** Runs `action` in the page, so it cannot use variables other than its parameters. */
  async function evaluateWithFakes<Result, Argument = undefined>(
    action: (fakes: FakePlatform, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const fakes = await getFakes();
    return fakes.evaluate(action as (fakes: FakePlatform, argument: unknown) => Result, argument);
  }

  const listNotifications: PhoneDevice['listNotifications'] = (list) =>
    evaluateWithFakes(({ notifications }, key) => notifications.store.getState()[key], list);

  return {
    getFakes,
    listNotifications,
    setNetworkMode: (mode) =>
      evaluateWithFakes(({ network }, value) => network.setMode(value), mode),
    setAppStatus: (status) =>
      evaluateWithFakes(({ appState }, value) => appState.setStatus(value), status),
    runBackgroundTask: () =>
      evaluateWithFakes(({ backgroundTasks }) => backgroundTasks.wakeApp('periodic')),
    listOpenedLinks: () => evaluateWithFakes(({ linking }) => linking.store.getState().openedLinks),
    listSpokenTexts: () => evaluateWithFakes(({ speech }) => speech.store.getState().spokenTexts),
    async moveTo(coordinates) {
      await evaluateWithFakes(({ location }, value) => location.moveTo(value), coordinates);
      await evaluateWithFakes(({ geofencing }) => geofencing.waitForEvents());
    },
    async tapCard(tagId) {
      await expect
        .poll(() => evaluateWithFakes(({ nfcReader }) => nfcReader.store.getState().isReading))
        .toBe(true);
      await evaluateWithFakes(({ nfcReader }, value) => nfcReader.presentTag(value), tagId);
    },
    async tapNotification(title, action = 'open') {
      await expect(async () => {
        const presented = await listNotifications('presented');
        const id = presented.findLast((notification) => notification.title.includes(title))?.id;
        if (id === undefined) {
          throw new Error(
            `No such notification: title=${title}, presented=${JSON.stringify(presented)}`,
          );
        }
        await evaluateWithFakes(
          ({ notifications }, tap) => notifications.tapNotification(tap.id, tap.action),
          { id, action },
        );
      }).toPass();
    },
  };
}
