import type { Page } from '@playwright/test';

import { DISPLAY_SIZES } from '../dev/phone/display';
import { expect, test } from './fixtures';
import { waitForAnimations } from './support/previewPage';

/** In the first stack, on the right. */
const STACK_POINT = { x: 320, y: 240 };

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function getTextTop(page: Page, text: string): Promise<number> {
  return (await page.getByText(text).boundingBox())?.y ?? NaN;
}

test('a swipe pages a stack in both directions', async ({ page, touch, openScenario }) => {
  await openScenario('widgets');

  await touch.swipe(STACK_POINT, 'left');
  await expect(getButton(page, 'Widget 2 of 2')).toBeVisible();
  await expect(page.getByText('Steps today')).toBeInViewport();
  await touch.swipe({ ...STACK_POINT, x: 60 }, 'right');

  await expect(getButton(page, 'Widget 1 of 2')).toBeVisible();
  await expect(page.getByText('Partly cloudy')).toBeInViewport();
});

test('a drag over half a page changes it, also when it stops before the release', async ({
  page,
  openScenario,
}) => {
  await openScenario('widgets');

  await page.mouse.move(STACK_POINT.x, STACK_POINT.y);
  await page.mouse.down();
  await page.mouse.move(40, STACK_POINT.y, { steps: 10 });
  await waitForAnimations(page);
  await page.mouse.move(41, STACK_POINT.y);
  await page.mouse.up();

  await expect(getButton(page, 'Widget 2 of 2')).toBeVisible();
});

test('a swipe beyond the last page stays on it', async ({ page, touch, openScenario }) => {
  await openScenario('widgets');
  await touch.tap(getButton(page, 'Widget 1 of 2'));
  await getButton(page, 'Widget 2 of 2').waitFor();

  await touch.swipe(STACK_POINT, 'left');
  await waitForAnimations(page);

  await expect(page.getByText('Steps today')).toBeInViewport({ ratio: 1 });
});

test('a tap on the dots shows the next page, and the first after the last', async ({
  page,
  touch,
  openScenario,
}) => {
  await openScenario('widgets');

  await touch.tap(getButton(page, 'Widget 1 of 2'));
  await expect(page.getByText('Steps today')).toBeInViewport();
  await touch.tap(getButton(page, 'Widget 2 of 2'));

  await expect(page.getByText('Partly cloudy')).toBeInViewport();
});

test('a vertical drag that starts on a stack scrolls the list', async ({
  page,
  touch,
  openScenario,
}) => {
  await page.setViewportSize({ width: 384, height: 480 });
  await openScenario('widgets-premium');
  const initialTop = await getTextTop(page, 'Design review');

  await touch.swipe(STACK_POINT, 'up', 120);

  await expect.poll(() => getTextTop(page, 'Design review')).toBeLessThan(initialTop - 50);
});

test('edit mode unstacks, resizes, reorders and removes', async ({ page, touch, openScenario }) => {
  await openScenario('widgets');
  await touch.tap(getButton(page, 'Edit widgets'));

  await touch.tap(getButton(page, 'Take Steps out of the stack'));
  await touch.tap(getButton(page, 'Remove Steps'));
  await touch.tap(
    page
      .getByRole('radiogroup', { name: 'Height of Next event' })
      .getByRole('radio', { name: 'Large' }),
  );
  await touch.tap(getButton(page, 'Move Next event up'));
  await touch.tap(getButton(page, 'Done'));
  await waitForAnimations(page);

  await expect(page.getByText('2 of 3 free widgets in use')).toBeVisible();
  // Half of the large preset and a part of the medium one lie between the two titles.
  expect(
    (await getTextTop(page, 'Partly cloudy')) - (await getTextTop(page, 'Design review')),
  ).toBeGreaterThan(240);
});

test('a fourth widget is added after a purchase, and scrolled into view', async ({
  page,
  touch,
  openScenario,
}) => {
  await page.setViewportSize(DISPLAY_SIZES.small);
  await openScenario('widgets');

  for (const name of ['Add widget', 'Buy Lifetime', 'Done', 'Add widget']) {
    await touch.tap(getButton(page, name));
  }
  await touch.tap(page.getByRole('button', { name: /^Balance/ }));

  await expect(page.getByText('Current account')).toBeInViewport();
});
