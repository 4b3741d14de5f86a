import { Mutex } from 'async-mutex';
import type { ScannedCode } from '../../src/modules/codes/types';
import type { Size } from '../../src/modules/geometry/types';
import { encodeJpeg, readPixels, type DrawingContext } from '../canvas';
import type { CameraSource, SampleId } from '../previewOptions';
import type { PreviewStore } from '../previewStore';
import { drawLabel } from '../samples/drawLabel';
import { SAMPLE_CODES } from '../samples/sampleCodes';
import { SAMPLE_TAGS } from '../samples/sampleTags';
import type { PreviewFileSystem } from '../services/fileSystem';
import type { BarcodeApi } from '../workers/barcode.worker';
import type { CallWorker } from '../workers/connectWorker';
import { drawPictureScene, drawSampleScene } from './drawScene';

/** Outside the app's directories, so that the app never deletes it. */
const CAMERA_IMAGE_PATH = '/camera-image';
const CAPTURE_QUALITY = 95;
const SAMPLES = { ...SAMPLE_TAGS, ...SAMPLE_CODES };
const FAILURE_MESSAGES: Record<CameraSource, string> = {
  sample: 'The built-in pictures did not load. Reload the page.',
  file: 'Your file is no longer stored. Choose it again.',
  webcam: 'No webcam is connected, or the browser blocked it.',
};

interface CameraSelection {
  cameraSource: CameraSource;
  sampleId: SampleId;
  cameraMissing: boolean;
}

export interface CameraSession {
  /** Whether the picture changes between calls of `drawScene`. */
  isLive: boolean;
  /** A view size that the picture fills without a letterbox. */
  naturalViewSize: Size;
  drawScene(viewSize: Size): DrawingContext;
  close(): void;
}

export interface CameraFeed {
  /** Resolves null when the selected source gives no picture. */
  openSession(selection: CameraSelection): Promise<CameraSession | null>;
  /** Resolves the path of a temporary JPEG. */
  saveScene(scene: DrawingContext): Promise<string>;
  decodeScene(scene: DrawingContext): Promise<ScannedCode | null>;
  /** Stores `file` and makes it the source, or reports that it is no image. */
  setCameraImage(file: File): Promise<void>;
}

async function openWebcamSession(): Promise<CameraSession> {
  const stream = await navigator.mediaDevices.getUserMedia({
    // A square picture at the view's width covers the framing box.
    video: { facingMode: 'environment', width: 720, height: 720 },
  });
  const close = () => stream.getTracks().forEach(track => track.stop());
  const video = document.createElement('video');
  video.muted = true;
  video.playsInline = true;
  video.srcObject = stream;
  try {
    await video.play();
  } catch (error) {
    close();
    throw error;
  }
  const getVideoSize = () => ({
    width: video.videoWidth,
    height: video.videoHeight,
  });
  return {
    isLive: true,
    naturalViewSize: getVideoSize(),
    drawScene: viewSize => drawPictureScene(viewSize, video, getVideoSize()),
    close,
  };
}

export function createCameraFeed(
  callBarcode: CallWorker<BarcodeApi>,
  fileSystem: PreviewFileSystem,
  store: PreviewStore,
): CameraFeed {
  /** Held while a chosen image is stored, so that no session reads its predecessor. */
  const imageLock = new Mutex();
  const sessionOpeners: Record<
    CameraSource,
    (sampleId: SampleId) => Promise<CameraSession>
  > = {
    async sample(sampleId) {
      const sample = SAMPLES[sampleId];
      const stock = sample && {
        productColor: sample.productColor,
        label: await drawLabel(sample, callBarcode),
      };
      return {
        isLive: false,
        naturalViewSize: { width: 390, height: 520 },
        drawScene: viewSize => drawSampleScene(viewSize, stock),
        close: () => stock?.label.close(),
      };
    },
    async file() {
      await imageLock.waitForUnlock();
      const bitmap = await createImageBitmap(
        await fileSystem.readBlob(CAMERA_IMAGE_PATH),
      );
      return {
        isLive: false,
        naturalViewSize: bitmap,
        drawScene: viewSize => drawPictureScene(viewSize, bitmap, bitmap),
        close: () => bitmap.close(),
      };
    },
    webcam: openWebcamSession,
  };

  return {
    async openSession({ cameraSource, sampleId, cameraMissing }) {
      if (cameraMissing) {
        return null;
      }
      try {
        return await sessionOpeners[cameraSource](sampleId);
      } catch {
        if (store.getState().cameraSource === cameraSource) {
          store.setState({ cameraMessage: FAILURE_MESSAGES[cameraSource] });
        }
        return null;
      }
    },
    saveScene: async scene =>
      fileSystem.writeTemporaryFile(
        await encodeJpeg(scene, CAPTURE_QUALITY),
        'jpg',
      ),
    decodeScene: scene => callBarcode(api => api.decodeCode(readPixels(scene))),
    setCameraImage: file =>
      imageLock.runExclusive(async () => {
        const { cameraSource, cameraImage } = store.getState();
        store.setState({
          cameraSource: 'file',
          cameraImage: { name: file.name },
          cameraMessage: null,
        });
        try {
          (await createImageBitmap(file)).close();
          await fileSystem.writeBlob(CAMERA_IMAGE_PATH, file);
        } catch {
          store.setState({
            cameraSource,
            cameraImage,
            cameraMessage: `${file.name} could not be opened as a picture. Try a JPEG or PNG.`,
            isPanelOpen: true,
          });
        }
      }),
  };
}
