import type { PhotoPicker, PhotoPickResult } from '../../src/services/images';
import type { CameraFeed } from '../camera/cameraFeed';
import type { PreviewStore } from '../previewStore';
import { chooseFile } from './chooseFile';
import type { PreviewFileSystem } from './fileSystem';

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
    const scene = session.drawScene(session.naturalViewSize);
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
