export type PhotoSource = 'library' | 'camera';

export type PhotoPickResult =
  | { status: 'success'; bytes: Uint8Array<ArrayBuffer> }
  | { status: 'cancelled' | 'permission_denied' | 'unavailable' };

export interface PhotoPicker {
  /** Lets the user choose or take one photo, delivered as JPEG and never as HEIC. Never rejects. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}
