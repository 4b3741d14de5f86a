import type { AppDriver } from './appDriver';
import type { Preview } from './preview';

export const TYPICAL_CONTENT = {
  symbol: '€',
  delimiter: '3.49',
  hasCents: 'Yes',
  storeName: 'Corner Market',
  itemName: 'Oat drink',
  limit: '60',
  price: '1.90',
  highPrice: '55',
};

export const OVERSIZED_CONTENT = {
  symbol: 'Rp',
  delimiter: '3,49',
  hasCents: 'No',
  storeName: 'Pasar Swalayan Keluarga Sejahtera Cabang Jalan Merdeka Barat',
  itemName:
    'Minyak goreng kelapa sawit kemasan isi ulang dua liter dengan vitamin tambahan dan tutup ulir',
  limit: '1250000',
  price: '125000',
  highPrice: '2162500',
};

interface Visit {
  app: AppDriver;
  preview: Preview;
  content: typeof TYPICAL_CONTENT;
  /** Called once each state is displayed. */
  inspectState(name: string): Promise<void>;
}

async function visitOnboarding({ app, content, inspectState }: Visit) {
  for (const name of ['scanning', 'budget', 'privacy']) {
    await app.getButton('Next').waitFor();
    await inspectState(`onboarding-${name}`);
    await app.pressButton('Next');
  }
  await app.getField('Currency symbol').fill(content.symbol);
  await app.getRadio(content.delimiter).click();
  await app.getRadio(content.hasCents).click();
  await inspectState('onboarding-prices');
  await app.pressButton('Start');
}

async function visitEmptyTabs({ app, inspectState }: Visit) {
  const emptyTitles = [
    ['History', 'Finished trips appear here'],
    ['Analytics', 'No spending to show yet'],
    ['Shop', 'No trips yet'],
  ] as const;
  for (const [tab, title] of emptyTitles) {
    await app.openTab(tab);
    await app.getHeading(title).waitFor();
    await inspectState(`${tab.toLowerCase()}-empty`);
  }
}

async function visitEditor({ app, content, inspectState }: Visit) {
  await app.startTrip(content.limit, content.storeName);
  await inspectState('trip-empty');
  await app.pressButton('Add manually');
  await app.fillItem({ quantity: '0', discount: ['Percent', '120'] });
  await app.pressButton('Save');
  await inspectState('editor-invalid');
  await app.fillItem({
    price: content.price,
    name: content.itemName,
    quantity: '3',
    discount: ['Percent', '10'],
    notes: 'The unsweetened one',
  });
  await inspectState('editor');
  await app.pressButton('Camera');
  await app.getButton('Remove photo').scrollIntoViewIfNeeded();
  await inspectState('editor-photo');
  await app.saveItem();
}

async function visitScanners({ app, preview, inspectState }: Visit) {
  await preview.chooseSample('raisedCentsTag');
  await app.pressButton('Scan price');
  await inspectState('price-live');
  await app.captureTag();
  await inspectState('price-candidates');
  await app.pressButton('Retake');
  await preview.chooseSample('weightTag');
  await app.captureTag();
  await inspectState('price-none');
  await app.pressButton('Close');

  await preview.chooseSample('wifiQr');
  await app.pressButton('Scan code');
  await app.getHeading('Not a product code').waitFor();
  await inspectState('code-rejected');
  await preview.setSwitch('cameraDenied', 'on');
  await app.getButton('Open settings').waitFor();
  await inspectState('camera-denied');
  await preview.setSwitch('cameraDenied', 'off');
  await preview.chooseSample('jsonQr');
  await app.pressButton('Add');
  await app.getButton('Undo').waitFor();
  await inspectState('code-added');
  await app.pressButton('Undo');
  await preview.chooseSample('secondEan13');
  await app.getText('New product').waitFor();
  await inspectState('code-unknown');
  await app.pressButton('Add');
  await app.getButton('Save').waitFor();
  await inspectState('editor-needs-price');
  await app.saveItem();
}

async function visitTrip({ app, content, inspectState }: Visit) {
  await inspectState('trip');
  await app.pressButton('Back');
  await inspectState('shop-active');
  await app.pressButton('Continue trip');
  await app.pressButton('Trip menu');
  await inspectState('trip-menu');
  await app.answerDialog('Edit trip');
  await app.getRadio('Gradient').click();
  await inspectState('trip-sheet');
  await app.answerDialog('Save');
  await app.addItem({ price: content.highPrice });
  await inspectState('trip-over');
  await app.pressButton('Finish');
  await inspectState('finish-dialog');
  await app.answerDialog('Finish trip');
  await app.getButton('Reopen').waitFor();
  await inspectState('trip-detail');
  await app.getRow(content.itemName).click();
  await inspectState('item-detail');
  await app.answerDialog('Close');
}

async function visitFilledTabs({ app, preview, inspectState }: Visit) {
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
  await app.getHeading('Most expensive items').scrollIntoViewIfNeeded();
  await inspectState('analytics-items');
  await app.openTab('Settings');
  await inspectState('settings');
  await app.getRow('About').scrollIntoViewIfNeeded();
  await inspectState('settings-data');
  await app.chooseFile(
    'Restore a backup',
    await app.downloadFile(/^Save a backup/),
  );
  await app.getHeading('Nothing new to restore').waitFor();
  await inspectState('restore-dialog');
  await app.answerDialog('OK');
  await app.getRow('About').click();
  await inspectState('about');
  await app.getRow('@hookform/resolvers').click();
  await inspectState('licence');
}

async function visitRecovery({ app, preview, inspectState }: Visit) {
  await preview.corruptDatabase();
  await app.getHeading('Your trips could not be read').waitFor();
  await inspectState('recovery');
  await app.pressButton('Start afresh');
  await inspectState('recovery-dialog');
  await app.answerDialog('Start afresh');
  await app.pressButton('Start');
  await app.getHeading('No trips yet').waitFor();
}

/** Opens every screen and state of a fresh installation in turn. */
export async function visitScreens(visit: Visit) {
  for (const visitGroup of [
    visitOnboarding,
    visitEmptyTabs,
    visitEditor,
    visitScanners,
    visitTrip,
    visitFilledTabs,
    visitRecovery,
  ]) {
    await visitGroup(visit);
  }
}
