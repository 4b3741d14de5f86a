import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';
import type { HapticEffect } from '../src/services/device';
import type {
  CameraSource,
  SampleId,
  SwitchId,
  TextSize,
} from './previewOptions';

interface PreviewState extends Record<SwitchId, boolean> {
  cameraSource: CameraSource;
  sampleId: SampleId;
  textSize: TextSize;
  /** A new object for each chosen file, even one with the same name. */
  cameraImage: { name: string } | null;
  cameraMessage: string | null;
  isPanelOpen: boolean;
  engineStatus: 'loading' | 'ready' | 'failed';
  hapticEffects: HapticEffect[];
}

export type PreviewStore = StoreApi<PreviewState>;

/** The part of the state that a reload resets. */
const TRANSIENT_STATE = {
  cameraMessage: null,
  isPanelOpen: false,
  engineStatus: 'loading',
  hapticEffects: [],
} satisfies Partial<PreviewState>;

export function createPreviewStore(): PreviewStore {
  return createStore(
    persist<PreviewState>(
      () => ({
        cameraSource: 'sample',
        sampleId: 'plainTag',
        textSize: '100%',
        cameraImage: null,
        cameraDenied: false,
        cameraMissing: false,
        photoLibraryDenied: false,
        lowSpace: false,
        diskFull: false,
        saveCancelled: false,
        ...TRANSIENT_STATE,
      }),
      {
        name: 'preview',
        partialize: state => ({ ...state, ...TRANSIENT_STATE }),
      },
    ),
  );
}

/** Deleting a stored file ends the simulated full disk, as it would a real one. */
export function freeDiskSpace(store: PreviewStore): void {
  store.setState({ diskFull: false });
}
