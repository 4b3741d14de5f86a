import { expect, test } from './support/appTest';

test('the language changes without a restart, dates included, and is kept', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime('2031-03-20T12:00Z');
  await app.completeTrip('20', 'Corner Market', [{ price: '1' }]);
  await app.openTab('Settings');
  await app.getRow('Language').click();
  await app.getRadio('Français').click();
  await app.openTab('Historique');
  await expect(app.getHeading(/^mars 2031$/i)).toBeVisible();
  await page.reload();
  await expect(app.getRow('Corner Market')).toContainText('20 mars');
});

test('New trip keeps a dismissed draft until all data is deleted', async ({
  app,
}) => {
  const openNewTrip = () => app.getButton('Start trip').last().click();
  await openNewTrip();
  await app.getField('Store (optional)').fill('Pharmacy');
  await app.getRadio('Gradient').click();
  await app.answerDialog('Close');
  await openNewTrip();
  await expect(app.getRadio('Gradient')).toBeChecked();
  await app.answerDialog('Close');
  await app.deleteAllData();
  await openNewTrip();
  await expect(app.getField('Store (optional)')).toHaveValue('');
});

test('an emptied currency field shows the restored symbol', async ({ app }) => {
  await app.openTab('Settings');
  const backupPath = await app.downloadFile('Save a backup');
  await app.getField('Currency symbol').fill('');
  await app.chooseFile('Restore a backup', backupPath);
  await app.answerDialog('Restore');
  await expect(app.getField('Currency symbol')).toHaveValue('€');
});
