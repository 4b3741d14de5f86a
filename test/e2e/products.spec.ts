import { expect, test } from './support/appTest';

test('a product is merged, renamed and put on the list', async ({
  app,
  page,
}) => {
  await app.completeTrip('20', 'Corner Market', [
    { price: '6.50', name: 'Ground coffee 500 g' },
  ]);
  await app.completeTrip('20', 'Corner Market', [
    { price: '7.99', name: 'Arabica' },
  ]);
  await app.openTab('History');
  await app.getField('Search stores and items').fill('coffee');
  await app.getRadio('Products').click();
  await app.getRow('Ground coffee 500 g').click();
  await app.pressButton('Product menu');
  await app.getRow('Merge').click();
  await app.getRow('Arabica').click();
  await app.answerDialog('Merge');
  await expect(app.getByTestId('last-price')).toContainText(
    '€7.99€15.98 per kg',
  );
  await expect(app.getText(/^↑\s23% since/)).toBeVisible();

  await app.pressButton('Product menu');
  await app.pressButton('Rename');
  await app.getField('Name').fill('Filter coffee');
  await app.answerDialog('Save');
  await app.pressButton('Add to shopping list');
  await app.getRow('Corner Market').click();
  await expect(app.getRow('Arabica')).toBeVisible();

  await page.reload();
  await expect(app.getRow('Shopping list')).toContainText('Filter coffee');
  await app.openTab('Analytics');
  await app.pressButton(/^Filter coffee, Was €6.50 · Corner Market, €7.99/);
  await expect(app.getText('Bought 2 times')).toBeVisible();
});

test('neither a new trip nor "See all" meets an old filter', async ({
  app,
}) => {
  const search = app.getField('Search stores and items');
  const rows = app.getByTestId('history-list').getByRole('button');
  await app.completeTrip('20', 'Corner Market', [{ price: '1' }]);
  await app.openTab('History');
  await search.fill('corner');
  await app.completeTrip('20', 'Green Grocer', [{ price: '2' }]);
  await app.openTab('History');
  await expect(rows).toHaveCount(2);

  for (const view of ['Trips', 'Products']) {
    await search.fill('corner');
    await expect(rows).toHaveCount(1);
    await app.getRadio(view).click();
    await app.openTab('Shop');
    await app.pressButton('See all');
    await expect(rows).toHaveCount(2);
  }
});
