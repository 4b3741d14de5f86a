import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/appTest';

const WIDE_VIEWPORT = { width: 1280, height: 920 };

test.describe('offline', () => {
  test.beforeEach(async ({ app, context, preview }) => {
    await preview.waitUntilEnginesReady();
    await context.setOffline(true);
    await app.startTrip('60');
  });

  test('every sample tag is read', async ({ app, page, preview }) => {
    const getChip = (name: string) => page.getByRole('radio', { name });
    await app.pressButton('Scan price');
    for (const [sampleId, expectedResults] of [
      ['plainTag', [getChip('€4.99')]],
      ['raisedCentsTag', [getChip('€6.49'), getChip('€7.99')]],
      ['multiBuyTag', [app.getText('3 for €5.00'), getChip('€1.89')]],
      ['loyaltyTag', [getChip('€6.50'), getChip('€8.25')]],
      ['weightTag', [getChip('€3.20 per kg')]],
      ['wornTag', [app.getText('Check this price')]],
      ['emptyShelf', [page.getByRole('heading', { name: 'No price found' })]],
    ] as const) {
      await preview.chooseSample(sampleId);
      await app.captureTag();
      for (const result of expectedResults) {
        await expect(result).toBeVisible();
      }
      await app.pressButton('Retake');
    }
    await expect.poll(() => preview.listFiles('/temporary')).toEqual([]);
  });

  test('every sample code is decoded', async ({ app, page, preview }) => {
    await app.pressButton('Scan code');
    for (const [sampleId, format, value] of [
      ['plainTag', 'EAN-13', '9520000104993'],
      ['ean13', 'EAN-13', '4006381333931'],
      ['secondEan13', 'EAN-13', '9520123456788'],
      ['upcA', 'UPC-A', '012345000065'],
      ['weighedLabel', 'UPC-A', '212345807491'],
      ['jsonQr', 'QR', '€7.25'],
      ['gs1DataMatrix', 'Data Matrix', '€5.45'],
    ] as const) {
      await preview.chooseSample(sampleId);
      await expect(app.getText(value)).toBeVisible();
      await expect(app.getText(format)).toBeVisible();
    }
    await preview.chooseSample('wifiQr');
    await expect(
      page.getByRole('heading', { name: 'Not a product code' }),
    ).toBeVisible();
  });

  test('a camera photo is stored with its item', async ({ app, preview }) => {
    await app.addItemWithPhoto({ price: '55' });
    await expect
      .poll(() => preview.listFiles('/documents/photos-1'))
      .toContainEqual(expect.stringMatching(/\.jpg$/));
    await expect.poll(() => preview.getHapticEffects()).toContain('warning');
  });
});

test('a camera image outlasts an unreadable file and a reload', async ({
  app,
  page,
  preview,
}) => {
  await app.startTrip('60');
  await preview.chooseSample('loyaltyTag');
  await app.pressButton('Scan price');
  await expect(app.getButton('Capture')).toBeEnabled();
  const buffer = await page.screenshot({
    clip: { x: 36, y: 200, width: 318, height: 208 },
  });
  await preview.chooseSample('emptyShelf');
  await preview.setCameraImage({
    name: 'tag.png',
    mimeType: 'image/png',
    buffer,
  });
  await preview.setCameraImage({
    name: 'notes.png',
    mimeType: 'image/png',
    buffer: Buffer.from('text'),
  });
  await expect(preview.panel.getByRole('alert')).toContainText(
    'notes.png could not be opened',
  );

  await page.reload();
  await app.pressButton('Scan price');
  await app.captureTag();
  await expect(page.getByRole('radio', { name: '€6.50' })).toBeVisible();
});

test('the camera follows the panel', async ({ app, page, preview }) => {
  await preview.setSwitch('cameraDenied', 'on');
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('No device', 'NotFoundError'));
  });
  await page.reload();
  await app.startTrip('60');
  await app.pressButton('Scan price');
  await app.pressButton('Open settings');
  await expect(
    page.getByRole('switch', { name: 'Deny the camera' }),
  ).toBeFocused();
  await preview.setSwitch('cameraDenied', 'off');
  await expect(app.getButton('Capture')).toBeEnabled();

  await preview.chooseCameraSource('webcam');
  await expect(page.getByText('The camera is not available')).toBeVisible();
  await preview.operatePanel(() =>
    expect(preview.panel.getByRole('alert')).toContainText('No webcam'),
  );
  await preview.chooseCameraSource('sample');
  await expect(app.getButton('Capture')).toBeEnabled();
});

test('a second tab waits, then takes over the stored trip', async ({
  app,
  context,
  page,
}) => {
  await app.startTrip('60');
  await expect(page.getByText('Your basket is empty')).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('open in another tab')).toBeVisible();
  await page.close();
  await expect(secondPage.getByText('Your basket is empty')).toBeVisible();
});

test('sample data reaches the app', async ({ app, preview }) => {
  await expect(app.getText('No trips yet')).toBeVisible();
  await preview.loadHistory('oneYear');
  await expect(app.getText('Recent trips')).toBeVisible();
});

test('a sheet stays in the phone frame and leaves the panel usable', async ({
  app,
  page,
  preview,
}) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await app.getButton('Start trip').first().click();
  await expect(page.getByLabel('Budget limit')).toBeFocused();
  const frame = await page.locator('body').boundingBox();
  expect(frame).toMatchObject({ width: 390, height: 844 });
  expect(await page.getByRole('dialog').boundingBox()).toEqual(frame);

  const sampleSelect = preview.panel.getByLabel('Sample');
  await sampleSelect.focus();
  await expect(sampleSelect).toBeFocused();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the ${colorScheme} panel passes axe in each layout`, async ({
    freshApp: { page },
    preview,
  }) => {
    async function expectNoViolations() {
      const results = await new AxeBuilder({ page })
        .include('.panel')
        .analyze();
      expect(results.violations).toEqual([]);
    }
    await page.emulateMedia({ colorScheme });
    await expectNoViolations();
    await preview.operatePanel(expectNoViolations);
    await page.setViewportSize(WIDE_VIEWPORT);
    await expect(preview.panel).toHaveAttribute('data-layout', 'docked');
    await expectNoViolations();
  });
}

test('a cold development server loads the page once', async ({
  page,
  preview,
}, testInfo) => {
  test.slow();
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: 'dev/vite.config.mts',
    cacheDir: testInfo.outputPath('node_modules/.vite'),
    logLevel: 'warn',
    server: { port: 0, watch: null },
  });
  let loadCount = 0;
  page.on('load', () => loadCount++);
  try {
    await server.listen();
    await preview.open(server.resolvedUrls.local[0]);
    await preview.waitUntilEnginesReady();
    await expect(page.getByRole('button', { name: 'Skip' })).toBeVisible();
    expect(loadCount).toBe(1);
  } finally {
    await page.close();
    await server.close();
  }
});
