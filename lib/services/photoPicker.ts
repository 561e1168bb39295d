export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; uri: string } | { status: 'canceled' } | { status: 'denied' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Returns the URI of a photo taken while Android destroyed the activity, or null. */
  getPendingPhotoUri(): Promise<string | null>;
}
