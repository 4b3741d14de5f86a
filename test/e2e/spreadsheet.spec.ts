import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from './support/appTest';

test('Settings saves a spreadsheet with titles, text cells and number cells', async ({
  app,
}) => {
  await app.completeTrip('2000', 'Green Grocer', [
    { price: '1234.56', name: '1/2' },
  ]);
  await app.openTab('Settings');

  const parts = unzipSync(
    readFileSync(await app.downloadFile('Export for a spreadsheet')),
  );

  expect(strFromU8(parts['xl/workbook.xml'])).toMatch(/"Trips".*"Items"/);
  expect(strFromU8(parts['xl/worksheets/sheet2.xml'])).toMatch(
    />Net price<\/t>.*>1\/2<\/t>.*<v>1234\.56<\/v>/,
  );
});
