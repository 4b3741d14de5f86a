import { testScreens } from '../support/testScreens';

testScreens('shopping list', async ({ app, content, inspectState }) => {
  await app.completeTrip(content.limit, content.storeName, [
    { price: content.highPrice, name: content.itemName },
    { price: content.price, name: 'Whole milk' },
  ]);
  await app.pressButton('Set budget');
  await app.getField('Budget per month').fill(`${content.limit}0`);
  await inspectState('monthly-budget');
  await app.answerDialog('Save');
  await app.getRow('Shopping list').click();
  await inspectState('list-empty');
  await app
    .getField('Add to list')
    .fill(`2x ${content.itemName}\nmilk\n500 g mince\nbread`);
  await app.getButton('Clear').waitFor();
  await inspectState('list');
  await app.pressButton('Back');
  await inspectState('home-planning');
  await app.getButton('Start trip').first().click();
  await app.getField('Budget limit').fill(content.limit);
  await inspectState('new-trip-remainder');
  await app.answerDialog('Start');
  await app.addItem({ price: content.price, name: 'Rye bread' });
  await app.getButton('Tick off').scrollIntoViewIfNeeded();
  await inspectState('to-get');
  await app.pressButton('Tick off');
  await app.pressButton('Back');
  await app.getButton('Edit budget').scrollIntoViewIfNeeded();
  await inspectState('home-planning-active');
  await app.getRow('Shopping list').click();
  await app.getHeading('Ticked off').scrollIntoViewIfNeeded();
  await inspectState('list-active');
});
