import { deleteTemporaryFile } from '../../services/deleteTemporaryFile';
import type { FileSystem } from '../../services/fileSystem';
import { deleteIfExists, listNamesIfExists } from './optionalPaths';

export interface TemporaryFiles {
  /** Adds the path that `write` filled to its result. Deletes the file when it rejects. */
  createFile<Result extends object>(
    name: string,
    write: (path: string) => Promise<Result>,
  ): Promise<Result & { path: string }>;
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
        return { ...(await write(path)), path };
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
