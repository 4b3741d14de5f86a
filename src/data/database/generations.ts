import type { FileSystem } from '../../services/fileSystem';
import type { Services } from '../../services/services';
import { deleteIfExists, listNamesIfExists } from '../files/optionalPaths';

export type GenerationServices = Pick<Services, 'sqlDriver' | 'fileSystem'>;

/** `rescuing` marks the next generation as incomplete; `rescued`, this one as copied. */
type Marker = 'rescuing' | 'rescued';

/** Matches a database, its journal, a photo directory or a marker file. */
const GENERATION_NAME = /^(tagtally|photos|rescuing|rescued)-(\d+)/;

export function getDatabaseName(generation: number): string {
  return `tagtally-${generation}.db`;
}

export function getPhotoDirectory(
  fileSystem: FileSystem,
  generation: number,
): string {
  return `${fileSystem.documentDirectory}/photos-${generation}`;
}

function getMarkerPath(
  fileSystem: FileSystem,
  marker: Marker,
  generation: number,
): string {
  return `${fileSystem.documentDirectory}/${marker}-${generation}`;
}

async function listGenerationFiles({
  sqlDriver,
  fileSystem,
}: GenerationServices) {
  const names = await Promise.all([
    sqlDriver.listFileNames(),
    listNamesIfExists(fileSystem, fileSystem.documentDirectory),
  ]);
  return [...new Set(names.flat())].flatMap(name => {
    const [, kind, generation] = GENERATION_NAME.exec(name) ?? [];
    return kind ? [{ name, kind, generation: Number(generation) }] : [];
  });
}

/**
 * A generation is one database with its photos. The highest complete one is in
 * use, and any lower one has been set aside.
 */
export async function findCurrentGeneration(
  services: GenerationServices,
): Promise<number> {
  const files = await listGenerationFiles(services);
  return (
    files.find(file => file.kind === 'rescuing')?.generation ??
    Math.max(1, ...files.map(file => file.generation))
  );
}

/** The latest generation that was set aside without a rescue. */
export async function findUnrescuedGeneration(
  services: GenerationServices,
  currentGeneration: number,
): Promise<number | null> {
  const files = await listGenerationFiles(services);
  const listGenerations = (kind: string) =>
    files.flatMap(file => (file.kind === kind ? file.generation : []));
  const generations = listGenerations('tagtally').filter(
    generation =>
      generation < currentGeneration &&
      !listGenerations('rescued').includes(generation),
  );
  return generations.length > 0 ? Math.max(...generations) : null;
}

export async function deleteGenerations(
  services: GenerationServices,
  shouldDelete: (generation: number) => boolean,
): Promise<void> {
  const { sqlDriver, fileSystem } = services;
  const files = await listGenerationFiles(services);
  for (const { name, kind, generation } of files) {
    if (shouldDelete(generation)) {
      await (kind === 'tagtally'
        ? sqlDriver.deleteFile(name)
        : fileSystem.deletePath(`${fileSystem.documentDirectory}/${name}`));
    }
  }
}

export function writeMarker(
  fileSystem: FileSystem,
  marker: Marker,
  generation: number,
): Promise<void> {
  const path = getMarkerPath(fileSystem, marker, generation);
  return fileSystem.appendBytes(path, new Uint8Array(1));
}

/** Deletes what an interrupted rescue left, and resolves the current generation. */
export async function discardIncompleteGeneration(
  services: GenerationServices,
): Promise<number> {
  const { fileSystem } = services;
  const current = await findCurrentGeneration(services);
  await deleteGenerations(services, generation => generation > current);
  await deleteIfExists(
    fileSystem,
    getMarkerPath(fileSystem, 'rescuing', current),
  );
  return current;
}

/** Makes the generation after `generation` current, in one atomic step. */
export function commitRescue(
  fileSystem: FileSystem,
  generation: number,
): Promise<void> {
  return fileSystem.moveFile(
    getMarkerPath(fileSystem, 'rescuing', generation),
    getMarkerPath(fileSystem, 'rescued', generation),
  );
}

/**
 * Makes the next `openStorage` start empty and leaves the current database and
 * photos untouched. Close an open `Storage` first.
 */
export async function createNextGeneration(
  services: GenerationServices,
): Promise<void> {
  const { fileSystem } = services;
  const generation = await discardIncompleteGeneration(services);
  await fileSystem.makeDirectory(getPhotoDirectory(fileSystem, generation + 1));
}
