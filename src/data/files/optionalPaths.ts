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
