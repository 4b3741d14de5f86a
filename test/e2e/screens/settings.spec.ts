import { testScreens } from '../support/testScreens';

testScreens('settings', async ({ app, inspectState }) => {
  await app.openTab('Settings');
  await inspectState('settings');
  await app.getRow('About').click();
  await inspectState('about');
  await app.getRow('@hookform/resolvers').click();
  await inspectState('licence');
});
