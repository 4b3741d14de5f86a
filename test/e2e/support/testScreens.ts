import AxeBuilder from '@axe-core/playwright';
import { AppDriver } from './appDriver';
import { expect, test } from './fixtures';
import { findGermanMessages } from './germanLabels';

/** Longer than any transition; contrast cannot be measured during a fade. */
const TRANSITION_TIMEOUT_MS = 400;

const TYPICAL_CONTENT = {
  symbol: '€',
  delimiter: '3.49',
  hasCents: 'Yes',
  storeName: 'Corner Market',
  itemName: 'Oat drink',
  limit: '60',
  price: '1.90',
  highPrice: '55',
};

const OVERSIZED_CONTENT = {
  symbol: 'Rp',
  delimiter: '3,49',
  hasCents: 'No',
  storeName: 'Pasar Swalayan Keluarga Sejahtera Cabang Jalan Merdeka Barat',
  itemName:
    'Minyak goreng kelapa sawit kemasan isi ulang dua liter dengan vitamin tambahan dan tutup ulir',
  limit: '1250000',
  price: '125000',
  highPrice: '2162500',
};

/**
 * Runs in the page. Returns the text that extends past either side of the window,
 * and the text that is truncated although it is no name typed by the user.
 */
function findClippedText(userTexts) {
  const isInHorizontalList = element =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalList(element.parentElement));
  return Array.from(
    document.querySelectorAll(
      'div[dir=auto]:not([aria-hidden=true], [aria-hidden=true] *), h1[dir=auto]:not([aria-hidden=true] *)',
    ),
  )
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      const lineHeight = parseFloat(getComputedStyle(element).lineHeight);
      const isTruncated =
        element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight + lineHeight / 2;
      return (
        ((left < 0 || right > window.innerWidth) &&
          !isInHorizontalList(element)) ||
        (isTruncated &&
          !element.closest('[data-testid=user-text]') &&
          !userTexts.some(text => element.textContent.includes(text)))
      );
    })
    .map(element => element.textContent);
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.failureSummary} ${node.html.slice(-200)}`,
      ),
    );
}

async function saveScreenshot(page, fileName) {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (directory) {
    await page.screenshot({ path: `${directory}/${fileName}.png` });
  }
}

/** Ends on the last onboarding step. */
export async function fillPriceFormat(app, content) {
  await app.getField('Currency symbol').fill(content.symbol);
  await app.getRadio(content.delimiter).click();
  await app.getRadio(content.hasCents).click();
}

/**
 * Runs `visitScreens({ app, preview, content, inspectState })` twice from Home: with
 * axe in both themes, and in German at 320 points and 200% text. The driver accepts
 * English labels in both; a RegExp is not translated.
 */
export function testScreens(
  area,
  visitScreens,
  { startsAtOnboarding = false } = {},
) {
  async function runVisit(visit) {
    if (!startsAtOnboarding) {
      await visit.app.pressButton('Skip');
      await fillPriceFormat(visit.app, visit.content);
      await visit.app.pressButton('Start');
      await visit.app.getButton('Start trip').first().waitFor();
    }
    await visitScreens(visit);
  }

  test.describe(area, () => {
    test.describe.configure({ timeout: 480_000 });

    test('axe finds nothing serious in either theme', async ({
      page,
      preview,
    }) => {
      async function inspectState(name) {
        await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
        for (const colorScheme of ['dark', 'light']) {
          await page.emulateMedia({ colorScheme });
          await page.getByTestId(`${colorScheme}-theme`).waitFor();
          await saveScreenshot(page, `${name}.${colorScheme}`);
          expect
            .soft(await findSeriousViolations(page), `${name}, ${colorScheme}`)
            .toEqual([]);
        }
      }
      await preview.open();
      const app = new AppDriver(page);
      await runVisit({ app, preview, content: TYPICAL_CONTENT, inspectState });
    });

    test.describe(() => {
      test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 } });

      test('German text fits 320 points at 200%', async ({ page, preview }) => {
        const content = OVERSIZED_CONTENT;
        async function inspectState(name) {
          await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
          await saveScreenshot(page, `${name}.german`);
          const userTexts = [content.storeName, content.itemName];
          expect
            .soft(await page.evaluate(findClippedText, userTexts), name)
            .toEqual([]);
        }
        await preview.open();
        await preview.setTextSize('200%');
        const app = new AppDriver(page, findGermanMessages);
        await runVisit({ app, preview, content, inspectState });
      });
    });
  });
}
