import { describePhotoFailure } from '../../src/hooks/shared/describeError';
import { createTranslator } from '../../src/i18n/createTranslator';
import { expectErrorCode } from './support/deviceState';
import {
  copyServices,
  openTestDevice,
  TRANSFER_OPTIONS,
} from './support/testDevice';

let device;
let item;
beforeEach(async () => {
  device = await openTestDevice();
  ({ item } = await device.addItem((await device.startTrip()).id, {}, 'first'));
});

const changePhoto = photoChange =>
  device.storage.items.updateItem(item.id, { name: 'Edited' }, photoChange);

test('a replacement is resized, keeps the file name and has a new revision', async () => {
  const resizeImage = jest.spyOn(device.imageResizer, 'resizeImage');
  const photoChange = device.createPhoto('second');
  const result = await changePhoto(photoChange);
  expect(resizeImage).toHaveBeenCalledWith(photoChange.sourcePath, {
    maxEdge: 1280,
    quality: 80,
  });
  expect(result.item).toMatchObject({
    photoFileName: `${item.id}.jpg`,
    photoRevision: 2,
  });
  expect(device.readPhoto(result.item)).toBe('second');
  expect(device.listAppFiles()).toHaveLength(1);
  expect(device.fileSystem.files.has(photoChange.sourcePath)).toBe(true);
});

test('removal deletes the file, and a later photo reuses no revision', async () => {
  expect((await changePhoto({ type: 'remove' })).item.photoFileName).toBeNull();
  expect(device.listAppFiles()).toEqual([]);
  const result = await changePhoto(device.createPhoto('second'));
  expect(result.item.photoRevision).toBe(3);
});

test('deleting a trip deletes its photos', async () => {
  await device.storage.trips.deleteTrip(item.tripId);
  expect(device.listAppFiles()).toEqual([]);
});

test('photos are found after the document directory moves', async () => {
  const movedDevice = await openTestDevice(copyServices(device, '/updated'));
  await movedDevice.storage.deleteOrphanFiles();
  expect(movedDevice.readPhoto(item)).toBe('first');
});

test('with little free space an item is saved without its photo', async () => {
  device.fileSystem.freeBytes = 5_000_000;
  expect(await device.addItem(item.tripId, {}, 'second')).toMatchObject({
    photoFailure: 'diskFull',
    item: { photoFileName: null },
    trip: { itemCount: 2 },
  });
});

test('on a full disk, the message says which photo the item has', async () => {
  const { t } = createTranslator('en');
  device.fileSystem.freeBytes = 0;
  const replaced = await changePhoto(device.createPhoto('second'));
  expect(device.readPhoto(replaced.item)).toBe('first');
  expect(describePhotoFailure(t, replaced)).toMatch('with its earlier photo');
  const added = await device.addItem(item.tripId, {}, 'second');
  expect(describePhotoFailure(t, added)).toMatch('without the photo');
});

test('an unreadable replacement saves the edit and keeps the old photo', async () => {
  expect(
    await changePhoto({ type: 'replace', sourcePath: '/missing.jpg' }),
  ).toMatchObject({
    photoFailure: 'unreadable',
    item: { name: 'Edited', photoFileName: item.photoFileName },
  });
  expect(device.readPhoto(item)).toBe('first');
});

describe('the orphan sweep', () => {
  test('spares a photo for Undo until the next launch', async () => {
    await device.storage.items.deleteItem(item.id);
    await device.storage.deleteOrphanFiles();
    const restored = await device.storage.items.restoreItems(item.tripId, [
      item,
    ]);
    expect(device.readPhoto(restored.changedItems[0])).toBe('first');

    await device.storage.items.deleteItem(item.id);
    await device.restart();
    await device.storage.deleteOrphanFiles();
    expect(device.listAppFiles()).toEqual([]);
  });

  test("deletes only earlier launches' temporary files", async () => {
    const { files, temporaryDirectory } = device.fileSystem;
    files.set(`${temporaryDirectory}/old.jpg`, new Uint8Array(1));
    await device.storage.backups.createBackup(TRANSFER_OPTIONS);
    await device.restart();
    files.set(`${temporaryDirectory}/new.jpg`, new Uint8Array(1));
    const { path: backupPath } =
      await device.storage.backups.createBackup(TRANSFER_OPTIONS);
    await device.storage.deleteOrphanFiles();
    expect(device.listAppFiles()).toEqual([
      device.storage.getPhotoPath(item.photoFileName),
      `${temporaryDirectory}/new.jpg`,
      backupPath,
    ]);
  });

  test('deletes no photo when the database cannot be read', async () => {
    device.sqlDriver.onStatement = () => {
      throw new Error('database disk image is malformed');
    };
    await expectErrorCode(
      device.storage.deleteOrphanFiles(),
      'damagedDatabase',
    );
    expect(device.readPhoto(item)).toBe('first');
  });
});
