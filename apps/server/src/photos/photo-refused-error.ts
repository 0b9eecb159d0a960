import { photoRefusalMessages, type PhotoRefusalCode } from '@daily-routine/domain/photos/limits';
import { HttpError } from '../http/errors';

const statusCodes: Record<PhotoRefusalCode, number> = {
  photo_limit_reached: 409,
  photo_too_large: 413,
  not_a_photo: 415,
  heic_unsupported: 415,
  svg_unsupported: 415,
  too_many_pixels: 422,
  photo_damaged: 422,
};

export class PhotoRefusedError extends HttpError {
  constructor(code: PhotoRefusalCode) {
    super(statusCodes[code], code, photoRefusalMessages[code]);
  }
}
