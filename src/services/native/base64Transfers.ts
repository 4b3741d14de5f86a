import { fromByteArray, toByteArray } from 'base64-js';
import type { FileRange, FileSystem } from '../fileSystem';

interface Base64Files {
  readBase64(range: FileRange): Promise<string>;
  appendBase64(path: string, base64: string): Promise<void>;
}

/** react-native-fs exchanges content as base64, which a copy need not decode. */
export function createBase64Transfers({
  readBase64,
  appendBase64,
}: Base64Files): Pick<
  FileSystem,
  'readBytes' | 'appendBytes' | 'appendFileRange'
> {
  return {
    readBytes: async (path, offset, length) =>
      toByteArray(await readBase64({ path, offset, length })),
    appendBytes: (path, bytes) => appendBase64(path, fromByteArray(bytes)),
    appendFileRange: async (path, source) =>
      appendBase64(path, await readBase64(source)),
  };
}
