import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativeNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications = jest.mocked(ExpoNotifications);

const reminder = {
  id: 'reminder-1',
  title: 'Brush teeth',
  body: 'In 10 minutes',
  triggerAt: '2027-01-11T07:50:00.000Z',
  data: { taskId: 'task-1' },
  canSnooze: true,
};

function createResponse(actionIdentifier = 'expo.modules.notifications.actions.DEFAULT') {
  return {
    actionIdentifier,
    notification: {
      date: 1,
      request: { identifier: reminder.id, content: { data: reminder.data } },
    },
  };
}

beforeEach(() => jest.resetAllMocks());

describe('permission', () => {
  test.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['not_asked', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['not_asked', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['denied', { status: 'denied', granted: true, canAskAgain: true }],
  ])('is %s for %j', async (expected, response) => {
    expoNotifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createNativeNotifications('project').getPermission()).toBe(expected);
  });

  test("is requested after Android's channels exist", async () => {
    let channelIdsAtRequest;
    expoNotifications.requestPermissionsAsync.mockImplementation(async () => {
      channelIdsAtRequest = expoNotifications.setNotificationChannelAsync.mock.calls.map(
        ([id]) => id,
      );
      return { status: 'granted' };
    });

    await createNativeNotifications('project').requestPermission();

    expect(channelIdsAtRequest).toEqual(
      Platform.select({ android: ['alerts', 'places', 'reminders', 'updates'], ios: [] }),
    );
  });
});

describe('display', () => {
  test('a reminder has a dated trigger on the reminders channel', async () => {
    await createNativeNotifications('project').schedule(reminder);

    expect(expoNotifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
      identifier: reminder.id,
      content: {
        title: 'Brush teeth',
        interruptionLevel: 'timeSensitive',
        categoryIdentifier: 'reminder',
      },
      trigger: { type: 'date', date: Date.parse(reminder.triggerAt), channelId: 'reminders' },
    });
  });

  test('the snooze button opens the app', async () => {
    await createNativeNotifications('project').schedule(reminder);

    expect(expoNotifications.setNotificationCategoryAsync).toHaveBeenCalledWith('reminder', [
      {
        identifier: 'snooze',
        buttonTitle: 'Remind me in 10 minutes',
        options: { opensAppToForeground: true },
      },
    ]);
  });

  test('a notification is displayed while the app is open', async () => {
    createNativeNotifications('project');

    const [handler] = expoNotifications.setNotificationHandler.mock.calls[0];

    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });
});

describe('responses', () => {
  function subscribeAfterTap(response) {
    const listener = jest.fn();
    expoNotifications.getLastNotificationResponse.mockReturnValue(response);
    createNativeNotifications('project').subscribeToResponses(listener);
    return listener;
  }

  test('the tap that launched the app is reported', () => {
    expect(subscribeAfterTap(createResponse())).toHaveBeenCalledWith({
      action: 'open',
      notificationId: reminder.id,
      data: reminder.data,
    });
  });

  test('the snooze button is reported as snooze', () => {
    expect(subscribeAfterTap(createResponse('snooze'))).toHaveBeenCalledWith(
      expect.objectContaining({ action: 'snooze' }),
    );
  });

  test('a tap that also arrives as an event is reported once', () => {
    const listener = subscribeAfterTap(createResponse());

    expoNotifications.addNotificationResponseReceivedListener.mock.calls[0][0](createResponse());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a reported tap is cleared for the next subscriber', () => {
    subscribeAfterTap(createResponse());

    expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('push token', () => {
  test('is requested for the EAS project', async () => {
    expoNotifications.getExpoPushTokenAsync.mockImplementation(async ({ projectId }) => ({
      data: `token-of-${projectId}`,
    }));

    expect(await createNativeNotifications('project').getPushToken()).toBe('token-of-project');
  });

  test('is null in a build with no EAS project', async () => {
    expect(await createNativeNotifications(undefined).getPushToken()).toBeNull();
  });
});
