import { expect, test } from './fixtures';

test.describe('Quick Glance', () => {
  test.beforeEach(({ openScenario }) => openScenario('glance'));

  test('a swipe deletes a to-do, and Undo restores it', async ({ page, touch }) => {
    const row = page.getByRole('button', { name: 'Book the dentist' });

    await touch.swipe(row, 'left', 160);
    await expect(row).toHaveCount(0);

    await touch.tap(page.getByRole('button', { name: 'Undo' }));
    await expect(row).toBeInViewport({ ratio: 1 });
  });

  test('a short swipe neither deletes nor opens a to-do', async ({ page, touch }) => {
    const row = page.getByRole('button', { name: 'Book the dentist' });

    await touch.swipe(row, 'left', 60);
    await touch.tap(page.getByRole('checkbox', { name: 'Book the dentist' }));

    await expect(page.getByText('2 of 3 done')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('the list scrolls to each added to-do', async ({ page }) => {
    for (const text of ['Buy tea', 'Buy eggs', 'Buy stamps', 'Buy apples']) {
      await page.getByLabel('Add a to-do').fill(text);
      await page.keyboard.press('Enter');

      await expect(page.getByText(text)).toBeInViewport({ ratio: 1 });
    }
  });

  test('a downward drag on the handle closes it', async ({ page, touch }) => {
    await touch.swipe(page.getByRole('button', { name: 'Close' }), 'down');

    await expect(page.getByRole('heading', { name: 'Good morning' })).toHaveCount(0);
  });
});

test.describe('Notification Center', () => {
  for (const direction of ['left', 'right'] as const) {
    test(`a swipe ${direction} dismisses a notification`, async ({ page, touch, openScenario }) => {
      await openScenario('notifications');
      const row = page.getByRole('button', { name: 'Your tickets are ready' });

      await touch.swipe(row, direction, 160);

      await expect(row).toHaveCount(0);
      const notifications = await page.evaluate(() =>
        window.phone.notifications.listNotifications(),
      );
      expect(notifications.map(({ appLabel }) => appLabel)).not.toContain('Mail');
      expect(await page.evaluate(() => window.phone.window.getOpenedApp())).toBeNull();
    });
  }

  test('a vertical swipe on a row scrolls the list', async ({ page, touch, openScenario }) => {
    await openScenario('notifications-burst');

    await touch.swipe({ x: 190, y: 600 }, 'up', 400);

    await expect(page.getByRole('heading', { name: 'Notifications' })).not.toBeInViewport();
    expect(await page.evaluate(() => window.phone.notifications.listNotifications().length)).toBe(
      500,
    );
  });
});
