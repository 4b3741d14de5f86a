import { expect, test } from './support/appTest';

test('search ignores accents and names the matching item', async ({ app }) => {
  await app.openTab('History');
  await app.completeTrip('20', 'Corner Market', [
    { price: '1', name: 'Feijão' },
  ]);
  await app.completeTrip('1', 'Green Grocer', [
    { price: '3', name: '100% juice' },
  ]);
  await expect(app.getRow('Green Grocer')).toContainText('Over by €2.00');
  const search = app.getField('Search stores and items');
  const rows = app.getByTestId('history-list').getByRole('button');
  await search.fill('feijao');
  await expect(rows).toHaveText([/Corner Market.*Includes Feijão/]);
  await search.fill('%');
  await expect(rows).toHaveText([/Includes 100% juice/]);
  await search.fill('_');
  await app.pressButton('Show all trips');
  await expect(rows).toHaveCount(2);
});

test('ten years are paged, filtered and charted', async ({
  app,
  page,
  preview,
}) => {
  await preview.loadHistory('tenYears');
  await app.openTab('History');
  await expect(app.getText('1500 trips')).toBeVisible();
  const list = app.getByTestId('history-list');
  const earlierMonth = new Date();
  earlierMonth.setMonth(earlierMonth.getMonth() - 8, 1);
  const monthName = earlierMonth.toLocaleDateString('en-IE', {
    month: 'long',
    year: 'numeric',
  });
  await list.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(app.getHeading(monthName)).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [50] });
  expect(await list.getByRole('button').count()).toBeLessThan(70);

  await page
    .getByRole('radiogroup', { name: 'Month' })
    .getByRole('radio')
    .nth(2)
    .click();
  await expect(list.getByRole('heading')).toHaveCount(1);

  await app.openTab('Analytics');
  await app.getRadio('All').click();
  const chart = app.getByTestId('monthly-chart');
  await expect(chart).toHaveAccessibleName(/^([^;]+; ){119}[^;]+$/);
  const [month, amount] = (await chart.getAttribute('aria-label'))
    .split('; ')[0]
    .split(': ');
  await chart.click({ position: { x: 1, y: 80 } });
  await expect(app.getByTestId('selected-month')).toContainText(
    `${amount}${month}`,
  );
  await app
    .getButton(/ · .*€/)
    .first()
    .click();
  await expect(app.getByTestId('price-chart')).toBeVisible();
  await app.pressButton('All years');
  await expect(app.getByTestId('price-chart')).toHaveAccessibleName(
    new RegExp(
      `^Prices from \\S+ (${month.slice(-4)}|${Number(month.slice(-4)) + 1}) `,
    ),
  );
});

test('price settings relabel amounts without changing them', async ({
  app,
  page,
}) => {
  await app.startTrip('2000');
  await app.addItem({ price: '1500' });
  await app.pressButton('Back');
  await app.openTab('Settings');
  const symbol = app.getField('Currency symbol');
  await symbol.fill('');
  await symbol.pressSequentially('euros');
  await expect(app.getAlert('Use 1 to 4 characters')).toBeVisible();
  await expect(app.getByTestId('price-preview')).toHaveText('€1,234.50');
  await symbol.fill('kr');
  await app.getRadio('After').click();
  await app.getRadio('3,49').click();
  await app.openTab('Shop');
  await app.expectTotal('1.500,00 kr');
  await app.getRow('Item 1').click();
  await app.saveItem();
  await page.reload();
  await app.expectTotal('1.500,00 kr');
});

test('the theme follows the system until one is chosen', async ({
  app,
  page,
}) => {
  const title = page.getByRole('main').getByRole('heading').first();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', 'rgb(248, 250, 252)');
  await app.openTab('Settings');
  await app.getRadio('Light').click();
  await app.getRadio('Gradient').click();
  await expect(app.getRadio('Gradient')).toBeChecked();
  await page.reload();
  await expect(title).toHaveCSS('color', 'rgb(26, 28, 46)');
  await app.getButton('Start trip').first().click();
  await expect(app.getRadio('Gradient')).toBeChecked();
});

test('onboarding panels can be swiped', async ({ freshApp: app, page }) => {
  await app.getHeading('Point at the price tag').hover();
  await page.mouse.wheel(390, 0);
  await expect(app.getText('Step 2 of 4')).toBeVisible();
  await expect(app.getHeading('Stay within your limit')).toBeInViewport();
});

for (const [locale, expectedPreview, skipLabel = 'Skip'] of [
  ['en-US', '$1,234.50'],
  ['de-DE', '1.234,50 €', 'Überspringen'],
  ['id-ID', 'Rp 1.234'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test('the price format defaults from the device', async ({
      freshApp: app,
    }) => {
      await app.pressButton(skipLabel);
      await expect(app.getByTestId('price-preview')).toHaveText(
        expectedPreview,
      );
    });
  });
}
