import { expect, test as baseTest } from '@playwright/test';

import { collectErrors, openPreview, type PreviewQuery } from './support/previewPage';
import { createTouchscreen, type Touchscreen } from './support/touchscreen';

interface Fixtures {
  touch: Touchscreen;
  openScenario: (scenario: string, query?: PreviewQuery) => Promise<void>;
  /** Asserted to be empty after every test. */
  consoleErrors: string[];
}

export const test = baseTest.extend<Fixtures>({
  touch: async ({ page }, provide) => provide(await createTouchscreen(page)),

  openScenario: ({ page }, provide) =>
    provide((scenario, query) => openPreview(page, { scenario, frameless: '', ...query })),

  consoleErrors: [
    async ({ page }, provide) => {
      const errors = collectErrors(page);
      await provide(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
