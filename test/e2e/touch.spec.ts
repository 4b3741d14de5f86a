import { expect, test } from './support/appTest';

test.use({ hasTouch: true });

async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width - 30 - step * 25, y: y + height / 2 }],
    });
  }
  // Ends without velocity: Chromium sends no click for a tap that stops a fling.
  await page.waitForTimeout(150);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('a whole trip works with touch input', async ({ app, page }) => {
  const tapButton = name => app.getButton(name).first().tap();
  await tapButton('Start trip');
  await app.getField('Budget limit').fill('50');
  await tapButton('Start');
  await tapButton('Scan price');
  await app.getButton('Add & scan next').tap({ timeout: 90_000 });
  await app.getButton('Undo').waitFor();
  await tapButton('Close');
  for (const name of ['Milk', 'Eggs', 'Tea']) {
    await tapButton('Add manually');
    await app.fillItem({ name, price: '2' });
    await tapButton('Save');
  }

  for (const name of ['Milk', 'Eggs', 'Tea']) {
    await app.getRow(name).tap({ position: { x: 325, y: 30 } });
    await expect(app.getField('Quantity')).toHaveValue('1');
    await expect(app.getRadio('None')).toBeChecked();
    // A changed form would ask before it closes.
    await tapButton('Back');
  }
  await tapButton('One more Tea');
  await app.expectTotal('€12.99');
  await swipeLeft(page, app.getRow('Eggs'));
  await app.expectTotal('€10.99');
  await tapButton('Undo');
  await app.expectTotal('€12.99');
  await tapButton('Finish');
  await tapButton('Finish trip');
  await tapButton('Done');
  await expect(app.getRow('Unknown store')).toContainText('€12.99');
});

test('an appearing notice never covers Close', async ({
  app,
  page,
  preview,
}) => {
  await app.startTrip('50');
  await preview.chooseSample('jsonQr');
  await app.pressButton('Scan code');
  await app.getButton('Add').waitFor();
  const hitResults = await app.getButton('Close').evaluateHandle(button => {
    const { x, y, width, height } = button.getBoundingClientRect();
    const results = [];
    function recordHit() {
      results.push(
        button.contains(
          document.elementFromPoint(x + width / 2, y + height / 2),
        ),
      );
      requestAnimationFrame(recordHit);
    }
    recordHit();
    return results;
  });
  await app.getButton('Add').tap();
  await app.getButton('Undo').waitFor();
  await page.waitForTimeout(1000);
  expect(new Set(await hitResults.jsonValue())).toEqual(new Set([true]));
});
