import * as ImagePicker from 'expo-image-picker';
import type { PhotoSource } from '../photo-picker';
import { nativePhotoPicker } from './photo-picker';

jest.mock('expo-image-picker');
jest.mock('react-native-quick-base64', () => ({
  toByteArray: (text: string) => Buffer.from(text, 'base64'),
}));

const imagePicker = jest.mocked(ImagePicker);

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

async function pickPhoto(source: PhotoSource) {
  const result = nativePhotoPicker.pickPhoto(source);
  await jest.runAllTimersAsync();
  return result;
}

test('a HEIC photo is delivered as its JPEG data', async () => {
  imagePicker.launchImageLibraryAsync.mockImplementation(async ({ base64 }) => ({
    canceled: false,
    assets: [{ uri: 'file:///photo.heic', base64: base64 ? '/9j/' : null }],
  }));

  expect(await pickPhoto('library')).toEqual({
    status: 'success',
    bytes: new Uint8Array([0xff, 0xd8, 0xff]),
  });
});

test('closing the picker is a cancellation', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto('library')).toEqual({ status: 'cancelled' });
});

test('the camera requires permission', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickPhoto('camera')).toEqual({ status: 'permission_denied' });
});

test('a missing camera is unavailable', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  imagePicker.launchCameraAsync.mockRejectedValue(new Error('Camera not available'));

  expect(await pickPhoto('camera')).toEqual({ status: 'unavailable' });
});
