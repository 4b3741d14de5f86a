import { getPhotoFileName } from '../../modules/backup/itemRecord';
import type { Item } from '../../modules/trips/types';
import { deleteTemporaryFile } from '../../services/deleteTemporaryFile';
import type { FileSystem } from '../../services/fileSystem';
import type { Services } from '../../services/services';
import type { SqlConnection } from '../../services/sql';
import { getPhotoDirectory } from '../database/generations';
import { ignoreError, StorageError } from '../errors';
import { selectValues } from '../rows/statements';
import { deleteIfExists, listNamesIfExists } from './optionalPaths';

type PhotoVersion = Pick<Item, 'id' | 'photoRevision'>;

const RESIZE_OPTIONS = { maxEdge: 1280, quality: 80 };
/** Leaves room for the item's row. */
const MIN_FREE_BYTES_FOR_PHOTO = 10_000_000;

export interface PhotoFiles {
  getPath(fileName: string): string;
  stageImage(photo: PhotoVersion, sourcePath: string): Promise<void>;
  /** Resolves the free path at which to write `photo` before its row commits. */
  prepareStagedPath(photo: PhotoVersion): Promise<string>;
  /**
   * Moves each staged file whose revision is committed into position and
   * deletes the others. A failure is retried by the next call.
   */
  resolveStagedFiles(): Promise<void>;
  /** Never rejects: a file that remains is an orphan. */
  deleteFile(fileName: string): Promise<void>;
  /** Exempts a deleted item's photo from `deleteOrphans`, for Undo. */
  retainFile(fileName: string): void;
  deleteOrphans(): Promise<void>;
  /** Deletes the photos of `rescuedGeneration` that a rescue has copied here. */
  deleteOriginals(rescuedGeneration: number): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

export async function listPhotoFileNames(
  fileSystem: FileSystem,
  generation: number,
): Promise<string[]> {
  const directory = getPhotoDirectory(fileSystem, generation);
  const names = await listNamesIfExists(fileSystem, directory);
  return names.filter(name => name.endsWith('.jpg'));
}

export function createPhotoFiles(
  { fileSystem, imageResizer }: Pick<Services, 'fileSystem' | 'imageResizer'>,
  database: SqlConnection,
  generation: number,
): PhotoFiles {
  const directory = getPhotoDirectory(fileSystem, generation);
  const stagingDirectory = `${directory}/staging`;
  const retainedFileNames = new Set<string>();
  const getPath = (fileName: string) => `${directory}/${fileName}`;
  const deleteFile = (fileName: string) =>
    fileSystem.deletePath(getPath(fileName)).catch(ignoreError);

  async function prepareStagedPath({ id, photoRevision }: PhotoVersion) {
    const path = `${stagingDirectory}/${id}.${photoRevision}`;
    await fileSystem.makeDirectory(stagingDirectory);
    await deleteIfExists(fileSystem, path);
    return path;
  }

  /** The `names` that are not the `nameExpression` of an item with a photo. */
  function findUnreferencedNames(names: string[], nameExpression: string) {
    return selectValues<string>(
      database,
      `SELECT value FROM json_each(?) WHERE NOT EXISTS (
         SELECT 1 FROM items
         WHERE id = substr(value, 1, instr(value, '.') - 1)
           AND photoFileName IS NOT NULL AND value = ${nameExpression})`,
      [JSON.stringify(names)],
    );
  }

  return {
    getPath,
    deleteFile,
    prepareStagedPath,
    retainFile: fileName => retainedFileNames.add(fileName),
    deleteAllFiles: () => deleteIfExists(fileSystem, directory),

    async stageImage(photo, sourcePath) {
      const freeBytes = await fileSystem.getFreeBytes();
      if (freeBytes < MIN_FREE_BYTES_FOR_PHOTO) {
        throw new StorageError(
          'diskFull',
          `freeBytes must be at least ${MIN_FREE_BYTES_FOR_PHOTO}, received ${freeBytes}`,
        );
      }
      const stagedPath = await prepareStagedPath(photo);
      const image = await imageResizer.resizeImage(sourcePath, RESIZE_OPTIONS);
      await fileSystem.moveFile(image.path, stagedPath).catch(async error => {
        await deleteTemporaryFile(fileSystem, image.path);
        throw error;
      });
    },

    async resolveStagedFiles() {
      const names = await listNamesIfExists(fileSystem, stagingDirectory);
      if (names.length === 0) {
        return;
      }
      const uncommittedNames = new Set(
        await findUnreferencedNames(names, "id || '.' || photoRevision"),
      );
      for (const name of names) {
        const stagedPath = `${stagingDirectory}/${name}`;
        if (uncommittedNames.has(name)) {
          await fileSystem.deletePath(stagedPath);
        } else {
          const path = getPath(getPhotoFileName(name.replace(/\.\d+$/, '')));
          await deleteIfExists(fileSystem, path);
          await fileSystem.moveFile(stagedPath, path);
        }
      }
    },

    async deleteOriginals(rescuedGeneration) {
      const sourceDirectory = getPhotoDirectory(fileSystem, rescuedGeneration);
      for (const name of await listPhotoFileNames(fileSystem, generation)) {
        await deleteIfExists(fileSystem, `${sourceDirectory}/${name}`);
      }
    },

    async deleteOrphans() {
      const names = await listPhotoFileNames(fileSystem, generation);
      for (const name of await findUnreferencedNames(names, 'photoFileName')) {
        if (!retainedFileNames.has(name)) {
          await deleteFile(name);
        }
      }
    },
  };
}
