import { deleteTemporaryFile } from '../../services/deleteTemporaryFile';
import type { FileSystem } from '../../services/fileSystem';
import { deleteIfExists, listNamesIfExists } from './optionalPaths';

export interface TemporaryFiles {
  /** Resolves the path that `write` filled. Deletes the file when `write` rejects. */
  createFile(
    name: string,
    write: (path: string) => Promise<void>,
  ): Promise<string>;
  /** Deletes only the files that existed before this launch. */
  deleteStaleFiles(): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

export async function openTemporaryFiles(
  fileSystem: FileSystem,
): Promise<TemporaryFiles> {
  const directory = fileSystem.temporaryDirectory;
  await fileSystem.makeDirectory(directory);
  const staleNames = new Set(await fileSystem.listNames(directory));

  return {
    async createFile(name, write) {
      const path = `${directory}/${name}`;
      // The system can purge the directory while the app runs.
      await fileSystem.makeDirectory(directory);
      await deleteIfExists(fileSystem, path);
      staleNames.delete(name);
      try {
        await write(path);
        return path;
      } catch (error) {
        await deleteTemporaryFile(fileSystem, path);
        throw error;
      }
    },
    async deleteStaleFiles() {
      for (const name of staleNames) {
        await deleteTemporaryFile(fileSystem, `${directory}/${name}`);
      }
      staleNames.clear();
    },
    async deleteAllFiles() {
      for (const name of await listNamesIfExists(fileSystem, directory)) {
        await deleteIfExists(fileSystem, `${directory}/${name}`);
      }
    },
  };
}
