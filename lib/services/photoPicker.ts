export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; uri: string }
  | { status: 'canceled' }
  | { status: 'denied' }
  /** The device has no camera, or no app that takes photos. */
  | { status: 'unavailable' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Returns the URI of a photo taken while Android destroyed the activity, or null. */
  getPendingPhotoUri(): Promise<string | null>;
}
