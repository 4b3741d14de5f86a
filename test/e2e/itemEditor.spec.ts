import { expect, test } from './support/appTest';

test('offers, weights and deposits stay exact after a restart', async ({
  app,
  page,
}) => {
  await app.startTrip('100');
  await app.pressButton('Add manually');
  await app.fillItem({ price: '1.89', name: 'Tomatoes' });
  await app.pressButton('Add offer');
  await app.getField('Offer quantity').fill('3');
  await app.getField('Offer price').fill('5');
  for (const [quantity, expectedNet] of [
    ['1', '€1.89'],
    ['2', '€3.78'],
    ['4', '€6.89'],
  ]) {
    await app.fillItem({ quantity });
    await expect(app.getByTestId('net-price')).toHaveText(expectedNet);
  }
  await app.pressButton('Save & add next');
  await expect(app.getField('Unit price')).toBeFocused();

  await app.fillItem({ price: '1.29', name: 'Ham' });
  await app.getRadio('per 100\u00a0g').click();
  await expect(app.getField('Weight')).toBeFocused();
  await app.getField('Weight').fill('250');
  await expect(app.getByTestId('net-price')).toHaveText('€3.23');
  await app.saveItem();

  await app.pressButton('Add manually');
  await app.fillItem({ price: '0.89', quantity: '6' });
  await app.pressButton('Add deposit');
  await app.getField('Deposit per unit').fill('0,25');
  await expect(app.getText('€83.04 left after this')).toBeVisible();
  await app.saveItem();

  await page.reload();
  await app.expectTotal('€16.96');
  await app.getRow('Ham').press('Enter');
  await expect(app.getField('Weight')).toHaveValue('250');
  await app.pressButton('Back');
  await app.getRow('Tomatoes').press('Enter');
  await app.fillItem({ quantity: '6' });
  await expect(app.getByTestId('net-price')).toHaveText('€10.00');
});
