import { AppDriver } from './appDriver';
import { test as previewTest } from './fixtures';

export { expect } from './fixtures';

/** `freshApp` shows onboarding; `app` has completed it and shows Home. */
export const test = previewTest.extend<{ freshApp: AppDriver; app: AppDriver }>(
  {
    async freshApp({ page, preview }, provideFixture) {
      await preview.open();
      await provideFixture(new AppDriver(page));
    },
    async app({ freshApp }, provideFixture) {
      await freshApp.skipOnboarding();
      await provideFixture(freshApp);
    },
  },
);
