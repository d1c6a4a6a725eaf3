import { defineConfig } from '@playwright/test';

import { DISPLAY_SIZES } from '../dev/phone/display';
import { findChromium } from './support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: `../test-results/${process.env.PREVIEW_PORT ?? 'default'}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 60_000,
  reporter: 'list',
  use: {
    // Set by the global setup, before the workers load this file.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
    viewport: DISPLAY_SIZES.phone,
    hasTouch: true,
    isMobile: true,
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
  },
});
