import { expect, test } from './support/appTest';

test.beforeEach(({ app }) => app.startTrip('60', 'Corner Market'));

test('an outline selects its chip, and a double tap adds one item', async ({
  app,
  preview,
}) => {
  await preview.chooseSample('raisedCentsTag');
  await app.pressButton('Scan price');
  await app.captureTag();
  await expect(app.getRadio(/^€6\.49/)).toBeChecked();
  await expect(app.getRadio(/12\.98/)).toHaveCount(0);
  await app.pressButton('Select €7.99 on the tag');
  await expect(app.getRadio(/^€7\.99/)).toBeChecked();
  await app.pressButton('Increase quantity');
  await expect(app.getText('€44.02 left after this')).toBeVisible();
  await app.getField('Name').fill('Coffee');
  await app.getButton('Add & scan next').dblclick();
  await expect(app.getText('€15.98 of €60.00')).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getButton('Coffee, 2 × €7.99, €15.98')).toHaveCount(1);
  await expect.poll(() => preview.listFiles('/temporary')).toEqual([]);
});

test('a multi-buy adds its exact total, and Undo removes it', async ({
  app,
  preview,
}) => {
  await preview.chooseSample('multiBuyTag');
  await app.pressButton('Scan price');
  await app.captureTag();
  await app.getRadio('3 for €5.00, Multi-buy').click();
  await expect(app.getByTestId('scan-quantity')).toHaveText('3');
  await app.pressButton('Add & scan next');
  await expect(app.getText('€5.00 of €60.00')).toBeVisible();
  await app.pressButton('Undo');
  await expect(app.getText('€0.00 of €60.00')).toBeVisible();
});

test('a loyalty tag offers both prices with their labels', async ({
  app,
  preview,
}) => {
  await preview.chooseSample('loyaltyTag');
  await app.pressButton('Scan price');
  await app.captureTag();
  await expect(app.getRadio('€6.50, With card')).toBeVisible();
  await expect(app.getRadio('€8.25, Regular')).toBeVisible();
});

test('a per-weight tag opens the editor on the quantity', async ({
  app,
  page,
  preview,
}) => {
  await preview.chooseSample('weightTag');
  await app.pressButton('Scan price');
  await app.captureTag();
  await expect(app.getHeading('No price found – retake or type')).toBeVisible();
  await app.pressButton('Sold by weight');
  await expect(app.getField('Quantity')).toBeFocused();
  await expect(app.getField('Quantity')).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('0,750');
  await app.saveItem();
  await expect(
    app.getButton('Loose clementines, 0.75 × €3.20, €2.40'),
  ).toBeVisible();
});

test('the torch toggles and a tap focuses', async ({ app, page }) => {
  await app.pressButton('Scan price');
  const torch = page.getByRole('switch', { name: 'Torch' });
  await torch.click();
  await expect(torch).toBeChecked();
  await page.mouse.click(200, 300);
  expect(await page.getByTestId('focus-ring').boundingBox()).toMatchObject({
    x: 168,
    y: 268,
  });
});

for (const [switchId, title] of [
  ['cameraDenied', 'Camera access is off'],
  ['cameraMissing', 'The camera is not available'],
]) {
  test(`a price can be typed with ${switchId}`, async ({ app, preview }) => {
    await preview.setSwitch(switchId, 'on');
    for (const scanner of ['Scan price', 'Scan code']) {
      await app.pressButton(scanner);
      await expect(app.getHeading(title)).toBeVisible();
      await app.pressButton('Type price');
      await app.fillItem({ price: '2' });
      await app.saveItem();
    }
    await app.expectTotal('€4.00');
  });
}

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
  await app.saveItem();

  await app.pressButton('Scan code');
  await app.getButton('Add').dblclick();
  await expect(app.getText('2 in basket')).toBeVisible();
  await app.pressButton('New price');
  await expect(app.getText('Last time €4.99')).toBeVisible();
  await app.fillItem({ price: '5.29' });
  await expect(app.getText('€0.30 more than last time')).toBeVisible();
  await app.saveItem();
  await expect(app.getText('2 items')).toBeVisible();
  await app.expectTotal('€15.27');
});

test('a Data Matrix gives its price, and a Wi-Fi code gives nothing', async ({
  app,
  preview,
}) => {
  await preview.chooseSample('gs1DataMatrix');
  await app.pressButton('Scan code');
  await expect(app.getByTestId('code-offer')).toContainText('€5.45');
  await expect(app.getText('Data Matrix')).toBeVisible();
  await preview.chooseSample('wifiQr');
  await expect(app.getHeading('Not a product code')).toBeVisible();
  await expect(app.getButton('Add')).toHaveCount(0);
});
