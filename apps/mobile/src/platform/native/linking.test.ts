import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { nativeLinking } from './linking';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

test.each(['+442079460123', '999'])('%s is dialled unchanged', async (phoneNumber) => {
  await nativeLinking.openDialler(phoneNumber);

  expect(openURL).toHaveBeenCalledWith(`tel:${phoneNumber}`);
});

test('openDialler returns false on a device with no dialler', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No Activity found to handle Intent'));

  expect(await nativeLinking.openDialler('999')).toBe(false);
});

test("a text message's body is encoded after the platform's separator", async () => {
  await nativeLinking.openTextMessage('+442079460123', 'Here: ?a=1&b=2');

  const separator = Platform.select({ ios: '&', android: '?' });
  expect(openURL).toHaveBeenCalledWith(
    `sms:+442079460123${separator}body=Here%3A%20%3Fa%3D1%26b%3D2`,
  );
});
