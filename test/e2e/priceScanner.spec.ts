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

test('live reading adds each tag with one tap', async ({ app, preview }) => {
  test.slow();
  await app.pressButton('Scan price');
  for (const [sampleId, price, total] of [
    ['plainTag', '4.99', '4.99'],
    ['multiBuyTag', '1.89', '6.88'],
    ['freeUnitTag', '3.29', '10.17'],
    ['quantityTierTag', '2.79', '12.96'],
    ['depositTag', '0.89', '14.10'],
    ['loyaltyTag', '8.25', '22.35'],
    ['freeUnitTag', '3.29', '22.35'],
  ]) {
    await preview.chooseSample(sampleId);
    await expect(app.getRadio(new RegExp(`^€${price}`))).toBeChecked({
      timeout: 90_000,
    });
    await app.pressButton('Add & scan next');
    await expect(app.getText(`€${total} of €60.00`)).toBeVisible();
  }
  await expect(app.getAlert('Now 2 × Corn flakes')).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getText('7 items')).toBeVisible();
  await expect.poll(() => preview.listFiles('/temporary')).toEqual([]);
});

test('a per-weight tag focuses the weight', async ({ app, page, preview }) => {
  await preview.chooseSample('weightTag');
  await app.pressButton('Scan price');
  await app.captureTag();
  await expect(app.getRadio('€3.20 per kg')).toBeChecked();
  await expect(app.getField('Weight')).toBeFocused();
  await page.keyboard.type('0,750');
  await app.pressButton('Add & scan next');
  await expect(app.getText('€2.40 of €60.00')).toBeVisible();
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
