import { describeEachPlatform } from './mocks/nativeModules';
import { createNativeFileSystem } from '../../src/services/native/nativeFileSystem';
import {
  deleteOrphanedLibraryOutput,
  moveToTemporaryDirectory,
} from '../../src/services/native/temporaryFiles';
import {
  CONTAINER,
  CONTAINER_URI,
  disk,
  fileModule,
  listFilePaths,
  writeFile,
} from './mocks/fileModule';

const fileSystem = createNativeFileSystem();
const { temporaryDirectory } = fileSystem;
const path = `${temporaryDirectory}/backup.zip`;

describeEachPlatform(() => {
  test('appends and reads every byte value', async () => {
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
    await fileSystem.appendBytes(path, bytes.subarray(0, 100));
    await fileSystem.appendBytes(path, bytes.subarray(100));

    expect(await fileSystem.getFileSize(path)).toBe(256);
    expect(await fileSystem.readBytes(path, 0, 256)).toEqual(bytes);
    expect([...(await fileSystem.readBytes(path, 99, 2))]).toEqual([99, 100]);
    expect(await fileSystem.readBytes(path, 99, 0)).toHaveLength(0);
  });

  test('appends a range of another file, and nothing for an empty range', async () => {
    const sourcePath = `${CONTAINER}/Documents/a.jpg`;
    writeFile(sourcePath, 'abcdefg');
    for (const [offset, length] of [
      [1, 4],
      [2, 0],
      [6, 1],
    ]) {
      await fileSystem.appendFileRange(path, {
        path: sourcePath,
        offset,
        length,
      });
    }
    expect(String(disk.entries.get(path))).toBe('bcdeg');
  });

  test('the digest is the SHA-256 of the content', async () => {
    writeFile(path, 'abc');
    expect(await fileSystem.getFileDigest(path)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('moves a file, but never over another', async () => {
    const photoPath = `${fileSystem.documentDirectory}/a.jpg`;
    await fileSystem.makeDirectory(fileSystem.documentDirectory);
    writeFile(path, 'first');
    await fileSystem.moveFile(path, photoPath);
    expect(await fileSystem.exists(path)).toBe(false);

    writeFile(path, 'second');
    await expect(fileSystem.moveFile(path, photoPath)).rejects.toThrow(
      'EEXIST',
    );
    expect(String(disk.entries.get(photoPath))).toBe('first');
  });

  test('restores the temporary directory after a purge', async () => {
    expect(await fileSystem.listNames(temporaryDirectory)).toEqual([]);
    await fileSystem.deletePath(temporaryDirectory);
    await fileSystem.appendBytes(path, Uint8Array.of(1));
    expect(await fileSystem.listNames(temporaryDirectory)).toEqual([
      'backup.zip',
    ]);
  });

  test('rejects for any other missing path', async () => {
    await expect(fileSystem.listNames('/missing')).rejects.toThrow('ENOENT');
    await expect(fileSystem.deletePath('/missing')).rejects.toThrow('ENOENT');
    await expect(
      fileSystem.appendBytes('/missing/a', Uint8Array.of(1)),
    ).rejects.toThrow('ENOENT');
  });

  test('reports a full disk as ENOSPC', async () => {
    disk.freeBytes = 0;
    expect(await fileSystem.getFreeBytes()).toBe(0);
    await expect(
      fileSystem.appendBytes(path, Uint8Array.of(1)),
    ).rejects.toThrow('ENOSPC');
  });
});

test('an image URI carries the revision', async () => {
  expect(await fileSystem.getImageUri(`${CONTAINER}/a.jpg`, 3)).toBe(
    `${CONTAINER_URI}/a.jpg?v=3`,
  );
});

test('library output that cannot be moved is deleted', async () => {
  writeFile(`${CONTAINER}/tmp/a.jpg`);
  jest.spyOn(fileModule, 'moveFile').mockRejectedValueOnce(new Error('EIO'));
  await expect(
    moveToTemporaryDirectory(`${CONTAINER}/tmp/a.jpg`),
  ).rejects.toThrow('EIO');
  expect(listFilePaths()).toEqual([]);
});

test('output of a killed process is deleted, and other cache files stay', async () => {
  const uuid = '3f2b8c1e-9a4d-4e6f-b7a0-5c1d2e3f4a5b';
  for (const directory of [`Caches/${uuid}`, 'tmp/app.tagtally-Inbox']) {
    await fileSystem.makeDirectory(`${CONTAINER}/${directory}`);
    writeFile(`${CONTAINER}/${directory}/backup.zip`);
  }
  writeFile(`${CONTAINER}/Caches/rn_image_picker_lib_temp_${uuid}.jpg`);
  writeFile(`${CONTAINER}/Caches/${uuid}.JPEG`);
  writeFile(`${CONTAINER}/tmp/${uuid.toUpperCase()}.png`);
  writeFile(`${CONTAINER}/Caches/Cache.db`);

  await deleteOrphanedLibraryOutput();

  expect(listFilePaths()).toEqual([`${CONTAINER}/Caches/Cache.db`]);
});
