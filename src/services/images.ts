import type { Size } from '../modules/geometry/types';

export interface ImageFile extends Size {
  path: string;
}

export interface ImageResizer {
  /**
   * Writes a new, upright JPEG without metadata to the temporary directory.
   * Never enlarges. `quality` is 0–100.
   */
  resizeImage(
    sourcePath: string,
    options: { maxEdge: number; quality: number },
  ): Promise<ImageFile>;
}

export type PhotoSource = 'camera' | 'gallery';

export type PhotoPickResult =
  | { status: 'picked'; path: string }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  /** A picked `path` is a temporary copy that the caller deletes. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}
