import { testScreens } from '../support/testScreens';

testScreens('item editor', async ({ app, content, inspectState }) => {
  await app.startTrip(content.limit, content.storeName);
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
});
