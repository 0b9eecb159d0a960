import type { PhotoPicker } from '@daily-routine/mobile/src/platform/photo-picker';

/** Opens the browser's file dialog, unless `fakePicker` has been given a result other than `cancelled`. */
export function createFilePhotoPicker(fakePicker: PhotoPicker): PhotoPicker {
  return {
    async pickPhoto(source) {
      const fakeResult = await fakePicker.pickPhoto(source);
      const file = fakeResult.status === 'cancelled' ? await chooseImageFile() : undefined;
      return file === undefined
        ? fakeResult
        : { status: 'success', bytes: new Uint8Array(await file.arrayBuffer()) };
    },
  };
}

function chooseImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}
