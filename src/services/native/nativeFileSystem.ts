import * as RNFS from 'react-native-fs';
import type { FileRange, FileSystem } from '../fileSystem';
import { createBase64Transfers } from './base64Transfers';
import { DOCUMENT_DIRECTORY } from './dataDirectories';
import { convertPathToUri } from './fileUri';
import { assertFreeSpace, getFreeBytes } from './freeSpace';
import { TEMPORARY_DIRECTORY, makeTemporaryDirectory } from './temporaryFiles';

async function restorePurgedDirectory(path: string): Promise<void> {
  if (path.startsWith(TEMPORARY_DIRECTORY)) {
    await makeTemporaryDirectory();
  }
}

async function readBase64({ path, offset, length }: FileRange) {
  // With length=0, iOS would read to the end of the file.
  return length === 0 ? '' : RNFS.read(path, length, offset, 'base64');
}

async function appendBase64(path: string, base64: string): Promise<void> {
  try {
    await restorePurgedDirectory(path);
    await RNFS.appendFile(path, base64, 'base64');
  } catch (error) {
    // iOS reports a full disk as ENOENT, or as an error without a cause.
    await assertFreeSpace();
    throw error;
  }
}

export function createNativeFileSystem(): FileSystem {
  return {
    ...createBase64Transfers({ readBase64, appendBase64 }),
    documentDirectory: DOCUMENT_DIRECTORY,
    temporaryDirectory: TEMPORARY_DIRECTORY,
    makeDirectory: path => RNFS.mkdir(path),
    exists: RNFS.exists,
    deletePath: RNFS.unlink,
    getFileSize: async path => (await RNFS.stat(path)).size,
    getFileDigest: path => RNFS.hash(path, 'sha256'),
    getFreeBytes,
    getImageUri: async (path, revision) =>
      `${convertPathToUri(path)}?v=${revision}`,

    async listNames(directory) {
      await restorePurgedDirectory(directory);
      return RNFS.readdir(directory);
    },

    async moveFile(sourcePath, destinationPath) {
      await restorePurgedDirectory(destinationPath);
      // Android would overwrite the destination.
      if (await RNFS.exists(destinationPath)) {
        throw new Error(`EEXIST: destinationPath exists: ${destinationPath}`);
      }
      await RNFS.moveFile(sourcePath, destinationPath);
    },
  };
}
