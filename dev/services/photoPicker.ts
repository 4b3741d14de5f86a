import type { PhotoPicker, PhotoPickResult } from '../../src/services/images';
import type { CameraFeed } from '../camera/cameraFeed';
import type { PreviewStore } from '../previewStore';
import { chooseFile } from './chooseFile';
import type { PreviewFileSystem } from './fileSystem';

/** The system camera takes 3:4 photos. */
const VIEWFINDER_SIZE = { width: 390, height: 520 };

export function createPhotoPicker(
  feed: CameraFeed,
  fileSystem: PreviewFileSystem,
  store: PreviewStore,
): PhotoPicker {
  async function takePhoto(): Promise<PhotoPickResult> {
    if (store.getState().cameraDenied) {
      return { status: 'denied' };
    }
    const session = await feed.openSession(store.getState());
    if (!session) {
      return { status: 'unavailable' };
    }
    const scene = session.drawScene(VIEWFINDER_SIZE);
    session.close();
    return { status: 'picked', path: await feed.saveScene(scene) };
  }

  async function pickFromGallery(): Promise<PhotoPickResult> {
    if (store.getState().photoLibraryDenied) {
      return { status: 'denied' };
    }
    const file = await chooseFile('image/*');
    return file
      ? {
          status: 'picked',
          path: await fileSystem.writeTemporaryFile(file, 'jpg'),
        }
      : { status: 'cancelled' };
  }

  return {
    pickPhoto: source =>
      source === 'camera' ? takePhoto() : pickFromGallery(),
  };
}
