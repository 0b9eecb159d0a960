import { join } from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/environment';
import { holdRequests } from '../support/requests';
import { defineFlow } from './support/define-flow';
import type { ScreenshotPhone } from './support/screenshot-phone';

const PHOTO_PATH = join(ROOT_DIRECTORY, 'apps/mobile/assets/icon.png');
const TEXT_FILE_PATH = join(ROOT_DIRECTORY, 'README.md');

async function openPicturePicker(phone: ScreenshotPhone): Promise<void> {
  await phone.openTab('More');
  await phone.pressButtons(/^Rewards/, /^Train museum/, 'Choose a picture');
}

async function addPhoto(phone: ScreenshotPhone, filePath: string): Promise<void> {
  const fileChooser = phone.waitForEvent('filechooser');
  await phone.pressButtons('Add photo');
  await (await fileChooser).setFiles(filePath);
}

async function failCamera(
  phone: ScreenshotPhone,
  status: 'permission_denied' | 'unavailable',
): Promise<void> {
  const fakes = await phone.device.getFakes();
  await fakes.evaluate(({ photoPicker }, result) => photoPicker.store.setState({ result }), {
    status,
  });
  await phone.pressButtons('Take photo');
}

defineFlow('photos', async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.parent);
  await openPicturePicker(phone);
  await phone.captureState('empty', 'A real photo');
  await addPhoto(phone, TEXT_FILE_PATH);
  await phone.captureState('not-a-photo', 'This file is not a photo');
  await addPhoto(phone, PHOTO_PATH);
  await phone.getByText('Your photos').waitFor({ state: 'hidden' });
  await phone.captureState('editor', 'Save reward');
  await phone.pressButtons('Save reward', /^Train museum/, 'Choose a picture');
  await phone.getByTestId('toast').waitFor({ state: 'hidden' });
  await phone.captureState('library', 'Your photos');
  await phone.pressButtons('Delete photo 1');
  await phone.captureState('confirm-deletion', 'It is the picture of');
  await phone.pressButtons('Cancel');
  await holdRequests(phone, /\/photos\//);
  await addPhoto(phone, PHOTO_PATH);
  await phone.captureState('uploading', 'Adding the photo');
});

defineFlow('photo failures', async ({ startPhone, demo }) => {
  const phone = await startPhone(demo.parent);
  await openPicturePicker(phone);
  await phone.waitForText('A real photo');
  await phone.device.setNetworkMode('offline');
  await addPhoto(phone, PHOTO_PATH);
  await phone.captureState('offline', /internet|connection/);
  await failCamera(phone, 'permission_denied');
  await phone.captureState('camera-denied', 'The camera is turned off');
  await failCamera(phone, 'unavailable');
  await phone.captureState('camera-unavailable', 'could not get that photo');
});
