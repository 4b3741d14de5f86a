import { Buffer } from 'node:buffer';
import { MIGRATIONS } from '../../src/data/database/migrations';
import { identifyError } from '../../src/data/identifyError';
import { createNextGeneration } from '../../src/data/database/generations';
import { createFakeFileSystem } from '../fakes/fileSystem';
import {
  expectErrorCode,
  findFilesMatching,
  readState,
} from './support/deviceState';
import {
  DATABASE_NAME,
  openTestDevice,
  PAGE_SIZE,
  TRANSFER_OPTIONS,
} from './support/testDevice';

const USER_VERSION_OFFSET = 63;

let device;
beforeEach(async () => {
  device = await openTestDevice();
  await device.completeTrip({ storeName: 'Secret store' }, [
    { photo: 'secret photo' },
    ...Array(30).fill({
      name: 'Secret',
      productKey: 'secret',
      notes: 'secret '.repeat(140),
    }),
  ]);
});

const readDatabase = () => device.sqlDriver.copyFiles().get(DATABASE_NAME);
const setUserVersion = version => bytes =>
  bytes.fill(version, USER_VERSION_OFFSET, USER_VERSION_OFFSET + 1);

async function corruptDatabase(transform) {
  await device.storage.close();
  device.sqlDriver.writeFile(DATABASE_NAME, transform(readDatabase()));
}

test.each([
  ['a newer version', 'newerDatabase', setUserVersion(MIGRATIONS.length + 1)],
  ['a lost version', 'damagedDatabase', setUserVersion(0)],
  ['an overwritten header', 'damagedDatabase', bytes => bytes.fill(7, 0, 100)],
  [
    'an overwritten schema',
    'damagedDatabase',
    bytes => bytes.fill(7, 100, PAGE_SIZE),
  ],
  ['overwritten tables', 'damagedDatabase', bytes => bytes.fill(7, PAGE_SIZE)],
  [
    'half of its bytes',
    'damagedDatabase',
    bytes => bytes.slice(0, bytes.length / 2),
  ],
  ['no bytes', 'damagedDatabase', () => new Uint8Array()],
])(
  'a database with %s is refused, retried and set aside unchanged',
  async (_, code, transform) => {
    await corruptDatabase(transform);
    const expectedBytes = readDatabase();
    const expectedFiles = device.listAppFiles();
    await expectErrorCode(openTestDevice(device), code);
    await expectErrorCode(openTestDevice(device), code);

    await createNextGeneration(device);
    const freshDevice = await openTestDevice(device);
    await freshDevice.startTrip({ storeName: 'Fresh' });
    await freshDevice.restart();
    await freshDevice.storage.deleteOrphanFiles();
    expect((await readState(freshDevice)).storeNames).toEqual(['Fresh']);
    expect(Buffer.compare(readDatabase(), expectedBytes)).toBe(0);
    expect(device.listAppFiles()).toEqual(expectedFiles);
  },
);

test('damage that a later query finds is reported as damage', async () => {
  const [{ pageno }] = await device.connection.execute(
    "SELECT max(pageno) AS pageno FROM dbstat WHERE name = 'items'",
  );
  await corruptDatabase(bytes =>
    bytes.fill(7, (pageno - 1) * PAGE_SIZE, pageno * PAGE_SIZE),
  );
  await expect(readState(await openTestDevice(device))).rejects.toMatchObject({
    code: 'damagedDatabase',
  });
});

test('migrations run in order and all or not at all', async () => {
  const expectedState = await readState(device);
  const releasedCount = MIGRATIONS.length;
  try {
    MIGRATIONS.push(
      tx => tx.execute('CREATE TABLE added (value)'),
      tx => tx.execute('INSERT INTO added VALUES (1)'),
      tx => tx.execute('DELETE FROM items').then(() => tx.execute('INVALID')),
    );
    await expect(device.restart()).rejects.toThrow('syntax error');
    MIGRATIONS.pop();
    device = await openTestDevice(device);
    await device.restart();
    expect(await device.connection.execute('SELECT * FROM added')).toEqual([
      { value: 1 },
    ]);
    expect(await readState(device)).toEqual(expectedState);
  } finally {
    MIGRATIONS.length = releasedCount;
  }
});

test.each([
  [new Error('write failed: ENOSPC'), 1e9, 'diskFull'],
  [
    Object.assign(new Error('Kein Platz'), { code: 'ENSCOCOAERRORDOMAIN640' }),
    1e9,
    'diskFull',
  ],
  [new Error('disk I/O error'), 0, 'diskFull'],
  [new Error('disk I/O error'), 1e9, undefined],
  [new Error('no such column: totalMinor'), 1e9, undefined],
])('%p with freeBytes=%d has code %s', async (error, freeBytes, code) => {
  const fileSystem = Object.assign(createFakeFileSystem(), { freeBytes });
  expect((await identifyError(error, fileSystem)).code).toBe(code);
});

test('Delete all data leaves no text in any file and keeps the preferences', async () => {
  await createNextGeneration(device);
  await device.restart();
  device.sqlDriver.writeFile(`${DATABASE_NAME}-journal`, Buffer.from('secret'));
  const settings = await device.storage.settings.updateSettings({
    theme: 'dark',
  });
  const { id } = await device.startTrip({ storeName: 'Secret store' });
  await device.addItem(id, {
    codeValue: 'secret'.repeat(1333),
    productKey: 'secret'.repeat(1333),
  });
  const { item } = await device.addItem(id, { name: 'Secret' }, 'secret photo');
  await device.storage.products.renameProduct(item.productId, 'Secret name');
  await device.storage.shoppingList.addEntries([{ name: 'Secret entry' }]);
  await device.storage.items.deleteItem(item.id);
  await device.storage.backups.createCsvExport(TRANSFER_OPTIONS);
  expect(findFilesMatching(device, /secret/i)).toHaveLength(6);

  await device.storage.deleteAllData();
  expect(findFilesMatching(device, /secret/i)).toEqual([]);
  expect(device.listAppFiles()).toEqual([]);
  expect(await device.connection.execute('PRAGMA freelist_count')).toEqual([
    { freelist_count: 0 },
  ]);
  await device.restart();
  expect(await readState(device)).toEqual({
    trips: [],
    storeNames: [],
    productEdits: [],
    shoppingList: [],
    settings,
  });
});
