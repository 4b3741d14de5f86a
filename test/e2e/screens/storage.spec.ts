import { testScreens } from '../support/testScreens';

testScreens('storage', async ({ app, preview, inspectState }) => {
  await app.openTab('Settings');
  await app.getRow('About').scrollIntoViewIfNeeded();
  await inspectState('settings-data');
  await app.chooseFile(
    'Restore a backup',
    await app.downloadFile('Save a backup'),
  );
  await app.getButton('Cancel').waitFor();
  await inspectState('restore-dialog');
  await preview.corruptDatabase();
  await app.getHeading('Your trips could not be read').waitFor();
  await inspectState('recovery');
  await app.pressButton('Start afresh');
  await inspectState('recovery-dialog');
  await app.answerDialog('Start afresh');
  await app.pressButton('Start');
  await app.getHeading('No trips yet').waitFor();
});
