import { chromium } from '@playwright/test';
import { AppDriver } from './appDriver';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './chromium';

export async function launchApp(profileDirectory, baseURL) {
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ...getLaunchOptions(),
    ...PHONE_CONTEXT_OPTIONS,
  });
  const [page] = context.pages();
  await page.goto(baseURL);
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const browserProcessId = processInfo.find(
    ({ type }) => type === 'browser',
  ).id;

  async function killBrowser() {
    const closed = context.waitForEvent('close');
    // Playwright starts the browser as the leader of its own process group.
    process.kill(-browserProcessId, 'SIGKILL');
    await closed;
  }
  return { app: new AppDriver(page), killBrowser };
}
