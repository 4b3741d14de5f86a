import { testScreens } from '../support/testScreens';

testScreens('trip', async ({ app, content, inspectState }) => {
  await app.startTrip(content.limit, content.storeName);
  await inspectState('trip-empty');
  await app.addItem({
    price: content.price,
    name: content.itemName,
    quantity: '3',
    discount: ['Percent', '10'],
  });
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
});
