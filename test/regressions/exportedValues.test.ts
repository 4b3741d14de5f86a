import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { SPREADSHEET_LABELS } from '../data/export/spreadsheetLabels';
import { openTestDevice, TRANSFER_OPTIONS } from '../data/support/testDevice';

test('a code, the name "1/2" and the amount 1234,56 are exported as three whole cells', async () => {
  const device = await openTestDevice();
  const { settings, backups } = device.storage;
  const readFile = ({ path }) => device.fileSystem.files.get(path);
  await settings.updateSettings({ decimalDelimiter: ',' });
  await device.completeTrip({}, [
    {
      name: '1/2',
      codeValue: '036000291452',
      codeFormat: 'upc-a',
      unitPriceMinor: 123456,
    },
  ]);

  const csvText = strFromU8(
    readFile(await backups.createCsvExport(TRANSFER_OPTIONS)),
  );
  expect(Papa.parse(csvText, { skipEmptyLines: true }).data[1]).toEqual(
    expect.arrayContaining(['1/2', '036000291452', '1234,56']),
  );

  const workbook = readFile(
    await backups.createSpreadsheetExport(SPREADSHEET_LABELS, TRANSFER_OPTIONS),
  );
  const xml = Object.values(unzipSync(workbook))
    .map(bytes => strFromU8(bytes))
    .join('');
  expect(xml).toContain('>1/2</t>');
  expect(xml).toContain('>036000291452</t>');
  expect(xml).toContain('<v>1234.56</v>');
});
