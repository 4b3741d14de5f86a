import { defineConfig } from '@playwright/test';
import {
  getLaunchOptions,
  PHONE_CONTEXT_OPTIONS,
} from './test/e2e/support/chromium';

const port = process.env.E2E_PORT ?? '4173';
const runningServerUrl = process.env.E2E_BASE_URL;
const baseURL = runningServerUrl ?? `http://127.0.0.1:${port}`;
const viteArguments = '--config dev/vite.config.mts --logLevel error';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',

  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL,
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: runningServerUrl
    ? undefined
    : {
        command: `npx vite build ${viteArguments} && npx vite preview ${viteArguments} --port ${port} --strictPort`,
        url: baseURL,
        timeout: 180_000,
      },
});
