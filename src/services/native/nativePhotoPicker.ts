import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { Camera } from '../camera';
import type { PhotoPicker } from '../images';
import { convertUriToPath } from './fileUri';
import { moveToTemporaryDirectory } from './temporaryFiles';

export function createNativePhotoPicker(camera: Camera): PhotoPicker {
  return {
    async pickPhoto(source) {
      // Without the permission, Android reports `others` and iOS shows no picture.
      if (source === 'camera' && !(await camera.requestPermission())) {
        return { status: 'denied' };
      }
      const launchPicker =
        source === 'camera' ? launchCamera : launchImageLibrary;
      const { assets, didCancel, errorCode } = await launchPicker({
        mediaType: 'photo',
        // Otherwise iOS can deliver HEIC data under a .jpg name.
        assetRepresentationMode: 'compatible',
      });
      if (didCancel) {
        return { status: 'cancelled' };
      }
      const uri = assets?.[0]?.uri;
      if (!uri) {
        return {
          status: errorCode === 'permission' ? 'denied' : 'unavailable',
        };
      }
      const path = await moveToTemporaryDirectory(convertUriToPath(uri));
      return { status: 'picked', path };
    },
  };
}
