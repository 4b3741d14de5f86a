import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/appTest';
import {
  OVERSIZED_CONTENT,
  TYPICAL_CONTENT,
  visitScreens,
} from './support/visitScreens';

/** Longer than any transition; contrast cannot be measured during a fade. */
const TRANSITION_TIMEOUT_MS = 500;

test.describe.configure({ timeout: 480_000 });

/** Runs in the page. Returns the text that extends past either side of the window. */
function findOverflowingText() {
  const isInHorizontalList = element =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalList(element.parentElement));
  return Array.from(
    document.querySelectorAll(
      '[dir=auto]:not([aria-hidden=true], [aria-hidden=true] *)',
    ),
  )
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return (
        (left < 0 || right > window.innerWidth) && !isInHorizontalList(element)
      );
    })
    .map(element => element.textContent);
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious in the ${colorScheme} theme`, async ({
    freshApp: app,
    page,
    preview,
  }) => {
    await page.emulateMedia({ colorScheme });
    async function inspectState(name) {
      await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(
            node => `${id}: ${node.failureSummary} ${node.html.slice(-200)}`,
          ),
        );
      expect.soft(findings, name).toEqual([]);
    }
    await visitScreens({
      app,
      preview,
      content: TYPICAL_CONTENT,
      inspectState,
    });
  });
}

test('long text and large amounts fit 320 points at 200% text size', async ({
  freshApp: app,
  page,
  preview,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await preview.setTextSize('200%');
  async function inspectState(name) {
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    expect.soft(await page.evaluate(findOverflowingText), name).toEqual([]);
    if (name === 'trip-over') {
      await expect(app.getText('Over by Rp 1.250.000')).toBeInViewport({
        ratio: 1,
      });
    }
  }
  await visitScreens({
    app,
    preview,
    content: OVERSIZED_CONTENT,
    inspectState,
  });
});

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
