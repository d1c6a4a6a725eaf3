import { expect, test } from './fixtures';
import { openPreview, waitUntilReady } from './support/previewPage';

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false });
  test.beforeEach(({ page }) => openPreview(page));

  test('the phone keeps its apps and the launcher its pins over a reload', async ({ page }) => {
    await page.getByText('Apps and widgets').click();
    await page.getByRole('textbox', { name: 'New app' }).fill('Zither');
    await page.getByRole('button', { name: 'Install', exact: true }).click();

    await page.reload();
    await waitUntilReady(page);

    await expect(page.locator('#app').getByRole('button', { name: 'Camera' })).toBeVisible();
    await page.keyboard.type('9484');
    await expect(page.getByTestId('result')).toHaveText(['Zither']);
  });

  test('clearing the app data leads to onboarding', async ({ page }) => {
    await page.getByRole('button', { name: 'Clear app data' }).click();

    await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  });

  test('the keypad takes mouse clicks in the scaled frame', async ({ page }) => {
    for (const digit of '225') await page.getByRole('button', { name: digit, exact: true }).click();

    await expect(page.getByRole('button', { name: 'Calculator' })).toBeVisible();
  });
});

test('a swipe up and a double tap reach Home as touches', async ({ page, touch, openScenario }) => {
  const emptySpace = { x: 100, y: 380 };
  await openScenario('home-fresh');

  await touch.doubleTap(emptySpace);
  await touch.tap(page.getByRole('button', { name: 'Unlock' }));
  await touch.swipe(emptySpace, 'up');

  await expect(page.getByRole('textbox', { name: 'Add a to-do' })).toBeVisible();
});
