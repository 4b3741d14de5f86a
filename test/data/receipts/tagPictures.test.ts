import { Buffer } from 'node:buffer';
import { keepTagPicture } from '../../../src/scanning/receipts/keepTagPicture';
import { openTestDevice, TRANSFER_OPTIONS } from '../support/testDevice';

const PICTURE = 'picture of a tag';

async function createScannedItem() {
  const device = await openTestDevice();
  const trip = await device.startTrip();
  const { item } = await device.addItem(trip.id);
  const readFile = path =>
    Buffer.from(device.fileSystem.files.get(path) ?? []).toString('latin1');
  const scene = {
    device,
    trip,
    item,
    keepPicture(content = PICTURE) {
      device.fileSystem.files.set('/capture.jpg', Buffer.from(content));
      return keepTagPicture(
        { services: device, storage: device.storage },
        item.id,
        '/capture.jpg',
      );
    },
    readPicture: async () =>
      readFile(
        (await device.storage.tagPictures.getTagPicturePaths())[item.id],
      ),
    listCopies: () =>
      device.listAppFiles().filter(path => readFile(path).includes(PICTURE)),
    async relaunch() {
      await device.restart();
      await device.storage.deleteOrphanFiles();
    },
  };
  return scene;
}

test('keeps one picture of at most 800 px per item, across a restart', async () => {
  const scene = await createScannedItem();
  const resizeImage = jest.spyOn(scene.device.imageResizer, 'resizeImage');
  await scene.keepPicture();
  await scene.keepPicture(`newer ${PICTURE}`);
  await scene.relaunch();
  expect(resizeImage.mock.calls[0][1].maxEdge).toBe(800);
  expect(await scene.readPicture()).toBe(`newer ${PICTURE}`);
  expect(scene.listCopies()).toHaveLength(1);
});

test.each([
  ['2027-01-21T11:59Z', PICTURE, 1],
  ['2027-01-21T12:01Z', '', 0],
  ['2017-01-07T12:00Z', '', 0],
])('at %s the picture is %j', async (time, expected, fileCount) => {
  const scene = await createScannedItem();
  await scene.keepPicture();
  scene.device.setTime(time);
  expect(await scene.readPicture()).toBe(expected);
  await scene.relaunch();
  expect(scene.listCopies()).toHaveLength(fileCount);
});

test('the picture goes with its item, and returns with Undo', async () => {
  const { device, trip, item, ...scene } = await createScannedItem();
  await scene.keepPicture();
  await device.storage.items.deleteItem(item.id);
  expect(await scene.readPicture()).toBe('');
  await device.storage.deleteOrphanFiles();
  await device.storage.items.restoreItems(trip.id, [item]);
  expect(await scene.readPicture()).toBe(PICTURE);
  await device.storage.items.deleteItem(item.id);
  await scene.relaunch();
  expect(scene.listCopies()).toEqual([]);
});

test.each([
  ['its trip', ({ device, trip }) => device.storage.trips.deleteTrip(trip.id)],
  ['all data', ({ device }) => device.storage.deleteAllData()],
])('the picture is deleted with %s', async (_name, deleteData) => {
  const scene = await createScannedItem();
  await scene.keepPicture();
  await deleteData(scene);
  expect(scene.listCopies()).toEqual([]);
});

test('a backup holds no picture', async () => {
  const scene = await createScannedItem();
  await scene.keepPicture();
  await scene.device.storage.backups.createBackup(TRANSFER_OPTIONS);
  expect(scene.device.listAppFiles()).toContainEqual(
    expect.stringMatching(/\.zip$/),
  );
  expect(scene.listCopies()).toHaveLength(1);
});

test.each([
  [
    'the disk is nearly full',
    ({ device }) => (device.fileSystem.freeBytes = 1e6),
  ],
  [
    'the item is gone',
    ({ device, item }) => device.storage.items.deleteItem(item.id),
  ],
  [
    'resizing fails',
    ({ device }) =>
      jest
        .spyOn(device.imageResizer, 'resizeImage')
        .mockRejectedValue(new Error('EIO')),
  ],
  [
    'the move fails',
    ({ device }) =>
      jest
        .spyOn(device.fileSystem, 'moveFile')
        .mockRejectedValue(new Error('EIO')),
  ],
])('resolves and leaves no file when %s', async (_name, prepareFault) => {
  const scene = await createScannedItem();
  await prepareFault(scene);
  await scene.keepPicture();
  expect(scene.listCopies()).toEqual([]);
});
