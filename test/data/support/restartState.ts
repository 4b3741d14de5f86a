import { expectIntegrity, findFilesMatching, readState } from './deviceState';
import { copyServices, openTestDevice } from './testDevice';

/** Masks the random part of each id. */
export const serializeState = state =>
  JSON.stringify(state).replace(/"(\w{9}|offerGroup":")[0-9a-z]{12}\b/g, '"$1');

/**
 * Launches a copy of `services` and resolves its state. Expects no orphan outside
 * the set-aside generation 1, and the word "secret" in a file only if in the state.
 */
export async function readStateAfterRestart(services) {
  const device = await openTestDevice(copyServices(services));
  await device.storage.deleteOrphanFiles();
  await expectIntegrity(device);
  const state = await readState(device);
  const photoPaths = state.trips
    .flatMap(trip =>
      trip.items.flatMap(({ photoFileName }) => photoFileName ?? []),
    )
    .map(device.storage.getPhotoPath);
  const currentPaths = device
    .listAppFiles()
    .filter(path => !path.includes('/photos-1/'));
  expect(currentPaths.sort()).toEqual(photoPaths.sort());
  expect(findFilesMatching(device, /secret/i).length > 0).toBe(
    /secret/i.test(JSON.stringify(state)),
  );
  await device.storage.close();
  return serializeState(state);
}
