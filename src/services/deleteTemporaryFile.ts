import type { FileSystem } from './fileSystem';

/** Never rejects: start-up empties the temporary directory, which retries the deletion. */
export function deleteTemporaryFile(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  return fileSystem.deletePath(path).catch(() => undefined);
}
