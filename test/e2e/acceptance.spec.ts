import { expect, test } from './support/appTest';

const LIGHT_DANGER_TEXT = 'rgb(185, 28, 28)';
const GRADIENT_RED = 'rgb(220, 38, 38)';

test('1. onboarding sets the delimiter', async ({ freshApp: app, page }) => {
  for (const title of [
    'Point at the price tag',
    'Stay within your limit',
    'It all stays with you',
  ]) {
    await expect(app.getHeading(title)).toBeInViewport();
    await app.pressButton('Next');
  }
  await app.getRadio('3,49').click();
  await expect(app.getByTestId('price-preview')).toHaveText('€1.234,50');
  await app.pressButton('Start');
  await expect(app.getHeading('No trips yet')).toBeVisible();

  await page.reload();
  await app.startTrip('20');
  await app.pressButton('Add manually');
  await app.getField('Unit price').pressSequentially('3.49');
  await expect(app.getField('Unit price')).toHaveValue('3,49');
  await app.saveItem();
  await app.expectTotal('€3,49');
});

test('2. the 90% warning appears once', async ({ app, page, preview }) => {
  await app.startTrip('20.00');
  await app.addItem({ price: '10.00' });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.addItem({ price: '9.00' });
  await expect(app.getAlert('90% of your limit')).toHaveCount(1);
  await expect(page.getByRole('progressbar')).toHaveAttribute(
    'aria-valuenow',
    '95',
  );
  await expect(app.getText('95%')).toBeVisible();
  expect(await preview.getHapticEffects()).toEqual(['selection', 'warning']);

  await page.reload();
  await app.addItem({ price: '0.50' });
  await app.expectTotal('€19.50');
  expect(await page.getByRole('alert').count()).toBe(0);
  expect(await preview.getHapticEffects()).toEqual(['selection']);
});

test('3. an exceeded limit is red', async ({ app, preview }) => {
  await app.startTrip('20.00');
  for (const price of ['10.00', '9.00', '2.00']) {
    await app.addItem({ price });
  }
  await expect(app.getAlert('€1.00 over your limit')).toBeVisible();
  await expect(app.getText('Over by €1.00')).toHaveCSS(
    'color',
    LIGHT_DANGER_TEXT,
  );
  expect(await preview.getHapticEffects()).toEqual([
    'selection',
    'warning',
    'error',
  ]);

  await app.pressButton('Trip menu');
  await app.answerDialog('Edit trip');
  await app.getRadio('Gradient').click();
  await app.answerDialog('Save');
  await expect(app.getByTestId('gradient-marker')).toHaveCSS(
    'background-color',
    GRADIENT_RED,
  );
});

test('4. a percent discount applies to the line', async ({ app }) => {
  await app.startTrip('100');
  await app.pressButton('Add manually');
  await app.fillItem({
    price: '10.00',
    quantity: '3',
    discount: ['Percent', '10'],
  });
  await expect(app.getByTestId('net-price')).toHaveText('€27.00');
  await app.saveItem();
  await expect(app.getButton('Item 1, 3 × €10.00, €27.00, −10%')).toBeVisible();
  await app.expectTotal('€27.00');
});

test('5. a fixed discount above the price blocks Save', async ({
  app,
  page,
}) => {
  await app.startTrip('100');
  await app.pressButton('Add manually');
  await app.fillItem({ price: '5.00', discount: ['Fixed', '6.00'] });
  await app.pressButton('Save');
  await expect(
    app.getAlert('cannot be more than the price, €5.00'),
  ).toBeVisible();
  await page.reload();
  await expect(app.getText('0 items')).toBeVisible();
});

test('6. a scanned price is preselected and added', async ({
  app,
  preview,
}) => {
  await app.startTrip('20');
  await app.pressButton('Scan price');
  await app.captureTag();
  await expect(app.getRadio('€4.99')).toBeChecked();
  await app.pressButton('Add');
  await expect(app.getField('Unit price')).toHaveValue('4.99');
  await app.pressButton('Back');
  await app.expectTotal('€4.99');
  await expect.poll(() => preview.listFiles('/temporary')).toEqual([]);
  await app.pressButton('Back');
  expect(await app.readStoredTrips()).toMatchObject([
    { items: [{ unitPriceMinor: 499, source: 'ocr' }] },
  ]);
});

test('7. an unknown EAN-13 needs a price, and the next trip recalls it', async ({
  app,
  preview,
}) => {
  await preview.chooseSample('ean13');
  await app.startTrip('20', 'Corner Market');
  await app.pressButton('Scan code');
  await expect(app.getText('4006381333931')).toBeVisible();
  await app.pressButton('Add');
  await expect(app.getHeading('Edit item')).toBeVisible();
  await expect(app.getField('Unit price')).toHaveValue('');
  await app.pressButton('Back');
  await app.pressButton('Item 4006381333931, Quantity 1, Needs price');
  await app.fillItem({ name: 'Oat drink', price: '1.90' });
  await app.saveItem();
  await app.finishTrip();
  await app.pressButton('Back');

  expect(await app.readStoredTrips()).toMatchObject([
    {
      items: [
        { codeValue: '4006381333931', codeFormat: 'ean-13', source: 'code' },
      ],
    },
  ]);

  await app.startTrip('20');
  await app.pressButton('Scan code');
  await expect(app.getByTestId('code-offer')).toContainText(
    /Oat drink€1\.90Corner Market · \d+ \w+/,
  );
  await app.pressButton('Add');
  await expect(app.getText('€1.90 of €20.00')).toBeVisible();
});

test('8. an empty trip cannot be finished', async ({ app }) => {
  await app.startTrip('20');
  await app.pressButton('Finish');
  await expect(app.dialog).toContainText('A trip needs at least one item');
  await expect(app.dialog.getByRole('button')).toHaveText([
    'Discard',
    'Keep shopping',
  ]);
  await app.answerDialog('Discard');
  await expect(app.getButton('Start trip')).toHaveCount(2);
  await expect(app.getHeading('No trips yet')).toBeVisible();
});

test('9. a finished trip leads History', async ({ app, page }) => {
  await app.openTab('History');
  await app.completeTrip('20', 'Green Grocer', [{ price: '1' }]);
  await app.completeTrip('20', 'Corner Market', [
    { price: '3.49' },
    { price: '2', quantity: '2' },
  ]);
  const month = new Date().toLocaleDateString('en-IE', {
    month: 'long',
    year: 'numeric',
  });
  await expect(app.getHeading(month)).toBeVisible();
  await expect(app.getText('2 trips · €8.49')).toBeVisible();
  await expect(
    page.getByTestId('history-list').getByRole('button').first(),
  ).toHaveAccessibleName(
    /^Corner Market, .* limit €20\.00, €7\.49, €12\.51 left$/,
  );
});

test('10. analytics show a bar per month and rank stores', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime('2031-03-20T12:00Z');
  await app.completeTrip('20', 'Harbour Foods', [{ price: '30' }]);
  await page.clock.setSystemTime('2031-04-10T12:00Z');
  await app.completeTrip('20', 'Corner Market', [{ price: '15' }]);
  await app.openTab('Analytics');

  const chart = app.getByTestId('monthly-chart');
  await expect(chart).toHaveAccessibleName(
    'March 2031: €30.00; April 2031: €15.00',
  );
  const barHeights = await chart
    .locator('div')
    .evaluateAll(elements =>
      elements
        .filter(
          element =>
            getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)',
        )
        .map(element => element.clientHeight),
    );
  expect(barHeights).toEqual([112, 56]);
  await expect(app.getByTestId('top-store')).toHaveText([
    'Harbour Foods€30.00',
    'Corner Market€15.00',
  ]);
  await expect(app.getText('€22.50')).toBeVisible();
  await expect(app.getText('50% of trips')).toBeVisible();
});

test('11. a whole trip works offline', async ({ app, context, preview }) => {
  await preview.waitUntilEnginesReady();
  await context.setOffline(true);
  await app.startTrip('50', 'Corner Market');
  await app.pressButton('Scan price');
  await app.captureTag();
  await app.pressButton('Add & scan next');
  await app.getButton('Undo').waitFor();
  await app.pressButton('Close');
  await preview.chooseSample('jsonQr');
  await app.pressButton('Scan code');
  await app.pressButton('Add');
  await app.getButton('Undo').waitFor();
  await app.pressButton('Close');
  await app.addItemWithPhoto({ price: '1' });
  await app.finishTrip();
  await app.expectTotal('€13.24');
  await app.pressButton('Back');
  await app.openTab('History');
  await expect(app.getRow('Corner Market')).toContainText('€13.24');
  await app.openTab('Analytics');
  await expect(app.getByTestId('range-total')).toHaveText('€13.24');
});

test('12. Delete all data removes trips and photos', async ({
  app,
  preview,
}) => {
  await app.openTab('Analytics');
  await app.startTrip('20', 'Corner Market');
  await app.addItemWithPhoto({ price: '5' });
  await app.finishTrip();
  await app.pressButton('Back');
  expect(await preview.listFiles('/documents/photos-1')).toContainEqual(
    expect.stringMatching(/\.jpg$/),
  );

  await app.deleteAllData();
  expect(await preview.listFiles('/documents/photos-1')).toEqual([]);
  await app.openTab('History');
  await expect(app.getHeading('Finished trips appear here')).toBeVisible();
  await app.openTab('Analytics');
  await expect(app.getHeading('No spending to show yet')).toBeVisible();
});
