import { MAX_PHOTO_PIXELS } from '@daily-routine/domain/photos/limits';
import sharp from 'sharp';
import { PhotoRefusedError } from './photo-refused-error';

/** The largest tile is about 240 points wide, on a screen with 3 pixels per point. */
const MAX_SIDE_PIXELS = 720;
const JPEG_QUALITY = 80;
const HEADER_BYTES = 1024;

/** The first bytes of JPEG, PNG, GIF and WebP files. */
const SUPPORTED_HEADER = /^(\xFF\xD8\xFF|\x89PNG|GIF8|RIFF.{4}WEBP)/s;
const HEIC_HEADER = /^.{4}ftyp(hei[cmsx]|hev[cmsx]|mif1|msf1)/s;

/** Runs before sharp, so that an upload never reaches its other decoders, such as the SVG one. */
function checkFormat(file: Buffer): void {
  const header = file.toString('latin1', 0, HEADER_BYTES);
  if (SUPPORTED_HEADER.test(header)) {
    return;
  }
  if (HEIC_HEADER.test(header)) {
    throw new PhotoRefusedError('heic_unsupported');
  }
  throw new PhotoRefusedError(header.includes('<svg') ? 'svg_unsupported' : 'not_a_photo');
}

function throwDamagedError(): never {
  throw new PhotoRefusedError('photo_damaged');
}

/**
 * Converts `file` to an upright, square JPEG. sharp writes no metadata, so the position at which
 * the photo was taken is not stored.
 * @throws PhotoRefusedError if `file` is not a usable photo.
 */
export async function encodePhoto(file: Buffer): Promise<Buffer> {
  checkFormat(file);
  // The pixel limit is checked below, from the header, so that its refusal has a code of its own.
  const image = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwDamagedError);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new PhotoRefusedError('too_many_pixels');
  }
  const side = Math.min(width, height, MAX_SIDE_PIXELS);
  return image
    .resize(side, side, { fit: 'cover' })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwDamagedError);
}
