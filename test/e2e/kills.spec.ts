import { setTimeout } from 'node:timers/promises';
import { expect, test } from '@playwright/test';
import { launchApp } from './support/killableBrowser';

const KILL_COUNT = 25;

test(`every saved item survives ${KILL_COUNT} kills of the browser`, async ({
  baseURL,
}, testInfo) => {
  test.skip(process.platform === 'win32', 'Windows has no process groups');
  test.setTimeout(900_000);
  const profileDirectory = testInfo.outputPath('profile');
  const savedNames = [];
  let { app, killBrowser } = await launchApp(profileDirectory, baseURL);
  await app.skipOnboarding();
  await app.startTrip('1000');

  async function submitItem(name) {
    await app.pressButton('Add manually');
    await app.fillItem({ price: '1', name });
    await app.pressButton('Save');
  }
  const recordWhenShown = name =>
    app
      .getRow(name)
      .waitFor()
      .then(() => savedNames.push(name));

  for (let index = 0; index < KILL_COUNT; index++) {
    await submitItem(`Confirmed ${index}`);
    const startTime = performance.now();
    await recordWhenShown(`Confirmed ${index}`);
    const saveDurationMs = performance.now() - startTime;

    // The delays are densest at the start of a save, where its transaction runs.
    await submitItem(`Interrupted ${index}`);
    const recording = recordWhenShown(`Interrupted ${index}`).catch(
      () => undefined,
    );
    await setTimeout(saveDurationMs * 1.5 * (index / KILL_COUNT) ** 3);
    await killBrowser();
    await recording;
    ({ app, killBrowser } = await launchApp(profileDirectory, baseURL));
  }

  await app.pressButton('Back');
  const storedNames = (await app.exportItems()).map(row => row.Item);
  expect(storedNames).toEqual(expect.arrayContaining(savedNames));
  expect(new Set(storedNames).size).toBe(storedNames.length);
  await app.openTab('Shop');
  await app.expectTotal(`€${storedNames.length}.00`);
  await killBrowser();
  console.log(
    `${2 * KILL_COUNT} items submitted, ${savedNames.length} shown as saved, ${storedNames.length} stored`,
  );
});
