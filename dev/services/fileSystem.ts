import { Mutex } from 'async-mutex';
import type { FileSystem } from '../../src/services/fileSystem';
import { freeDiskSpace, type PreviewStore } from '../previewStore';
import type { CallWorker } from '../workers/connectWorker';
import type { FilesApi } from '../workers/files.worker';
import { createObjectUrlCache } from './objectUrls';

const DOCUMENT_DIRECTORY = '/documents';
const TEMPORARY_DIRECTORY = '/temporary';
/** Enough for the database, but not for a photo. */
const LOW_SPACE_BYTES = 5_000_000;

export interface PreviewFileSystem extends FileSystem {
  /** Throws while the panel simulates a full disk. */
  assertFreeSpace(): void;
  readBlob(path: string): Promise<Blob>;
  writeBlob(path: string, blob: Blob): Promise<void>;
  /** Resolves the path of a new file in the temporary directory. */
  writeTemporaryFile(blob: Blob, extension: string): Promise<string>;
}

/** A file system on the origin private file system (OPFS). */
export function createFileSystem(
  callFiles: CallWorker<FilesApi>,
  store: PreviewStore,
): PreviewFileSystem {
  // OPFS rejects an operation on a file that another has locked, so calls queue.
  const queue = new Mutex();
  const directoriesCreated = callFiles(api =>
    Promise.all([
      api.makeDirectory(DOCUMENT_DIRECTORY),
      api.makeDirectory(TEMPORARY_DIRECTORY),
    ]),
  );
  const enqueueCall: CallWorker<FilesApi> = request =>
    queue.runExclusive(() => directoriesCreated.then(() => callFiles(request)));
  const readBlob = (path: string) => enqueueCall(api => api.readBlob(path));
  const imageUrls = createObjectUrlCache(readBlob);

  function assertFreeSpace() {
    if (store.getState().diskFull) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
  }

  function writeBlob(path: string, blob: Blob) {
    return enqueueCall(api => api.writeBlob(path, blob));
  }

  function readBytes(path: string, offset: number, length: number) {
    return enqueueCall(api => api.readBytes(path, offset, length));
  }

  async function appendBytes(path: string, bytes: Uint8Array) {
    assertFreeSpace();
    imageUrls.invalidatePath(path);
    await enqueueCall(api => api.appendBytes(path, bytes));
  }

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    temporaryDirectory: TEMPORARY_DIRECTORY,
    assertFreeSpace,
    readBlob,
    writeBlob,
    async writeTemporaryFile(blob, extension) {
      const path = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}.${extension}`;
      await writeBlob(path, blob);
      return path;
    },
    makeDirectory: path => enqueueCall(api => api.makeDirectory(path)),
    listNames: directory => enqueueCall(api => api.listNames(directory)),
    exists: path => enqueueCall(api => api.exists(path)),
    moveFile(sourcePath, destinationPath) {
      imageUrls.invalidatePath(sourcePath);
      imageUrls.invalidatePath(destinationPath);
      return enqueueCall(api => api.moveFile(sourcePath, destinationPath));
    },
    async deletePath(path) {
      imageUrls.invalidatePath(path);
      await enqueueCall(api => api.deletePath(path));
      if (path.startsWith(DOCUMENT_DIRECTORY)) {
        freeDiskSpace(store);
      }
    },
    getFileSize: path => enqueueCall(api => api.getFileSize(path)),
    getFileDigest: path => enqueueCall(api => api.getFileDigest(path)),
    readBytes,
    appendBytes,
    appendFileRange: async (destinationPath, { path, offset, length }) =>
      appendBytes(destinationPath, await readBytes(path, offset, length)),
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      const { diskFull, lowSpace } = store.getState();
      return diskFull ? 0 : lowSpace ? LOW_SPACE_BYTES : quota - usage;
    },
    getImageUri: async (path, revision) =>
      `${await imageUrls.getUrl(path)}#v=${revision}`,
  };
}
