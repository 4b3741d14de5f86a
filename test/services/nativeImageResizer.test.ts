import { describeEachPlatform, nativeModules } from './mocks/nativeModules';
import { createNativeImageResizer } from '../../src/services/native/nativeImageResizer';
import { TEMPORARY_DIRECTORY } from '../../src/services/native/temporaryFiles';
import {
  CONTAINER,
  CONTAINER_URI,
  createNativeError,
  disk,
  listFilePaths,
  writeFile,
} from './mocks/fileModule';

const { createResizedImage } = nativeModules.ImageResizer;

const resizeImage = () =>
  createNativeImageResizer().resizeImage(`${CONTAINER}/source.jpg`, {
    maxEdge: 1280,
    quality: 80,
  });

describeEachPlatform(platform => {
  test('canEnlarge turns off onlyScaleDown', async () => {
    const path = `${CONTAINER}/Caches/output.jpg`;
    writeFile(path);
    createResizedImage.mockResolvedValue({ path, width: 600, height: 800 });
    await createNativeImageResizer().resizeImage(`${CONTAINER}/source.jpg`, {
      maxEdge: 800,
      quality: 80,
      canEnlarge: true,
    });
    expect(createResizedImage.mock.lastCall.slice(5, 7)).toEqual([
      'contain',
      false,
    ]);
  });

  test('scales a file URI down, without metadata, into the temporary directory', async () => {
    const name = { android: 'output.JPEG', ios: 'OUTPUT.jpg' }[platform];
    const path = `${CONTAINER}/Caches/${name}`;
    const uri = `${CONTAINER_URI}/Caches/${name}`;
    writeFile(path);
    createResizedImage.mockResolvedValue({
      path,
      uri,
      name,
      size: 7,
      width: 960,
      height: 1280,
    });

    const image = await resizeImage();

    expect(createResizedImage).toHaveBeenCalledWith(
      `${CONTAINER_URI}/source.jpg`,
      1280,
      1280,
      'JPEG',
      80,
      'contain',
      true,
      0,
      null,
      false,
    );
    expect(image).toEqual({
      path: `${TEMPORARY_DIRECTORY}/${name}`,
      width: 960,
      height: 1280,
    });
    expect(listFilePaths()).toEqual([image.path]);
  });

  test('rejects for an undecodable image', async () => {
    const error = {
      android: createNativeError(
        'EUNSPECIFIED',
        'Unable to load source image from path',
      ),
      ios: createNativeError(
        'ImageResizer',
        "Can't retrieve the file from the path.",
      ),
    }[platform];
    createResizedImage.mockRejectedValue(error);
    await expect(resizeImage()).rejects.toBe(error);
  });
});

test('rejects on a nearly full disk before it writes', async () => {
  disk.freeBytes = 1024 * 1024;
  await expect(resizeImage()).rejects.toThrow('ENOSPC');
  expect(createResizedImage).not.toHaveBeenCalled();
});
