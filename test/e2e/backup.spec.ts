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
  await expect(app.dialog).toContainText(/81 trips, \d+ items and 1 photo/);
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

test('a cancelled or failed backup leaves no file, and Delete all data blocks the screen', async ({
  app,
  preview,
}) => {
  test.slow();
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

  await app.pressButton('Delete all data');
  await app.answerDialog('Delete everything');
  await expect(app.dialog).toContainText('Deleting your data');
  await expect(app.dialog.getByRole('button')).toHaveCount(0);
  await app.getAlert('All data deleted').waitFor({ timeout: 120_000 });
  await app.openTab('Shop');
  await expect(app.getHeading('No trips yet')).toBeVisible();
});

test('a later backup updates the trip that an earlier one restored', async ({
  app,
}) => {
  await app.startTrip('20', 'Corner Market');
  await app.addItem({ price: '3', name: 'Bread' });
  await app.pressButton('Back');
  await app.openTab('Settings');
  const earlierPath = await app.downloadFile(/^Save a backup/);
  await app.openTab('Shop');
  await app.addItem({ price: '2', name: 'Milk' });
  await app.pressButton('Back');
  await app.openTab('Settings');
  const laterPath = await app.downloadFile(/^Save a backup/);
  await app.deleteAllData();

  for (const [path, expectedEffect] of [
    [earlierPath, '1 trip will be added'],
    [laterPath, '1 trip will be replaced by its newer copy'],
  ]) {
    await app.chooseFile('Restore a backup', path);
    await expect(app.dialog).toContainText(expectedEffect);
    await app.answerDialog('Restore');
    await expect(app.getAlert('1 trip restored')).toBeVisible();
  }
  await app.openTab('Shop');
  await app.expectTotal('€5.00');
});

test('the backup reminder stays away once dismissed or followed', async ({
  app,
  page,
  preview,
}) => {
  await preview.loadHistory('oneYear');
  await app.pressButton('Dismiss the backup reminder');
  await expect(app.getButton('Back up now')).toBeHidden();
  await page.reload();
  await app.getButton('See all').waitFor();
  await expect(app.getButton('Back up now')).toBeHidden();

  await preview.loadHistory('oneYear');
  await expect(app.getText(/^160 trips are in no backup/)).toBeVisible();
  await app.downloadFile('Back up now');
  await expect(app.getButton('Back up now')).toBeHidden();
});
