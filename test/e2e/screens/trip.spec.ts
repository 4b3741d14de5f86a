import { expect } from '../support/fixtures';
import { testScreens } from '../support/testScreens';

testScreens('trip', async ({ app, content, inspectState }) => {
  await app.startTrip(content.limit, content.storeName);
  await inspectState('trip-empty');
  await app.addItemWithPhoto({
    price: content.price,
    name: content.itemName,
    quantity: '3',
    discount: ['Percent', '10'],
  });
  await app.getRow(content.itemName).scrollIntoViewIfNeeded();
  await inspectState('trip');
  await app.pressButton('Trip menu');
  await inspectState('trip-menu');
  await app.answerDialog('Edit trip');
  await app.getRadio('Gradient').click();
  await inspectState('trip-sheet');
  await app.answerDialog('Save');
  await app.addItem({ price: content.highPrice });
  await inspectState('trip-over');
  await expect(
    app.getText(/^(Over by €0\.13|1\.250\.000\sRp zu viel)$/),
  ).toBeInViewport({ ratio: 1 });

  await app.getRow('Total').click();
  await app.pressButton('Sales tax');
  await app.getField('Tax rate').fill('8.25');
  await inspectState('tax-sheet');
  await app.answerDialog('Save');
  await app.pressButton('Coupon or fee');
  await app.pressButton('Save');
  await inspectState('adjustment-sheet');
  await app.getField('Amount').fill(content.highPrice);
  await app.answerDialog('Save');
  await app.getButton('Done').waitFor();
  await inspectState('breakdown');
  await app.answerDialog('Done');
  await app.getButton('Details').scrollIntoViewIfNeeded();
  await inspectState('trip-extras');

  await app.pressButton('Finish');
  await inspectState('finish-dialog');
  await app.answerDialog('Finish trip');
  await app.getButton('Reopen').waitFor();
  await inspectState('trip-detail');
  await app.getRow(content.itemName).click();
  await inspectState('item-detail');
  await app.answerDialog('Close');
  await app.pressButton('Change date or store');
  await app.page.getByRole('radiogroup').scrollIntoViewIfNeeded();
  await inspectState('trip-date');
  await app.answerDialog('Close');
  await app.pressButton('Done');
  await app.getButton('Start trip').first().click();
  await app.pressButton(content.storeName);
  await inspectState('new-trip');
});
