import { describeEachPlatform, nativeModules } from './mocks/nativeModules';
import { createNativeCamera } from '../../src/services/native/nativeCamera';
import { createNativePhotoPicker } from '../../src/services/native/nativePhotoPicker';
import { TEMPORARY_DIRECTORY } from '../../src/services/native/temporaryFiles';
import {
  CONTAINER,
  CONTAINER_URI,
  listFilePaths,
  writeFile,
} from './mocks/fileModule';

const { CameraView, ImagePicker } = nativeModules;
const { pickPhoto } = createNativePhotoPicker(createNativeCamera());
const LAUNCHERS = {
  camera: ImagePicker.launchCamera,
  gallery: ImagePicker.launchImageLibrary,
};

function setResponse(source, response) {
  LAUNCHERS[source].mockImplementation((_options, callback) =>
    callback(response),
  );
}

beforeEach(() => {
  CameraView.requestCameraPermission.mockResolvedValue('granted');
});

describeEachPlatform(platform => {
  test.each(['camera', 'gallery'])(
    'moves a %s photo to the temporary directory',
    async source => {
      const [directory, name] = {
        android: ['Caches', 'rn_image_picker_lib_temp_1.jpg'],
        ios: ['tmp', 'A1.jpg'],
      }[platform];
      writeFile(`${CONTAINER}/${directory}/${name}`);
      setResponse(source, {
        assets: [
          {
            uri: `${CONTAINER_URI}/${directory}/${name}`,
            fileName: 'IMG_1.jpg',
          },
        ],
      });

      const path = `${TEMPORARY_DIRECTORY}/${name}`;
      expect(await pickPhoto(source)).toEqual({ status: 'picked', path });
      expect(listFilePaths()).toEqual([path]);
      expect(LAUNCHERS[source].mock.calls[0][0]).toMatchObject({
        mediaType: 'photo',
        assetRepresentationMode: 'compatible',
        includeExtra: false,
        saveToPhotos: false,
      });
    },
  );
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'unavailable'],
  [{ assets: [] }, 'unavailable'],
])('reports %j as %s', async (response, status) => {
  setResponse('camera', response);
  expect(await pickPhoto('camera')).toEqual({ status });
});

test('a refused camera permission blocks the camera but not the gallery', async () => {
  CameraView.requestCameraPermission.mockResolvedValue('denied');
  setResponse('gallery', { didCancel: true });

  expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCamera).not.toHaveBeenCalled();
  expect(await pickPhoto('gallery')).toEqual({ status: 'cancelled' });
});
