import type { FileSystem } from '../../services/fileSystem';
import type { Services } from '../../services/services';
import { listNamesIfExists } from '../files/optionalPaths';

export type GenerationServices = Pick<Services, 'sqlDriver' | 'fileSystem'>;

/** Matches a database, its journal or a photo directory. */
const GENERATION_NAME = /^(?:tagtally|photos)-(\d+)/;

/** Returns 0 for a name that belongs to no generation. */
function parseGeneration(name: string): number {
  return Number(GENERATION_NAME.exec(name)?.[1] ?? 0);
}

export function getDatabaseName(generation: number): string {
  return `tagtally-${generation}.db`;
}

export function getPhotoDirectory(
  fileSystem: FileSystem,
  generation: number,
): string {
  return `${fileSystem.documentDirectory}/photos-${generation}`;
}

/**
 * A generation is one database with its photos. The highest is in use, and any
 * lower one has been set aside.
 */
export async function findCurrentGeneration({
  sqlDriver,
  fileSystem,
}: GenerationServices): Promise<number> {
  const names = await Promise.all([
    sqlDriver.listFileNames(),
    listNamesIfExists(fileSystem, fileSystem.documentDirectory),
  ]);
  return Math.max(1, ...names.flat().map(parseGeneration));
}

export async function deleteEarlierGenerations(
  { sqlDriver, fileSystem }: GenerationServices,
  currentGeneration: number,
): Promise<void> {
  const { documentDirectory } = fileSystem;
  const isEarlier = (name: string) =>
    parseGeneration(name) > 0 && parseGeneration(name) < currentGeneration;
  const databaseNames = await sqlDriver.listFileNames();
  for (const name of databaseNames.filter(isEarlier)) {
    await sqlDriver.deleteFile(name);
  }
  const directoryNames = await fileSystem.listNames(documentDirectory);
  for (const name of directoryNames.filter(isEarlier)) {
    await fileSystem.deletePath(`${documentDirectory}/${name}`);
  }
}
