import type { ComponentType, Ref } from 'react';
import type { ScannedCode } from '../modules/codes/types';
import type { Point } from '../modules/geometry/types';

export interface CameraHandle {
  /** Resolves the path of a temporary image file that the caller deletes. */
  capturePhoto(): Promise<string>;
  /**
   * Like `capturePhoto`, but copies the preview's current frame: fast, silent
   * and of the preview's resolution. The file can have an EXIF orientation.
   */
  captureSnapshot(): Promise<string>;
  /** `point` is in view coordinates. Does nothing on a fixed-focus device. */
  focusAt(point: Point): Promise<void>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onReady(capabilities: { hasTorch: boolean }): void;
  /** Called when there is no camera or its session fails. */
  onUnavailable(): void;
  /** Called when the session has stopped after `isActive` became false. */
  onStopped?(): void;
  /** Enables code scanning instead of capture. Repeats while a code is visible. */
  onCodeScanned?(code: ScannedCode): void;
}

export interface Camera {
  /** Reads the permission without prompting. */
  hasPermission(): boolean;
  /** Prompts if the system still allows it; resolves whether access is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Fills its parent and scales the picture with `cover`. */
  View: ComponentType<CameraViewProps>;
}
