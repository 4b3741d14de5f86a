import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { insertSampleHistory } from '../../../dev/sampleData/insertSampleHistory';
import {
  createBackupBytes,
  inspectBackupBytes,
  restoreBackupBytes,
} from '../support/backupFiles';
import { expectErrorCode, readState } from '../support/deviceState';
import { failAtEachStep, interceptSteps } from '../support/faults';
import {
  createStorageServices,
  openTestDevice,
  TRANSFER_OPTIONS,
} from '../support/testDevice';

let source;
let target;
beforeEach(async () => {
  setTimeZone('UTC');
  source = await openTestDevice();
  await source.storage.settings.updateSettings({ currencySymbol: '€' });
  await source.completeTrip({ storeName: 'MÜLLER' }, [{ photo: 'first' }, {}]);
  await source.addItem((await source.startTrip()).id, {}, 'second');
  target = await openTestDevice();
});

async function expectRoundTrip(device) {
  const expectedState = await readState(device);
  const bytes = await createBackupBytes(device);
  await device.storage.deleteAllData();
  await restoreBackupBytes(device, bytes);
  expect(await readState(device)).toEqual(expectedState);
  return bytes;
}

test('arbitrary text, amounts and photo bytes round-trip', async () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'"\'\\,;\n\r\t\0 %_[{=\u2028', '\ud800'),
  );
  const createText = maxLength =>
    fc.option(fc.string({ unit, maxLength, size: 'max' }));
  const trip = fc.record({
    storeName: createText(60),
    budgetMinor: fc.integer({ min: 1 }),
  });
  const item = fc.record({
    name: createText(120),
    notes: createText(1000),
    codeValue: createText(200),
    productKey: createText(200),
    unitPriceMinor: fc.nat(10_000_000),
    quantity: fc.integer({ min: 1, max: 9_999_000 }).map(value => value / 1000),
    photo: fc.string({
      unit: fc.constantFrom(
        'PK\x03\x04',
        'PK\x07\x08',
        'PK\x05\x06',
        '\xff',
        '\0',
      ),
    }),
  });
  await fc.assert(
    fc.asyncProperty(
      trip,
      fc.array(item, { minLength: 1, maxLength: 3 }),
      async (fields, items) => {
        await target.storage.deleteAllData();
        await target.completeTrip(fields, items);
        await expectRoundTrip(target);
      },
    ),
    { seed: 7, numRuns: 40 },
  );
});

test('a history of several trip files round-trips', async () => {
  const services = createStorageServices();
  await insertSampleHistory(services, {
    monthCount: 12,
    tripCount: 200,
    itemsPerTrip: 4,
  });
  const bytes = await expectRoundTrip(await openTestDevice(services));
  expect(Object.keys(unzipSync(bytes))).toContain('trips/3.json');
});

test('an empty device round-trips under a file name with the local date', async () => {
  await expectRoundTrip(target);
  setTimeZone('Pacific/Kiritimati');
  const { path } = await target.storage.backups.createBackup(TRANSFER_OPTIONS);
  expect(path).toBe('/app/temporary/TagTally-backup-2027-01-08.zip');
});

test('inspecting changes nothing, and neither does a second restore', async () => {
  const bytes = await createBackupBytes(source);
  const emptyState = await readState(target);
  const summary = await inspectBackupBytes(target, bytes);
  expect(await readState(target)).toEqual(emptyState);
  expect(summary).toMatchObject({
    tripCount: 2,
    unitCount: 3,
    photoCount: 2,
    tripCounts: { new: 2 },
    restoresSettings: true,
  });
  expect(await restoreBackupBytes(target, bytes)).toEqual(summary);
  expect(await readState(target)).toEqual(await readState(source));

  const { items } = await target.storage.trips.getActiveTrip();
  await target.storage.items.updateItem(
    items[0].id,
    { quantity: 2 },
    target.createPhoto('edited'),
  );
  const expectedState = await readState(target);
  expect((await restoreBackupBytes(target, bytes)).tripCounts.unchanged).toBe(
    2,
  );
  expect(await readState(target)).toEqual(expectedState);
});

test('existing trips, photos, store spellings and settings stay unchanged', async () => {
  await target.completeTrip({ storeName: 'Müller', time: '2020-01-01' }, [
    { photo: 'existing' },
  ]);
  const { trips, settings } = await readState(target);
  await restoreBackupBytes(target, await createBackupBytes(source));
  expect(await readState(target)).toMatchObject({
    trips: [trips[0], { storeName: 'Müller' }, { state: 'active' }],
    settings,
  });
});

test('a missing photo file is reported, and a deleted last item keeps its number', async () => {
  const { trip, items } = await source.storage.trips.getActiveTrip();
  await source.storage.items.deleteItem(items[0].id);
  source.fileSystem.files.clear();
  expect(
    await source.storage.backups.createBackup(TRANSFER_OPTIONS),
  ).toMatchObject({ tripCount: 2, lostPhotoCount: 1 });
  const summary = await restoreBackupBytes(
    target,
    await createBackupBytes(source),
  );
  expect(summary).toMatchObject({ unitCount: 2, photoCount: 0 });
  expect((await target.addItem(trip.id)).item.itemNumber).toBe(2);
});

describe.each(['createBackup', 'createCsvExport', 'restoreBackup'])(
  '%s',
  name => {
    let device;
    let runTransfer;
    const readStateAndFiles = async () => [
      await readState(device),
      device.listAppFiles(),
    ];

    beforeEach(async () => {
      const bytes = await createBackupBytes(source);
      device = name === 'restoreBackup' ? target : source;
      runTransfer = options =>
        device === target
          ? restoreBackupBytes(device, bytes, options)
          : device.storage.backups[name](options);
    });

    test('reports rising progress and can be cancelled at each report', async () => {
      const expected = await readStateAndFiles();
      for (let reportLimit = 1; ; reportLimit++) {
        const controller = new AbortController();
        const ratios = [];
        const result = await runTransfer({
          signal: controller.signal,
          onProgress: ratio =>
            ratios.push(ratio) === reportLimit && controller.abort(),
        }).catch(error => error.code);
        if (!controller.signal.aborted) {
          expect(ratios).toEqual([...new Set([0, ...ratios, 1])].sort());
          return;
        }
        expect(result).toBe('cancelled');
        expect(await readStateAndFiles()).toEqual(expected);
      }
    });

    test('names a full disk and leaves no file', async () => {
      const expected = await readStateAndFiles();
      device.fileSystem.freeBytes = 5;
      await expectErrorCode(runTransfer(TRANSFER_OPTIONS), 'diskFull');
      expect(await readStateAndFiles()).toEqual(expected);
    });
  },
);

test('a fault while saving never yields an incomplete backup', async () => {
  const interceptor = interceptSteps(source);
  const backups = [];
  await failAtEachStep(1, async onStep => {
    interceptor.onStep = onStep;
    const { path } = await source.storage.backups
      .createBackup(TRANSFER_OPTIONS)
      .catch(() => ({}));
    expect(source.listAppFiles()).toHaveLength(path ? 3 : 2);
    backups.push(source.fileSystem.files.get(path));
  });
  expect(backups.at(-1)).toBeDefined();
  for (const bytes of backups.filter(Boolean)) {
    await target.storage.deleteAllData();
    await restoreBackupBytes(target, bytes);
    interceptor.onStep = () => {};
    expect(await readState(target)).toEqual(await readState(source));
  }
});
