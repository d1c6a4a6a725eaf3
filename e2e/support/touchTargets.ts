import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;
const INTERACTIVE_ROLES = ['button', 'link', 'switch', 'checkbox', 'radio', 'tab', 'menuitem'];
const TARGET_SELECTOR = ['button', 'a[href]', 'input', 'textarea']
  .concat(INTERACTIVE_ROLES.map((role) => `[role=${role}]`))
  .join();

/** Describes each reachable control of the app that is under 48 dp in either dimension. */
export function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page.locator(`#app :is(${TARGET_SELECTOR})`).evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter((element) => element.checkVisibility())
        .filter((element) => !element.closest('[inert], [aria-hidden=true]'))
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => {
          const name = element.getAttribute('aria-label') ?? element.textContent;
          return `"${name}" is ${element.offsetWidth}x${element.offsetHeight}`;
        }),
    MIN_TARGET_SIZE,
  );
}
