import type { IsoDateTime } from './entities';

/** A stored or unsaved photo as the gallery and the viewer show it. */
export interface GalleryPhoto {
  id: string;
  /** Null when the file is missing. */
  uri: string | null;
  /** Null until the photo is saved. */
  takenAt: IsoDateTime | null;
  /** Null in a read-only project. */
  onDelete: (() => void) | null;
}
