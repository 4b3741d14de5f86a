import { Buffer } from 'node:buffer';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import {
  MAX_BACKUP_ENTRY_BYTES,
  MAX_BACKUP_ENTRY_COUNT,
} from '../../../src/modules/backup/limits';
import {
  BACKUP_PATH,
  createBackupBytes,
  restoreBackupBytes,
} from '../support/backupFiles';
import { readState } from '../support/deviceState';
import { openTestDevice, TRANSFER_OPTIONS } from '../support/testDevice';
import { addZip64EndRecord, editDirectory } from '../support/zipEdits';

const MANIFEST = 'manifest.json';
const TRIPS = 'trips/1.json';

let backupBytes;
let sourceState;
let device;

beforeAll(async () => {
  const source = await openTestDevice();
  await source.completeTrip({}, [{ name: 'Feijão', photo: 'first' }, {}]);
  await source.addItem((await source.startTrip()).id, {}, 'second');
  backupBytes = await createBackupBytes(source);
  sourceState = await readState(source);
});

beforeEach(async () => {
  device = await openTestDevice();
});

const zipAgain = (transform, options = {}) =>
  zipSync(
    Object.fromEntries(transform(Object.entries(unzipSync(backupBytes)))),
    options,
  );
const renameEntries = getName =>
  zipAgain(entries => entries.map(([name, bytes]) => [getName(name), bytes]));
const addEntries = (...names) =>
  zipAgain(entries => [
    ...entries,
    ...names.map(name => [name, strToU8('other')]),
  ]);
const removeEntries = prefix =>
  zipAgain(entries => entries.filter(([name]) => !name.startsWith(prefix)));

function editJson(entryName, edit) {
  const entries = unzipSync(backupBytes);
  const json = JSON.parse(strFromU8(entries[entryName]));
  edit(json);
  const text = `\ufeff${JSON.stringify(json, null, '\t').replace(/\n/g, '\r\n')}`;
  return zipSync({ ...entries, [entryName]: strToU8(text) });
}

function encodeEntry(entryName, encoding) {
  const entries = unzipSync(backupBytes);
  const bytes = Buffer.from(strFromU8(entries[entryName]), encoding);
  return zipSync({ ...entries, [entryName]: new Uint8Array(bytes) });
}

async function expectRefusal(bytes, expectedError) {
  const expected = [await readState(device), device.listAppFiles()];
  await expect(restoreBackupBytes(device, bytes)).rejects.toMatchObject(
    expectedError,
  );
  await expect(
    device.storage.backups.inspectBackup(BACKUP_PATH, TRANSFER_OPTIONS),
  ).rejects.toMatchObject(expectedError);
  expect([await readState(device), device.listAppFiles()]).toEqual(expected);
}

test.each([
  ['another entry order', () => zipAgain(entries => entries.reverse())],
  ['no compression', () => zipAgain(entries => entries, { level: 0 })],
  [
    'a wrapping directory',
    () => renameEntries(name => `Einkäufe 2/backup/${name}`),
  ],
  [
    'backslashes',
    () => renameEntries(name => `backup\\${name.replace('/', '\\')}`),
  ],
  [
    'system files',
    () =>
      addEntries(
        '__MACOSX/._manifest.json',
        'trips/.DS_Store',
        'photos/Thumbs.db',
      ),
  ],
  ['a path outside the archive', () => addEntries('photos/../../other.jpg')],
  ['a manifest with BOM and CRLF', () => editJson(MANIFEST, () => {})],
  ['a trip file with BOM and CRLF', () => editJson(TRIPS, () => {})],
  ['a Zip64 end record', () => addZip64EndRecord(backupBytes, 5)],
])('a backup with %s restores the same', async (_, createBytes) => {
  await restoreBackupBytes(device, createBytes());
  expect(await readState(device)).toEqual(sourceState);
  expect(device.listAppFiles()).toHaveLength(2);
});

test.each([
  ['an empty file', 'notBackup', () => new Uint8Array()],
  ['a CSV file', 'notBackup', () => strToU8('Date,Time,Store\r\n'.repeat(9))],
  ['a zip without a manifest', 'notBackup', () => removeEntries(MANIFEST)],
  ["another app's manifest", 'notBackup', () => addEntries(MANIFEST)],
  [
    'two backups in one zip',
    'notBackup',
    () => addEntries(`older/${MANIFEST}`),
  ],
  [
    'an encrypted zip',
    'encryptedBackup',
    () => editDirectory(backupBytes, 8, 1),
  ],
  [
    'LZMA',
    'unsupportedCompression',
    () => editDirectory(backupBytes, 8, 14 * 2 ** 16),
  ],
  ['Latin-1 text', 'invalidBackupEncoding', () => encodeEntry(TRIPS, 'latin1')],
  [
    'UTF-16 text',
    'invalidBackupEncoding',
    () => encodeEntry(MANIFEST, 'utf16le'),
  ],
  [
    'a trip of 501 items',
    'backupTripTooLong',
    () =>
      editJson(TRIPS, ([trip]) => {
        trip.items = Array(501).fill(trip.items[1]);
      }),
  ],
  [
    'a newer version',
    'newerBackup',
    () =>
      editJson(MANIFEST, json =>
        Object.assign(json, { version: 3, settings: [] }),
      ),
  ],
  [
    'half of the file',
    'truncatedBackup',
    () => backupBytes.slice(0, backupBytes.length / 2),
  ],
  ['a missing last byte', 'truncatedBackup', () => backupBytes.slice(0, -1)],
  ['a missing trip file', 'truncatedBackup', () => removeEntries(TRIPS)],
  [
    'an understated size',
    'truncatedBackup',
    () => editDirectory(backupBytes, 24, 9),
  ],
  [
    'a trip file that is not JSON',
    'invalidBackupRecord',
    () => addEntries(TRIPS),
  ],
  [
    'an invalid setting',
    'invalidBackupRecord',
    () => editJson(MANIFEST, json => (json.settings.currencySymbol = '')),
  ],
  [
    'too many entries',
    'backupTooLarge',
    () => addZip64EndRecord(backupBytes, MAX_BACKUP_ENTRY_COUNT + 1),
  ],
  [
    'an oversized entry',
    'backupTooLarge',
    () => editDirectory(backupBytes, 24, MAX_BACKUP_ENTRY_BYTES + 1),
  ],
  [
    'an oversized total',
    'backupTooLarge',
    () =>
      editDirectory(
        zipSync({ ...[...'abcdef'].map(text => strToU8(text)) }),
        24,
        4e9,
      ),
  ],
])('%s is refused with %s', async (_, code, createBytes) => {
  await expectRefusal(createBytes(), { code });
});

test.each([
  ['[1].budgetMinor', trips => (trips[1].budgetMinor = 0)],
  ['[0].completedAt', trips => (trips[0].completedAt = null)],
  [
    '[0].completedAt',
    trips => (trips[0].completedAt = '2027-02-30T00:00:00.000Z'),
  ],
  ['[0].items', trips => (trips[0].items = [])],
  ['[0].items', trips => (trips[0].items[1].itemNumber = 1)],
  ['[0].lastItemNumber', trips => (trips[0].lastItemNumber = 1)],
  ['[1].id', trips => (trips[1].id = trips[0].id)],
  ['[1].state', trips => (trips[0].state = 'active')],
  ['[0].items[1].id', trips => (trips[0].items[1].id = trips[0].items[0].id)],
  ['[0].items[1].id', trips => (trips[0].items[1].id = '../other')],
  [
    '[0].items[0].photoFileName',
    trips => (trips[0].items[0].photoFileName = '../other.jpg'),
  ],
  ['[0].totalMinor', trips => (trips[0].items[0].netMinor = 99)],
  ['[0].taxRates[0]', trips => (trips[0].taxRates = ['101'])],
  [
    '[0].items[0].offer.count',
    trips =>
      (trips[0].items[0].offer = { type: 'multiBuy', count: 0, totalMinor: 5 }),
  ],
  ['[0].items[0].quantity', trips => (trips[0].items[0].quantity = 0)],
  [
    '[0].items[0].discountValue',
    trips => (trips[0].items[0].discountValue = '1e9'),
  ],
])('an invalid record is refused at %s (%#)', async (path, edit) => {
  await expectRefusal(editJson(TRIPS, edit), {
    code: 'invalidBackupRecord',
    recordPath: `${TRIPS} ${path}`,
  });
});

test("a new trip cannot take a stored item's id and photo", async () => {
  await restoreBackupBytes(device, backupBytes);
  await expectRefusal(
    editJson(TRIPS, trips => (trips[0].id = 'other')),
    { recordPath: `${TRIPS} [0].items[0].id` },
  );
});

test.each([
  ['missing', () => zipAgain(entries => entries.slice(1))],
  [
    'damaged',
    () => {
      const bytes = Buffer.from(backupBytes);
      return bytes.fill(0, bytes.indexOf('first'), bytes.indexOf('first') + 1);
    },
  ],
])(
  'a %s photo costs only itself, and an intact backup brings it back',
  async (_, createBytes) => {
    expect(await restoreBackupBytes(device, createBytes())).toMatchObject({
      tripCounts: { new: 2 },
      lostPhotoCount: 1,
    });
    const { trips } = await readState(device);
    expect(trips.flatMap(trip => trip.items.map(item => item.photo))).toEqual([
      null,
      null,
      'second',
    ]);

    expect(await restoreBackupBytes(device, backupBytes)).toMatchObject({
      tripCounts: { unchanged: 2 },
      recoveredPhotoCount: 1,
    });
    expect(await readState(device)).toEqual(sourceState);
  },
);

test('a flipped byte is refused, costs a reported photo or lies in unused metadata', async () => {
  const outcomes = new Set();
  for (let index = 0; index < backupBytes.length; index += 3) {
    const bytes = backupBytes.slice();
    bytes[index] = 255 - bytes[index];
    const outcome = await restoreBackupBytes(device, bytes).then(
      ({ lostPhotoCount }) => (lostPhotoCount > 0 ? 'lostPhoto' : 'restored'),
      error => error.code,
    );
    outcomes.add(outcome);
    const { trips } = await readState(device);
    const expectedTrips = {
      restored: sourceState.trips,
      lostPhoto: [{ itemCount: 2 }, { itemCount: 1 }],
    };
    expect(trips).toMatchObject(expectedTrips[outcome] ?? []);
    await Promise.all(
      trips.map(({ id }) => device.storage.trips.deleteTrip(id)),
    );
  }
  expect(outcomes).toContain('truncatedBackup');
  expect([
    'restored',
    'lostPhoto',
    'encryptedBackup',
    'unsupportedCompression',
    'truncatedBackup',
    'notBackup',
    'backupTooLarge',
  ]).toEqual(expect.arrayContaining([...outcomes]));
});
