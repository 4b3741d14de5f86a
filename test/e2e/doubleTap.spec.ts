import { expect, test } from './support/appTest';

test('a double click does not press the control that appears next', async ({
  app,
  page,
}) => {
  await app.startTrip('50');
  await app.getButton('Add manually').dblclick({ delay: 60 });
  await app.getField('Name').fill('Eggs');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.fillItem({ price: '2' });
  await app.getButton('Increase quantity').dblclick();
  await app.saveItem();
  await app.expectTotal('€6.00');
});

test('a double click on a row, Undo or a dialog button does one thing', async ({
  app,
}) => {
  await app.startTrip('50');
  for (let index = 0; index < 8; index++) {
    await app.addItem({ price: '1' });
  }
  for (const title of ['Item 8', 'Item 7', 'Item 6', 'Item 5']) {
    await app
      .getRow(title)
      .dblclick({ delay: 60, position: { x: 325, y: 30 } });
    await app.getField('Unit price').waitFor();
    await app.pressButton('Back');
  }
  await app.pressButton('Remove Item 8');
  await app.getButton('Undo').dblclick({ delay: 60 });
  await app.pressButton('Finish');
  await app.getButton('Keep shopping').dblclick({ delay: 90 });
  await expect(app.dialog).toHaveCount(0);
  await app.expectTotal('€8.00');
});
