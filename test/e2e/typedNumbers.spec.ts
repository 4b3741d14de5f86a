import { expect, test } from './support/appTest';

/** Runs `checkResult` after pasting `text`, and again after typing it key by key. */
async function enterText(field, text, checkResult) {
  for (const method of ['fill', 'pressSequentially']) {
    await field.clear();
    await field[method](text);
    await field.blur();
    await checkResult();
  }
}

function expectNetPrice(app, fieldName, text, expectedText) {
  return enterText(app.getField(fieldName), text, () =>
    expect(app.getByTestId('net-price'), text).toHaveText(expectedText),
  );
}

test.beforeEach(async ({ app }) => {
  await app.startTrip('500000');
  await app.pressButton('Add manually');
});

test('fractions and weights give their price, and a magnitude gives a message', async ({
  app,
}) => {
  for (const text of ['1,5k€', '50k₫']) {
    await enterText(app.getField('Unit price'), text, async () => {
      await app.pressButton('Save');
      await expect(app.getAlert(/3\.49/)).toBeVisible();
    });
  }
  await expectNetPrice(app, 'Unit price', '1.234,56 €', '€1,234.56');
  await expectNetPrice(app, 'Unit price', '8,9', '€8.90');
  await expectNetPrice(app, 'Quantity', '1/2', '€4.45');
  await expectNetPrice(app, 'Quantity', '½', '€4.45');
  await app.getRadio('per kg').click();
  await expectNetPrice(app, 'Weight', '500 g', '€4.45');
  await expectNetPrice(app, 'Weight', '1,5 kg', '€13.35');
  await app.saveItem();
  await app.expectTotal('€13.35');
});

for (const [locale, entries] of Object.entries({
  'en-KW': [
    ['0.375', 'KD 0.38'],
    ['1,250', 'KD 1.25'],
  ],
  'en-TN': [['2.450', 'د.ت2.45']],
  'en-IN': [['125000', '₹1,25,000.00']],
  'en-CH': [["1'250.5", 'CHF 1’250.50']],
  'en-SE': [['1 250,5', '1 250,50 kr']],
})) {
  test.describe(locale, () => {
    test.use({ locale });

    test('amounts follow the region', async ({ app }) => {
      for (const [text, expectedText] of entries) {
        await expectNetPrice(app, 'Unit price', text, expectedText);
      }
      await app.saveItem();
      await app.expectTotal(entries.at(-1)[1]);
    });
  });
}
