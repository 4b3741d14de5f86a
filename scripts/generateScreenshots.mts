import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { AppDriver } from '../test/e2e/support/appDriver';
import {
  getLaunchOptions,
  PHONE_CONTEXT_OPTIONS,
} from '../test/e2e/support/chromium';
import { Preview } from '../test/e2e/support/preview';
import { serveProductionBuild } from './serveProductionBuild.mts';

const OUTPUT_PATH = 'docs/screens.png';
const COLUMN_COUNT = 4;
const GAP = 16;
const TRANSITION_TIMEOUT_MS = 600;
const { width, height } = PHONE_CONTEXT_OPTIONS.viewport;
const CORNER_MASK = Buffer.from(
  `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="28"/></svg>`,
);

async function captureScreens(app: AppDriver, preview: Preview) {
  const { page } = app;
  const images: Buffer[] = [];
  async function captureScreen(colorScheme: 'light' | 'dark') {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    const image = sharp(
      await page.screenshot({ style: 'aside { visibility: hidden }' }),
    );
    images.push(
      await image
        .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
        .toBuffer(),
    );
  }

  await app.skipOnboarding();
  await preview.loadHistory('oneYear');
  await app.startTrip('60', 'Corner Market');
  await app.addItem({ name: 'Salmon fillets', price: '8.49', quantity: '2' });
  await app.addItem({ name: 'Olive oil 750 ml', price: '8.25' });
  await app.addItem({ name: 'Rye bread', price: '2.79' });
  await app.addItem({
    name: 'Oat drink',
    price: '1.90',
    quantity: '3',
    discount: ['Percent', '10'],
  });
  await preview.chooseSample('multiBuyTag');
  await app.pressButton('Scan price');
  await app.pressButton('Increase quantity');
  await captureScreen('dark');
  await app.pressButton('Make it 3');
  await app.pressButton('Add');
  await app.saveItem();
  await captureScreen('dark');
  await app.getRow('Total').click();
  await app.pressButton('Coupon or fee');
  await app.getField('Amount').fill('5');
  await app.answerDialog('Save');
  await captureScreen('light');
  await app.answerDialog('Done');

  await app.finishTrip();
  await app.pressButton('Check the receipt');
  await app.pressButton('Photograph it');
  await app.pressButton('Capture');
  await app.getHeading('Charged more').waitFor({ timeout: 120_000 });
  await captureScreen('light');
  await app.pressButton('Keep my total');
  await app.pressButton('Done');

  await app.pressButton('Set budget');
  await app.getField('Budget per month').fill('700');
  await app.answerDialog('Save');
  await captureScreen('dark');
  await app.openTab('History');
  await app.getRadio('Products').click();
  await captureScreen('light');
  await app.getRow('Whole milk 2 L').click();
  await captureScreen('dark');
  await app.pressButton('Back');
  await app.openTab('Analytics');
  await captureScreen('light');
  return images;
}

const server = await serveProductionBuild();
const browser = await chromium.launch(getLaunchOptions());
try {
  const page = await browser.newPage(PHONE_CONTEXT_OPTIONS);
  const preview = new Preview(page);
  await preview.open(server.url);
  const images = await captureScreens(new AppDriver(page), preview);
  await sharp(images, {
    join: { across: COLUMN_COUNT, shim: GAP, background: 'transparent' },
  })
    .png({ compressionLevel: 9 })
    .toFile(OUTPUT_PATH);
} finally {
  await browser.close();
  await server.close();
}
