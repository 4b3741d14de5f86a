import sharp from 'sharp';
import { testScreens } from '../support/testScreens';

const SCAN_TIMEOUT = { timeout: 120_000 };

async function createBlankPhoto() {
  const create = { width: 300, height: 400, channels: 3, background: 'white' };
  const buffer = await sharp({ create }).png().toBuffer();
  return { name: 'photo.png', mimeType: 'image/png', buffer };
}

testScreens('receipts', async ({ app, content, inspectState }) => {
  await app.startTrip(content.limit, content.storeName);
  await app.addItem({ name: 'Coffee beans', price: content.highPrice });
  await app.addItem({ name: content.itemName, price: content.price });
  await app.finishTrip();
  await inspectState('receipt-entry');
  await app.pressButton('Check the receipt');
  await inspectState('receipt-prompt');

  await app.chooseFile('Choose a photo', await createBlankPhoto());
  await app.getHeading('No receipt found in that photo').waitFor(SCAN_TIMEOUT);
  await inspectState('receipt-not-found');
  await app.pressButton('Type the total');
  await app.getField('Total on the receipt').fill(content.highPrice);
  await inspectState('receipt-total-sheet');
  await app.answerDialog('Compare');
  await inspectState('receipt-typed-total');

  await app.pressButton('Add a photo');
  await app.answerDialog('Photograph it');
  await app.getButton('Capture').waitFor();
  await inspectState('receipt-camera');
  await app.pressButton('Capture');
  await app.getHeading('Charged more').waitFor(SCAN_TIMEOUT);
  await app.pressButton('1 other line matches');
  await inspectState('receipt-result');

  await app.getRow(content.itemName).click();
  await inspectState('receipt-comparison');
  await app.pressButton('Pair with another item');
  await app.getButton('Not in your trip').waitFor();
  await inspectState('receipt-pairing');
  await app.answerDialog('Not in your trip');
  await app.getHeading('Only on the receipt').waitFor();
  await inspectState('receipt-unpaired');

  await app.getRow(content.itemName).click();
  await app.pressButton('Type it from the receipt');
  await app.getField('Amount on the receipt').waitFor();
  await inspectState('receipt-line-sheet');
  await app.answerDialog('Save');
  await app
    .getHeading('The lines do not add up to the total')
    .scrollIntoViewIfNeeded();
  await inspectState('receipt-unbalanced');

  await app.pressButton(/as paid|als bezahlt/);
  await app.getButton('Remove paid total').scrollIntoViewIfNeeded();
  await inspectState('receipt-paid');
});
