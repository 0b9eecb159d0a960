const MAX_PHOTO_MEGABYTES = 15;
const MAX_PHOTO_MEGAPIXELS = 70;

export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_PIXELS = MAX_PHOTO_MEGAPIXELS * 1_000_000;
export const MAX_PHOTO_COUNT = 200;

/** Why an upload was refused, by error code, as text for the user. */
export const photoRefusalMessages = {
  photo_too_large: `This file is bigger than ${MAX_PHOTO_MEGABYTES} MB. Choose a smaller photo.`,
  too_many_pixels: `This photo has more than ${MAX_PHOTO_MEGAPIXELS} megapixels. Choose a smaller copy of it.`,
  not_a_photo: 'This file is not a photo that we can use. Choose a JPEG, PNG, WebP or GIF.',
  heic_unsupported: 'This photo is in the HEIC format. Save it as a JPEG, then add that.',
  svg_unsupported: 'This file is an SVG drawing. Save it as a PNG, then add that.',
  photo_damaged: 'This photo is damaged, so it could not be opened. Choose another one.',
  photo_limit_reached: `You can have up to ${MAX_PHOTO_COUNT} photos. Delete one first.`,
};
export type PhotoRefusalCode = keyof typeof photoRefusalMessages;
