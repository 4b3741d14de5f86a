import type { FileSystem } from '../../services/fileSystem';

export async function listNamesIfExists(
  fileSystem: FileSystem,
  directory: string,
): Promise<string[]> {
  return (await fileSystem.exists(directory))
    ? fileSystem.listNames(directory)
    : [];
}

export async function deleteIfExists(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  if (await fileSystem.exists(path)) {
    await fileSystem.deletePath(path);
  }
}

/** Resolves 0 for a missing file. */
export async function getSizeIfExists(
  fileSystem: FileSystem,
  path: string,
): Promise<number> {
  return (await fileSystem.exists(path)) ? fileSystem.getFileSize(path) : 0;
}
