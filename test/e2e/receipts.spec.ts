import { expect, test } from './support/appTest';

const SCAN_TIMEOUT = { timeout: 120_000 };

test.describe.configure({ timeout: 300_000 });

test('the sample receipt names the overcharged line and shows its tag', async ({
  app,
  page,
  preview,
}) => {
  await app.startTrip('50', 'Corner Market');
  await app.addItem({ name: 'Chopped tomatoes', price: '0.89', quantity: '3' });
  await app.addItem({ price: '6.00', discount: ['Percent', '25'] });
  await app.pressButton('Scan price');
  await app.getButton('Add & scan next').click(SCAN_TIMEOUT);
  await expect
    .poll(() => preview.listFiles('/documents/tagPictures'))
    .toHaveLength(1);
  await app.pressButton('Close');
  await app.finishTrip();

  await app.pressButton('Check the receipt');
  await app.pressButton('Photograph it');
  await app.pressButton('Capture');
  await expect(app.getHeading(/0\.75 more$/)).toBeVisible(SCAN_TIMEOUT);
  await expect(app.getButton('2 other lines match')).toBeVisible();
  await expect.poll(() => preview.listFiles('/temporary')).toEqual([]);

  await app.pressButton(/Tag .4\.99 · receipt .5\.74, \+.0\.75, Show tag$/);
  await expect(app.dialog.locator('img')).toBeAttached();
  await app.answerDialog('Close');
  await app.pressButton(/^Save .12\.91 as paid$/);
  await expect(app.getText(/^Your total was .12\.16$/)).toBeVisible();

  await page.reload();
  await app.openTab('History');
  await expect(app.getRow('Corner Market').last()).toHaveAccessibleName(
    /12\.91/,
  );
});
