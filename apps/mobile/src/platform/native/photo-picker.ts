import * as ImagePicker from 'expo-image-picker';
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

async function launchPicker(source: PhotoSource): Promise<PhotoPickResult> {
  // The system's library picker needs no permission.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'permission_denied' };
  }
  const launch =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { canceled, assets } = await launch(pickerOptions);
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
