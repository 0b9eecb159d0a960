import sharp, { type Sharp } from 'sharp';

/** Builds an image whose left half is white and whose right half is black. */
export function buildImage(width = 40, height = 40): Sharp {
  const halfWidth = width / 2;
  return sharp({ create: { width: halfWidth, height, channels: 3, background: 'white' } }).extend({
    right: halfWidth,
    background: 'black',
  });
}
