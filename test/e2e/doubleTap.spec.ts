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
