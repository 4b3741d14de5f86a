import { expect, test } from './support/appTest';
import { launchApp } from './support/killableBrowser';

const PRODUCT_COUNT = 30;

test('the last trip’s 30 products are bought again with at most 35 taps and no key', async ({
  app,
  page,
}) => {
  test.setTimeout(480_000);
  await app.startTrip('100', 'Corner Market');
  await app.pressButton('Add manually');
  for (let index = 1; index <= PRODUCT_COUNT; index++) {
    await app.fillItem({
      price: '1.50',
      name: `Product ${index}`,
      quantity: index % 10 ? undefined : '2',
    });
    await app.pressButton('Save & add next');
    await expect(app.getField('Name')).toHaveValue('');
  }
  await app.pressButton('Back');
  await app.finishTrip();
  await page.reload();
  await page.evaluate(() => {
    window.inputEvents = [];
    for (const type of ['pointerdown', 'keydown', 'input']) {
      document.addEventListener(
        type,
        () => window.inputEvents.push(type),
        true,
      );
    }
  });

  await app.getRow('Corner Market').click();
  await app.pressButton('Shop this again');
  await app.answerDialog('Start');
  await app.expectTotal('€0.00');
  await expect(app.getButton('about €49.50')).toBeVisible();
  for (let index = 1; index <= PRODUCT_COUNT; index++) {
    const chip = app.getButton(new RegExp(`Product ${index} · €1.50$`));
    await chip.click();
    await chip.waitFor({ state: 'detached' });
  }
  await app.finishTrip();
  await app.expectTotal('€49.50');
  expect(await page.evaluate(() => window.inputEvents)).toEqual(
    new Array(35).fill('pointerdown'),
  );
  await app.pressButton('Done');
  await expect(app.getRow('Shopping list')).toContainText(
    'Plan your next trip',
  );
});

test('the list, its ticks and the monthly budget survive a kill, a backup and a restore', async ({
  baseURL,
  app: secondApp,
}, testInfo) => {
  test.skip(process.platform === 'win32', 'Windows has no process groups');
  test.setTimeout(480_000);
  async function expectPlanningData(app) {
    await app.expectTotal('€2.40');
    await expect(app.getButton('bread')).toBeVisible();
    await app.pressButton('Back');
    await expect(app.getText(/^€296.40 left of €300.00/)).toBeVisible();
    await app.getRow('Shopping list').click();
    await expect(app.getText('2 entries')).toBeVisible();
    await expect(app.getHeading('Ticked off')).toBeVisible();
    await app.pressButton('Back');
  }

  const profileDirectory = testInfo.outputPath('profile');
  let { app, killBrowser } = await launchApp(profileDirectory, baseURL);
  await app.skipOnboarding();
  await app.completeTrip('20', 'Corner Market', [
    { price: '1.20', name: 'Milk' },
  ]);
  await app.pressButton('Set budget');
  await app.getField('Budget per month').fill('300');
  await app.answerDialog('Save');
  await app.getRow('Shopping list').click();
  await app.getField('Add to list').pressSequentially('2x milk\nbread\n');
  await app.getText('2 entries').waitFor();
  await app.startTrip('20');
  await app.pressButton('2 × Milk · €1.20');
  await app.getButton('Undo', app.getAlert('€2.40 added')).click();
  await app.expectTotal('€0.00');
  await app.pressButton('2 × Milk · €1.20');
  await app.expectTotal('€2.40');
  await killBrowser();

  ({ app, killBrowser } = await launchApp(profileDirectory, baseURL));
  await expectPlanningData(app);
  await app.openTab('Settings');
  const backupPath = await app.downloadFile('Save a backup');
  await secondApp.openTab('Settings');
  await secondApp.chooseFile('Restore a backup', backupPath);
  await secondApp.answerDialog('Restore');
  await secondApp.getAlert('restored').waitFor();
  await killBrowser();
  await secondApp.page.reload();
  await expectPlanningData(secondApp);
});

test('adding an entry keeps the Undo of a deletion, and its own Undo ends at the editor', async ({
  app,
}) => {
  await app.completeTrip('50', 'Green Grocer', [{ name: 'Milk', price: '1' }]);
  await app.getRow('Green Grocer').click();
  await app.pressButton('Shop this again');
  await app.answerDialog('Start');
  await app.addItem({ name: 'Tea', price: '4' });
  await app.pressButton('Remove Tea');
  await app.pressButton(/^Milk · /);
  await expect(app.getButton('Undo')).toHaveCount(2);
  await app.getButton('Undo', app.getAlert('Removed Tea')).click();
  await app.expectTotal('€5.00');

  await app.pressButton('Remove Milk');
  await app.pressButton(/^Milk · /);
  await app.getRow('Milk').click();
  await app.getField('Unit price').click();
  expect(await app.getAlert('added').count()).toBe(0);
});
