import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { expect, test } from './support/appTest';

/** Every entry except the manifest, which holds the creation time. */
function readDataEntries(path) {
  return unzipSync(readFileSync(path), {
    filter: entry => entry.name !== 'manifest.json',
  });
}

test('a backup restores every trip, item and photo', async ({
  app,
  preview,
}) => {
  await preview.loadHistory('oneYear');
  await app.startTrip('20', 'Café „Süd“');
  await app.addItemWithPhoto({
    price: '3',
    name: '=1+1',
    notes: 'Line one\nLine two',
  });
  await app.pressButton('Back');
  const expectedItems = await app.exportItems();
  const backupPath = await app.downloadFile(/^Save a backup/);
  await expect(app.getText(/^Last saved /)).toBeVisible();
  await app.deleteAllData();
  await app.getField('Currency symbol').fill('$');

  await app.chooseFile('Restore a backup', backupPath);
  await expect(app.dialog).toContainText(
    `81 trips, ${expectedItems.length} items and 1 photo`,
  );
  await app.answerDialog('Restore');
  await expect(app.getAlert('81 trips restored')).toBeVisible();
  await expect(app.getField('Currency symbol')).toHaveValue('€');
  expect(await app.exportItems()).toEqual(expectedItems);
  expect(readDataEntries(await app.downloadFile(/^Save a backup/))).toEqual(
    readDataEntries(backupPath),
  );

  await app.chooseFile('Restore a backup', backupPath);
  await expect(app.getHeading('Nothing new to restore')).toBeVisible();
  await app.answerDialog('OK');
  await expect.poll(() => preview.listFiles('/temporary')).toEqual([]);
  await app.openTab('Shop');
  await expect(app.getRow('=1+1').locator('img')).toHaveJSProperty(
    'naturalHeight',
    1280,
  );
});

test('a refused restore names its cause and changes nothing', async ({
  app,
}) => {
  await app.startTrip('20', 'Corner Market');
  await app.pressButton('Back');
  await app.openTab('Settings');
  const backup = readFileSync(await app.downloadFile(/^Save a backup/));
  await app.deleteAllData();
  await app.startTrip('30', 'Green Grocer');
  await app.pressButton('Back');

  for (const [buffer, expectedCause] of [
    [readFileSync('package.json'), 'not a TagTally backup'],
    [backup.subarray(0, -40), 'incomplete or damaged'],
    [backup, 'Finish or discard your current trip first'],
  ]) {
    await app.chooseFile('Restore a backup', {
      name: 'backup.zip',
      mimeType: 'application/zip',
      buffer,
    });
    await expect(app.dialog).toContainText(expectedCause);
    await app.answerDialog('OK');
  }
  await app.openTab('Shop');
  await expect(app.getHeading('Green Grocer')).toBeVisible();
});

test('a cancelled or failed backup leaves no file', async ({
  app,
  preview,
}) => {
  await preview.loadHistory('tenYears');
  await app.openTab('Settings');
  await app.pressButton(/^Save a backup/);
  await expect(app.dialog.getByRole('progressbar')).toBeAttached();
  await app.answerDialog('Cancel');
  await expect(app.getAlert('Cancelled')).toBeVisible();
  await preview.setSwitch('diskFull', 'on');
  await app.pressButton(/^Save a backup/);
  await expect(app.dialog).toContainText('storage is full');
  await app.answerDialog('OK');
  await expect(app.getText('No backup saved yet')).toBeVisible();
  expect(await preview.listFiles('/temporary')).toEqual([]);
});
