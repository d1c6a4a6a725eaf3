import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

/** Between the chip and the player. */
const EMPTY_POINT = { x: 300, y: 340 };

const isScreenLocked = (page: Page) => page.evaluate(() => window.phone.screenLock.isLocked());
const getOpenLayerCount = (page: Page) =>
  page.evaluate(() => window.launcher.store.getState().navigation.layers.length);

test.beforeEach(({ openScenario }) => openScenario('home'));

for (const [direction, title] of [
  ['up', 'Good morning'],
  ['down', 'Notifications'],
  ['left', 'Widgets'],
] as const) {
  test(`a swipe ${direction} opens "${title}"`, async ({ page, touch }) => {
    await touch.swipe(EMPTY_POINT, direction);

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  });
}

test('a swipe that starts on a pin does not launch it', async ({ page, touch }) => {
  await touch.swipe(page.getByRole('button', { name: 'Camera' }), 'up');

  await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible();
  expect(await page.evaluate(() => window.phone.window.getOpenedApp())).toBeNull();
});

test('a swipe that starts on the keypad opens nothing', async ({ page, touch }) => {
  await touch.swipe(page.getByRole('button', { name: '2', exact: true }), 'up');

  expect(await getOpenLayerCount(page)).toBe(0);
});

test('acceptance check 8: a double tap on empty space locks the screen', async ({
  page,
  touch,
}) => {
  await touch.doubleTap(EMPTY_POINT);

  await expect.poll(() => isScreenLocked(page)).toBe(true);
});

test('a double tap on a player button does not lock the screen', async ({ page, touch }) => {
  await touch.doubleTap(page.getByRole('button', { name: 'Next track' }));

  await expect(page.getByText('Night Train North')).toBeVisible();
  expect(await isScreenLocked(page)).toBe(false);
});

test('a long press on empty space opens the menu', async ({ page, touch }) => {
  await touch.longPress(EMPTY_POINT);

  await expect(page.getByRole('button', { name: 'All apps' })).toBeVisible();
});
