import { expect, test } from './support/appTest';

test('a full disk refuses a database write, and the typed item survives', async ({
  app,
  preview,
}) => {
  await app.startTrip('50');
  await app.addItem({ price: '1' });
  await preview.setSwitch('diskFull', 'on');
  await preview.open();
  await app.expectTotal('€1.00');

  await app.pressButton('Add manually');
  await app.fillItem({ price: '2' });
  await app.pressButton('Save');
  await expect(app.getAlert(/storage is full/i)).toBeVisible();

  await preview.setSwitch('diskFull', 'off');
  await app.saveItem();
  await app.expectTotal('€3.00');
});

test('Delete all data frees a full disk', async ({ app, preview }) => {
  await app.completeTrip('20', 'Green Grocer', [{ price: '1' }]);
  await preview.setSwitch('diskFull', 'on');
  await app.deleteAllData();
  await preview.open();
  expect(await app.exportItems()).toEqual([]);
});

test('a cancelled save dialog records no backup and leaves no file', async ({
  app,
  preview,
}) => {
  await preview.loadHistory('oneYear');
  await preview.setSwitch('saveCancelled', 'on');
  await app.openTab('Settings');
  await app.pressButton(/^Save a backup/);
  await app.dialog.waitFor();
  await app.dialog.waitFor({ state: 'detached' });

  await expect.poll(() => preview.listFiles('/temporary')).toEqual([]);
  await expect(app.getText('No backup saved yet')).toBeVisible();
  await expect(app.getAlert('Backup saved')).toHaveCount(0);
});
