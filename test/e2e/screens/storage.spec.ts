import { editBackup } from '../support/editBackup';
import { testScreens } from '../support/testScreens';

testScreens('storage', async ({ app, preview, inspectState }) => {
  await preview.loadHistory('oneYear');
  await app.getButton('Back up now').scrollIntoViewIfNeeded();
  await inspectState('backup-reminder');
  await app.openTab('Settings');
  await app.getRow('About').scrollIntoViewIfNeeded();
  await inspectState('settings-data');

  const backup = editBackup(await app.downloadFile('Save a backup'), {
    'manifest.json': ({ settings }) => (settings.currencySymbol = '£'),
    'trips/1.json'([conflictingTrip, updatedTrip]) {
      const [item] = updatedTrip.items;
      conflictingTrip.revision = { other: 1 };
      updatedTrip.revision.other = 1;
      item.photoFileName = `${item.id}.jpg`;
    },
  });
  await app.chooseFile('Restore a backup', backup);
  await app.getButton('Restore').waitFor();
  await inspectState('restore');
  await app.getRadio('The backup').click();
  await inspectState('restore-choice');
  await app.answerDialog('Restore');
  await app.getButton('OK').waitFor();
  await inspectState('restore-losses');

  await preview.corruptDatabase();
  await app.getHeading('Your trips could not be read').waitFor();
  await inspectState('recovery');
  await app.pressButton('Start afresh');
  await inspectState('recovery-dialog');
  await app.answerDialog('Cancel');
  await app.pressButton('Rescue my trips');
  await app.getButton('Continue').waitFor();
  await inspectState('recovery-result');
  await app.pressButton('Continue');
  await app.getHeading('No trips yet').waitFor();
});
