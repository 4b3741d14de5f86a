import { testScreens } from '../support/testScreens';

testScreens('code scanner', async ({ app, preview, content, inspectState }) => {
  await app.startTrip(content.limit, content.storeName);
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
  await preview.chooseSample('emptyShelf');
  await app.getButton('Last scan').waitFor();
  await inspectState('code-cleared');

  await preview.chooseSample('secondEan13');
  await app.getText('New product').waitFor();
  await inspectState('code-unknown');
  await app.pressButton('Add');
  await app.getButton('Save').waitFor();
  await inspectState('editor-needs-price');
  await app.fillItem({ name: content.itemName, price: content.price });
  await app.pressButton('Add offer');
  await app.getField('Offer quantity').fill('2');
  await app.getField('Offer price').fill(content.price);
  await app.pressButton('Add deposit');
  await app.getField('Deposit per unit').fill(content.price);
  await app.pressButton('Save');
  await app.pressButton('Close');
  await app.finishTrip();
  await app.pressButton('Back');

  await app.startTrip(content.limit, content.storeName);
  await app.pressButton('Scan code');
  await app.getButton('Remove offer').waitFor();
  await inspectState('code-recalled');
});
