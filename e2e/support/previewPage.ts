import type { Browser, Page } from '@playwright/test';

import type {} from '../../dev/preview/windowApi';

const READY_TIMEOUT_MS = 45_000;
const IDLE_PERIOD_MS = 150;
const MAX_ANIMATION_MS = 2500;

/** The preview's query parameters, as listed in docs/preview.md. */
export type PreviewQuery = Record<string, string>;

/**
 * Resolves when the page has stopped changing, or after `MAX_ANIMATION_MS` for a looping animation,
 * and its images have loaded.
 */
export async function waitForAnimations(page: Page): Promise<void> {
  await page.evaluate(
    async ([idlePeriodMs, maxDurationMs]) => {
      const startedAt = performance.now();
      let changedAt = startedAt;
      const observer = new MutationObserver(() => (changedAt = performance.now()));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      // Counting frames too keeps a stalled page from passing as an idle one.
      for (let idleFrameCount = 0; performance.now() - startedAt < maxDurationMs;) {
        const frameStartedAt = performance.now();
        await new Promise(requestAnimationFrame);
        idleFrameCount = changedAt >= frameStartedAt ? 0 : idleFrameCount + 1;
        if (idleFrameCount >= 4 && performance.now() - changedAt >= idlePeriodMs) break;
      }
      observer.disconnect();
      await Promise.allSettled([...document.images].map((image) => image.decode()));
    },
    [IDLE_PERIOD_MS, MAX_ANIMATION_MS] as const,
  );
}

export async function waitUntilReady(page: Page): Promise<void> {
  // `evaluate` has no timeout of its own.
  await page.evaluate(
    (timeoutMs) =>
      new Promise<void>((resolve, reject) => {
        const error = new Error(`The preview was not ready after ${timeoutMs} ms`);
        const timer = setTimeout(reject, timeoutMs, error);
        void window.preview.ready.then(resolve, reject).finally(() => clearTimeout(timer));
      }),
    READY_TIMEOUT_MS,
  );
  await waitForAnimations(page);
}

/** The page's context must have a `baseURL`. */
export async function openPreview(page: Page, query: PreviewQuery = {}): Promise<void> {
  await page.goto(`?${new URLSearchParams(query).toString()}`);
  await waitUntilReady(page);
}

/** Returns a list that receives every later console error and uncaught exception of `page`. */
export function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack || error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  return errors;
}

/** The scenarios import the app, which Node cannot load, so their names come from the page. */
export async function readScenarioNames(browser: Browser, previewUrl: string): Promise<string[]> {
  const page = await browser.newPage();
  const errors = collectErrors(page);
  await page.goto(previewUrl);
  const names = await page.evaluate(() =>
    Object.hasOwn(window, 'preview') ? window.preview.scenarioNames : null,
  );
  await page.close();
  if (!names) throw new Error(`The preview did not start:\n${errors.join('\n')}`);
  return names;
}
