import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';
import { expectErrorCode } from '../support/deviceState';
import { openTestDevice, TRANSFER_OPTIONS } from '../support/testDevice';
import { completeCheckoutTrip } from './checkoutTrip';
import { SPREADSHEET_LABELS } from './spreadsheetLabels';

const parser = new XMLParser({
  ignoreAttributes: false,
  parseTagValue: false,
  trimValues: false,
  isArray: name => ['row', 'c'].includes(name),
});

let device;
beforeEach(async () => {
  setTimeZone('Asia/Tokyo');
  device = await openTestDevice();
});

const exportSpreadsheet = (options = TRANSFER_OPTIONS) =>
  device.storage.backups.createSpreadsheetExport(SPREADSHEET_LABELS, options);

/** A text cell becomes a string, and any other a number. */
function readRows({ worksheet }) {
  const [header, ...rows] = worksheet.sheetData.row.map(row =>
    row.c.map(cell => [
      cell['@_r'].replace(row['@_r'], ''),
      cell['@_t'] === 'inlineStr' ? cell.is.t['#text'] : Number(cell.v),
    ]),
  );
  const titles = Object.fromEntries(header);
  return rows.map(cells =>
    Object.fromEntries(cells.map(([letter, value]) => [titles[letter], value])),
  );
}

/** Follows the workbook's relationships, and throws for malformed XML in any part. */
async function readSheets() {
  const { path } = await exportSpreadsheet();
  expect(path).toMatch(/\/TagTally-trips-\d{4}-\d\d-\d\d\.xlsx$/);
  const parts = Object.fromEntries(
    Object.entries(unzipSync(device.fileSystem.files.get(path))).map(
      ([name, bytes]) => [name, parser.parse(strFromU8(bytes), {})],
    ),
  );
  const { Relationship } = parts['xl/_rels/workbook.xml.rels'].Relationships;
  return Object.fromEntries(
    parts['xl/workbook.xml'].workbook.sheets.sheet.map(sheet => {
      const link = Relationship.find(
        entry => entry['@_Id'] === sheet['@_r:id'],
      );
      return [sheet['@_name'], readRows(parts[`xl/${link['@_Target']}`])];
    }),
  );
}

test('an empty history gives two sheets without data', async () => {
  expect(await readSheets()).toEqual({ Trips: [], Items: [] });
});

test('a trip has its local date, its breakdown and the paid total as numbers', async () => {
  const { id } = await completeCheckoutTrip(device);
  expect((await readSheets()).Trips).toEqual([
    {
      date: 46447,
      time: 8.5 / 24,
      store: 'Müller',
      spent: 15,
      currency: '$',
      limit: 20,
      unitCount: 11,
      subtotal: 15.46,
      coupon: 1.55,
      tax: 0.4,
      deposit: 1.5,
      fees: 0.1,
      vouchers: 1,
      total: 14.91,
      paid: 15,
      saved: 3.22,
      status: 'Finished',
      tripId: id,
    },
  ]);
});

test('names and codes are text, and an unpriced item has no amounts', async () => {
  await completeCheckoutTrip(device);
  await device.completeTrip({}, [{ unitPriceMinor: 0, needsPrice: true }]);
  const { Items } = await readSheets();
  expect(Items).toMatchObject([
    { item: '1/2', code: '036000291452', discount: 0.67, netPrice: 6.89 },
    { item: '=1+1', quantity: 2.5, saleUnit: '100g', netPrice: 3.23 },
    { item: 'Item 3', taxRate: 8.25, deposit: 1.5, netPrice: 5.34 },
    { item: 'Item 1', quantity: 1 },
  ]);
  expect(Items[0]).not.toHaveProperty('deposit');
  expect(Items[3]).not.toHaveProperty('netPrice');
});

test.each([
  ['<a> & "b" ]]> 🍎\n\tc', '<a> & "b" ]]> 🍎\n\tc'],
  ['\u001d01\r2\uffff', '_x001D_01_x000D_2_xFFFF_'],
  ['_x0041_', '_x005F_x0041_'],
])('the text %j is stored as %j', async (codeValue, expectedText) => {
  await device.completeTrip({}, [{ codeValue }]);
  expect((await readSheets()).Items[0].code).toBe(expectedText);
});

test('cancelling during the second sheet leaves no file', async () => {
  await completeCheckoutTrip(device);
  const controller = new AbortController();
  const onProgress = ratio => ratio > 0.5 && controller.abort();
  await expectErrorCode(
    exportSpreadsheet({ signal: controller.signal, onProgress }),
    'cancelled',
  );
  expect(device.listAppFiles()).toEqual([]);
});
