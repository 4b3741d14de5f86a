import { findUnrescuedGeneration, writeMarker } from '../database/generations';
import { ignoreError, StorageError } from '../errors';
import type { StorageContext } from '../storageContext';
import type { ReadReport, TransferOptions } from '../types';
import { mergeGeneration } from './mergeGeneration';

export async function hasUnrescuedData(
  context: StorageContext,
): Promise<boolean> {
  return (await findUnrescuedGeneration(context, context.generation)) !== null;
}

/** Merges the generation that "Start afresh" left behind into the current one. */
export async function rescueEarlierGenerations(
  context: StorageContext,
  options: TransferOptions,
): Promise<ReadReport> {
  const generation = await findUnrescuedGeneration(context, context.generation);
  if (generation === null) {
    throw new StorageError('notFound', 'No unrescued generation exists');
  }
  const report = await mergeGeneration(context, generation, options);
  // Without the marker the rescue is offered again, and then changes nothing.
  await writeMarker(context.fileSystem, 'rescued', generation).catch(
    ignoreError,
  );
  return report;
}
