import { testScreens } from '../support/testScreens';

testScreens('item editor', async ({ app, content, inspectState }) => {
  await app.startTrip(content.limit, content.storeName);
  await app.pressButton('Add manually');
  await inspectState('editor-empty');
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
  await app.pressButton('Camera');
  await app.getButton('Remove photo').scrollIntoViewIfNeeded();
  await inspectState('editor-photo');

  async function addMultiBuy() {
    await app.pressButton('Add offer');
    await app.getField('Offer quantity').fill('2');
    await app.getField('Offer price').fill(content.price);
  }
  await addMultiBuy();
  await inspectState('editor-multi-buy');
  await app.pressButton('Save & add next');
  await app.getText(/^✓/).waitFor();
  await app.fillItem({ name: content.itemName.slice(0, 3) });
  await inspectState('editor-suggestions');
  await app.pressButton(new RegExp(`^${content.itemName} ·`));
  await addMultiBuy();
  await app.page.getByRole('checkbox').click();
  await inspectState('editor-group');
  await app.getRadio('Buy and get').click();
  await app.pressButton('Add deposit');
  await inspectState('editor-buy-get');
  await app.pressButton('More');
  await app.getRadio(/kg$/).click();
  await app.getField('Unit price').focus();
  await inspectState('editor-units');
  await app.getRadio('Bulk price').click();
  await app.pressButton('Add another bulk price');
  await inspectState('editor-tiers');
});
