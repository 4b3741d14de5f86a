import { expect, test } from './support/appTest';

test('controls stay inside the safe area', async ({ app, context, page }) => {
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 59, bottom: 34 },
  });
  await page.reload();
  async function expectInsideSafeArea(control) {
    await control.hover();
    const { y, height } = await control.boundingBox();
    expect(y).toBeGreaterThanOrEqual(59);
    expect(y + height).toBeLessThanOrEqual(844 - 34);
  }
  await expectInsideSafeArea(page.getByRole('tab', { name: 'Shop' }));
  await app.startTrip('20');
  for (const name of ['Finish', 'Scan price']) {
    await expectInsideSafeArea(app.getButton(name));
  }
  await app.pressButton('Scan price');
  for (const name of ['Close', 'Capture']) {
    await expectInsideSafeArea(app.getButton(name));
  }
});
