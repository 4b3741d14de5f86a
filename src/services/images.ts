import type { Size } from '../modules/geometry/types';

interface ImageFile extends Size {
  path: string;
}

interface ResizeOptions {
  maxEdge: number;
  /** 0–100. */
  quality: number;
  /** Scales a smaller image up to `maxEdge`. Defaults to false. */
  canEnlarge?: boolean;
}

export interface ImageResizer {
  /** Writes a new, upright JPEG without metadata to the temporary directory. */
  resizeImage(sourcePath: string, options: ResizeOptions): Promise<ImageFile>;
}

export type PhotoSource = 'camera' | 'gallery';

export type PhotoPickResult =
  | { status: 'picked'; path: string }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  /** A picked `path` is a temporary copy that the caller deletes. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}
