import { test as baseTest, expect } from '@playwright/test';
import { Preview } from './preview';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

interface Fixtures {
  preview: Preview;
  /** Console errors, page errors and requests off loopback. Any fails the test. */
  violations: string[];
}

/** `blob:` and `data:` URLs have no hostname. */
function isOffLoopback(url: string): boolean {
  const { hostname } = new URL(url);
  return hostname !== '' && !LOOPBACK_HOSTNAMES.includes(hostname);
}

export const test = baseTest.extend<Fixtures>({
  violations: [
    async ({ context }, provideFixture) => {
      const violations: string[] = [];
      function checkRequest(request: { url(): string }) {
        if (isOffLoopback(request.url())) {
          violations.push(`Request off loopback: ${request.url()}`);
        }
      }
      context.on('request', checkRequest);
      context.on('page', page => page.on('websocket', checkRequest));
      context.on('console', message => {
        if (message.type() === 'error') {
          violations.push(`Console error: ${message.text()}`);
        }
      });
      context.on('weberror', webError => {
        const error = webError.error();
        violations.push(`Page error: ${error.stack || error.message}`);
      });
      await provideFixture(violations);
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
  preview: ({ page }, provideFixture) => provideFixture(new Preview(page)),
});

export { expect };
