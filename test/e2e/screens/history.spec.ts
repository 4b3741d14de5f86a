import { testScreens } from '../support/testScreens';

testScreens('history', async ({ app, preview, inspectState }) => {
  await preview.loadHistory('oneYear');
  await app.getButton('See all').waitFor();
  await inspectState('shop');
  await app.getButton('Start trip').first().click();
  await inspectState('new-trip');
  await app.answerDialog('Close');
  await app.openTab('History');
  await inspectState('history');
  await app.getField('Search stores and items').fill('oil');
  await inspectState('history-search');
  await app.getField('Search stores and items').fill('xylophone');
  await app.getHeading('No trips match').waitFor();
  await inspectState('history-no-results');
  await app.openTab('Analytics');
  await app.getByTestId('monthly-chart').scrollIntoViewIfNeeded();
  await inspectState('analytics');
  await app.getText('Top stores').scrollIntoViewIfNeeded();
  await inspectState('analytics-figures');
  await app.getButton(/↓/).first().scrollIntoViewIfNeeded();
  await inspectState('analytics-price-changes');
  await app.getHeading('Most expensive items').scrollIntoViewIfNeeded();
  await inspectState('analytics-items');
});
