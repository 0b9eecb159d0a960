import { toast } from 'burnt';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import * as ExpoSpeech from 'expo-speech';
import { nativeHaptics } from './haptics';
import { nativeSpeech } from './speech';
import { nativeToast } from './toast';

jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('expo-haptics');
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each(['onDone', 'onStopped', 'onError'])('speak resolves after %s', async (callbackName) => {
  jest.mocked(ExpoSpeech.speak).mockImplementation((_text, options) => options[callbackName]());

  await expect(nativeSpeech.speak('Brush teeth')).resolves.toBeUndefined();
});

test('a toast plays no haptic of its own', () => {
  nativeToast.show('You earned 3 stars');

  expect(toast).toHaveBeenCalledWith(expect.objectContaining({ haptic: 'none' }));
});

test("a warning plays the system's warning haptic", () => {
  nativeHaptics.play('warning');

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Warning);
});
