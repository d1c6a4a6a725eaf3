import { expect, test } from './fixtures';

test.beforeEach(({ openScenario }) => openScenario('home-fresh'));

test('typing 2-2-5 lists Calculator, and a tap opens it', async ({ page, touch }) => {
  await touch.tapDigits('225');
  await touch.tap(page.getByRole('button', { name: 'Calculator' }));

  await expect(page.getByRole('heading', { name: 'Calculator is open' })).toBeVisible();
});

test('the input is empty on returning from a launched app', async ({ page, touch }) => {
  await touch.tapDigits('225');
  await touch.tap(page.getByRole('button', { name: 'OK', exact: true }));
  await touch.tap(page.getByRole('button', { name: 'Go Home' }));

  await expect(page.getByRole('button', { name: 'Menu' })).toBeVisible();
  await expect(page.getByTestId('result')).toHaveCount(0);
});

test('a long press on Delete clears the input', async ({ page, touch }) => {
  await touch.tapDigits('472');
  await expect(page.getByText('No app for 4-7-2')).toBeVisible();

  await touch.longPress(page.getByRole('button', { name: 'Delete' }));

  await expect(page.getByRole('button', { name: 'Menu' })).toBeVisible();
});

test('a long press on a result opens its actions', async ({ page, touch }) => {
  await touch.tapDigits('225');
  await touch.longPress(page.getByRole('button', { name: 'Calendar' }));

  await expect(page.getByRole('button', { name: 'App info' })).toBeVisible();
});

test('hardware digits and Enter open the first result', async ({ page }) => {
  await page.keyboard.type('6277');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Maps is open' })).toBeVisible();
});

test('a double tap on a key types two digits and does not lock', async ({ page, touch }) => {
  await touch.doubleTap(page.getByRole('button', { name: '2', exact: true }));

  await expect
    .poll(() => page.evaluate(() => window.launcher.store.getState().search.digits))
    .toBe('22');
  expect(await page.evaluate(() => window.phone.screenLock.isLocked())).toBe(false);
});
