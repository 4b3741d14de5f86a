import { expect, test } from './support/appTest';

async function addAdjustment(app, kind, value) {
  await app.getButton('Coupon or fee').click();
  await app.getRadio(kind).click();
  await app
    .getField(kind === 'Percent coupon' ? 'Percent off' : 'Amount')
    .fill(value);
  await app.answerDialog('Save');
}

test('tax, coupons, vouchers and fees are added, changed and removed', async ({
  app,
  page,
}) => {
  await app.startTrip('100');
  await app.addItem({ price: '20', quantity: '2' });
  await app.getRow('Total').click();
  await app.pressButton('Sales tax');
  await app.getField('Tax rate').fill('101');
  await app.pressButton('Save');
  await expect(app.getAlert('0 to 100')).toBeVisible();
  await app.getField('Tax rate').fill('8.875');
  await app.answerDialog('Save');
  await addAdjustment(app, 'Coupon', '5');
  await addAdjustment(app, 'Percent coupon', '10');
  await addAdjustment(app, 'Bottle voucher', '1,75');
  await addAdjustment(app, 'Fee', '0.10');
  await expect(app.getByTestId('breakdown-line')).toHaveText([
    '2 items€40.00',
    /^Coupon, 10% off.*−€4\.00$/,
    /^Sales tax, 8\.875% of €36\.00.*€3\.20$/,
    /^Coupon.*−€5\.00$/,
    /^Bottle voucher.*−€1\.75$/,
    /^Fee.*€0\.10$/,
  ]);

  await page.reload();
  await app.expectTotal('€32.55');
  await expect(app.getText('€9.00')).toBeVisible();
  await app.pressButton('Details');
  await app.getRow('Fee').click();
  await app.getField('Amount').fill('0.30');
  await app.answerDialog('Save');
  await app.getRow('Sales tax').click();
  await app.answerDialog('Remove');
  await app.answerDialog('Done');
  await app.finishTrip();
  await app.getRow('Total').click();
  await expect(app.getByTestId('breakdown-total')).toHaveText('€29.55');
  await expect(app.getButton('Coupon or fee')).toHaveCount(0);
});

test.describe(() => {
  test.use({ locale: 'en-US' });

  test('New trip asks for sales tax in the US and remembers it per store', async ({
    app,
  }) => {
    await app.getButton('Start trip').first().click();
    await app.getField('Budget limit').fill('60');
    await app.getField('Sales tax (optional)').fill('8.25');
    await app.getField('Store (optional)').fill('Corner Market');
    await app.answerDialog('Start');
    await expect(app.getHeading('Your cart is empty')).toBeVisible();
    await app.addItem({ price: '10' });
    await app.expectTotal('$10.83');
    await app.finishTrip();
    await app.pressButton('Done');

    await app.getButton('Start trip').first().click();
    await expect(app.getField('Sales tax (optional)')).toHaveValue('');
    await app.pressButton('Corner Market');
    await expect(app.getField('Sales tax (optional)')).toHaveValue('8.25');
    await app.pressButton('Use last limit, $60.00');
    await app.answerDialog('Start');
    await app.addItem({ price: '20' });
    await expect(app.getText('$38.35')).toBeVisible();
  });
});
