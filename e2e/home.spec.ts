import { expect, test } from './fixtures';

test.beforeEach(({ openScenario }) => openScenario('home-fresh'));

test('a key registers on touch-down', async ({ page, touch }) => {
  await touch.holdFingers([page.getByRole('button', { name: '2', exact: true })]);

  await expect(page.getByTestId('typed-digits')).toHaveText('2');
});

test('a key pressed before the previous one is released is not lost', async ({ page, touch }) => {
  await touch.holdFingers(
    ['6', '2', '7'].map((name) => page.getByRole('button', { name, exact: true })),
  );

  await expect(page.getByTestId('typed-digits')).toHaveText('6-2-7');
});

test('the Menu key opens the menu, and a drag down closes it', async ({ page, touch }) => {
  await touch.tap(page.getByRole('button', { name: 'Menu' }));

  await touch.swipe(page.getByRole('button', { name: 'Focus timer' }), 'down');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Start timer' })).toHaveCount(0);
});

test('a long press on empty space opens the menu', async ({ page, touch }) => {
  await touch.longPress({ x: 40, y: 400 });

  await touch.tap(page.getByRole('button', { name: 'All apps' }));

  await expect(page.getByRole('heading', { name: 'All apps' })).toBeVisible();
});

test('an app is pinned by touch, and opens from its slot', async ({ page, touch }) => {
  await touch.tapDigits('627');
  await touch.longPress(page.getByRole('button', { name: 'Maps' }));
  await touch.tap(page.getByRole('button', { name: 'Pin to slot 2' }));
  await page.keyboard.press('Home');

  await touch.tap(page.getByRole('button', { name: 'Maps' }));

  await expect(page.getByRole('heading', { name: 'Maps is open' })).toBeVisible();
});

test('a long list of results scrolls to its end, and starts from the top after a key', async ({
  page,
  touch,
}) => {
  await page.evaluate(() => {
    for (let number = 10; number < 70; number++)
      window.phone.apps.installApp({ name: `Zone ${number}` });
  });
  await touch.tapDigits('9663');
  const lastResult = page.getByRole('button', { name: 'Zone 69' });
  await expect(lastResult).toHaveCount(0);

  await expect(async () => {
    await touch.swipe({ x: 200, y: 480 }, 'up', 360);
    await expect(lastResult).toBeInViewport({ timeout: 200 });
  }).toPass();
  await touch.tapDigits('1');

  await expect(page.getByRole('button', { name: 'Zone 10' })).toBeInViewport();
});
