import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  mkdir,
  moveFile,
  readDir,
  unlink,
} from 'react-native-fs';
import { splitPath } from './fileUri';

export const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary`;

/**
 * The names under which the resizer and both pickers write their output, and
 * the directory into which iOS imports a picked document.
 */
const LIBRARY_OUTPUT_NAME =
  /^(rn_image_picker_lib_temp_)?[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(\.\w+)?$|-Inbox$/i;

/** Call before each use: the system may purge the cache while the app runs. */
export function makeTemporaryDirectory(): Promise<void> {
  return mkdir(TEMPORARY_DIRECTORY);
}

/** Resolves the new path. Deletes `sourcePath` when it cannot be moved. */
export async function moveToTemporaryDirectory(
  sourcePath: string,
): Promise<string> {
  const destinationPath = `${TEMPORARY_DIRECTORY}/${splitPath(sourcePath).name}`;
  try {
    await makeTemporaryDirectory();
    await moveFile(sourcePath, destinationPath);
    return destinationPath;
  } catch (error) {
    await deleteLibraryOutput(sourcePath);
    throw error;
  }
}

/** Never rejects: `deleteOrphanedLibraryOutput` retries at the next launch. */
export function deleteLibraryOutput(path: string): Promise<void> {
  return unlink(path).catch(() => undefined);
}

/**
 * Deletes output that an earlier process did not move, as happens when Android
 * kills the app while the system camera is open. Never rejects.
 */
export async function deleteOrphanedLibraryOutput(): Promise<void> {
  const directories = new Set([CachesDirectoryPath, TemporaryDirectoryPath]);
  for (const directory of directories) {
    const entries = await readDir(directory).catch(() => []);
    await Promise.all(
      entries
        .filter(({ name }) => LIBRARY_OUTPUT_NAME.test(name))
        .map(({ path }) => deleteLibraryOutput(path)),
    );
  }
}
