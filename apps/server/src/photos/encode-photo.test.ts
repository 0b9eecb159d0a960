import sharp from 'sharp';
import { expect, test } from 'vitest';
import { encodePhoto } from './encode-photo';
import { buildImage } from './testing/build-image';

const START_OF_FRAME_MARKER = Buffer.from([0xff, 0xc0]);

test.each(['jpeg', 'png', 'webp', 'gif'] as const)(
  'converts a %s file to a square JPEG',
  async (format) => {
    const file = await buildImage(60, 40).toFormat(format).toBuffer();

    const metadata = await sharp(await encodePhoto(file)).metadata();

    expect(metadata).toMatchObject({ format: 'jpeg', width: 40, height: 40 });
  },
);

test('scales a large photo down', async () => {
  const file = await buildImage(1200, 900).jpeg().toBuffer();

  expect(await sharp(await encodePhoto(file)).metadata()).toMatchObject({ width: 720 });
});

test('applies the EXIF rotation', async () => {
  const file = await buildImage().withMetadata({ orientation: 3 }).jpeg().toBuffer();

  const [topLeftBrightness] = await sharp(await encodePhoto(file))
    .raw()
    .toBuffer();

  expect(topLeftBrightness).toBeLessThan(10);
});

test('removes the metadata', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
  const file = await buildImage().withExif(exif).jpeg().toBuffer();

  expect(await sharp(await encodePhoto(file)).metadata()).not.toHaveProperty('exif');
});

test.each([
  ['an empty file', '', 'not_a_photo'],
  ['a PDF', '%PDF-1.7', 'not_a_photo'],
  ['a HEIC file', '\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'heic_unsupported'],
  ['an SVG file', '<?xml version="1.0"?><svg width="9" height="9"/>', 'svg_unsupported'],
])('refuses %s', async (_name, content, code) => {
  await expect(encodePhoto(Buffer.from(content))).rejects.toMatchObject({ code });
});

test('refuses a truncated photo', async () => {
  const file = await buildImage(400, 400).jpeg().toBuffer();

  await expect(encodePhoto(file.subarray(0, file.length / 2))).rejects.toMatchObject({
    code: 'photo_damaged',
  });
});

test('refuses a header that declares 100 megapixels', async () => {
  const file = await buildImage().jpeg().toBuffer();
  const heightOffset = file.indexOf(START_OF_FRAME_MARKER) + 5;
  file.writeUInt16BE(10_000, heightOffset);
  file.writeUInt16BE(10_000, heightOffset + 2);

  await expect(encodePhoto(file)).rejects.toMatchObject({ code: 'too_many_pixels' });
});
