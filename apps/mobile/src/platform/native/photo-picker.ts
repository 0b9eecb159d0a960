import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';
import type { PhotoPicker, PhotoPickResult, PhotoSource } from '../photo-picker';

const pickerOptions: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  // Pictures are displayed in square tiles.
  allowsEditing: true,
  aspect: [1, 1],
  quality: 0.7,
  // The base64 data is always JPEG, whereas the asset's file keeps its format, such as HEIC.
  base64: true,
};

const IOS_DISMISSAL_DURATION_MS = 600;

/**
 * On iOS the library reports the result before its picker has slid away, and has no event for that.
 * A Modal that closes under the picker stays on screen and blocks every touch.
 */
async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
  }
}

async function launchPicker(source: PhotoSource): Promise<PhotoPickResult> {
  // The system's library picker needs no permission.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'permission_denied' };
  }
  const launch =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { canceled, assets } = await launch(pickerOptions);
  await waitForDismissal();
  if (canceled) {
    return { status: 'cancelled' };
  }
  const base64 = assets[0]?.base64;
  return base64
    ? { status: 'success', bytes: new Uint8Array(toByteArray(base64)) }
    : { status: 'unavailable' };
}

export const nativePhotoPicker: PhotoPicker = {
  pickPhoto: (source) => launchPicker(source).catch(() => ({ status: 'unavailable' })),
};
