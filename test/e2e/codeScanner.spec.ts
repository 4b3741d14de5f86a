import { expect, test } from './support/appTest';

test.beforeEach(({ app }) => app.startTrip('60', 'Corner Market'));

test('a new product is priced from its tag, then raises its quantity', async ({
  app,
}) => {
  await app.pressButton('Scan code');
  await app.pressButton('Add');
  await app.getHeading('Edit item').waitFor();
  await app.pressButton('Scan price');
  await app.captureTag();
  await app.pressButton('Use this price');
  await expect(app.getField('Unit price')).toHaveValue('4.99');
  await expect(app.getField('Name')).toHaveValue(/^Greek yogurt/);
  await app.pressButton('Save');

  await app.getButton('Add').dblclick();
  await expect(app.getText('2 in basket')).toBeVisible();
  await app.pressButton('New price');
  await expect(app.getText('Last time €4.99')).toBeVisible();
  await app.fillItem({ price: '5.29' });
  await expect(app.getText('€0.30 more than last time')).toBeVisible();
  await app.pressButton('Save');
  await expect(app.getText('Adds €5.29')).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getText('3 items')).toBeVisible();
  await app.expectTotal('€15.27');
});

test('the panel follows the code in view', async ({ app, preview }) => {
  await preview.chooseSample('gs1DataMatrix');
  await app.pressButton('Scan code');
  await expect(app.getByTestId('code-offer')).toContainText('€5.45');
  await expect(app.getText('Data Matrix')).toBeVisible();
  await preview.chooseSample('wifiQr');
  await expect(app.getHeading('Not a product code')).toBeVisible();
  await expect(app.getButton('Add')).toHaveCount(0);
  await preview.chooseSample('itf14');
  await expect(app.getText('Item 19520123456785')).toBeVisible();
  await preview.chooseSample('dataBar');
  await expect(app.getText('Item 896247001111')).toBeVisible();
  await preview.chooseSample('emptyShelf');
  await expect(app.getButton('Type price')).toBeVisible();
  await expect(app.getButton('Add')).toHaveCount(0);
});
