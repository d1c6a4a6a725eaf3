import { DISPLAY_SIZES } from '../dev/phone/display';
import { expect, test } from './fixtures';

test('a tap on the clock opens the timer, and a started timer replaces the keypad', async ({
  page,
  touch,
  openScenario,
}) => {
  await openScenario('home-fresh');

  await touch.tap(page.getByRole('button', { name: /10 January/ }));
  await touch.tap(page.getByRole('button', { name: 'Start timer' }));
  await touch.tap(page.getByRole('button', { name: 'Close' }));
  await expect(page.getByRole('timer')).toContainText('Round 1 of 4');
  await touch.tap(page.getByRole('button', { name: 'Pause timer' }));

  await expect(page.getByRole('button', { name: 'Menu' })).toBeVisible();
});

test('every control of the desk clock takes a touch in landscape', async ({
  page,
  touch,
  openScenario,
}) => {
  await page.setViewportSize({
    width: DISPLAY_SIZES.phone.height,
    height: DISPLAY_SIZES.phone.width,
  });
  await openScenario('pomodoro');

  for (const name of [
    'Skip phase',
    'Pause timer',
    'Reset timer',
    'Timer settings',
    'Increase Focus',
    'Save',
  ]) {
    await touch.tap(page.getByRole('button', { name }));
  }
  await expect(page.getByRole('timer')).toContainText('26:00');
  await touch.tap(page.getByRole('button', { name: 'Close' }));

  await expect(page.getByRole('timer')).toHaveCount(0);
});

test('a delayed app opens after its countdown', async ({ page, touch, openScenario }) => {
  await openScenario('home');
  await touch.tapDigits('843');
  await touch.tap(page.getByRole('button', { name: 'Video' }));
  await expect(page.getByRole('heading', { name: 'Still want Video?' })).toBeVisible();

  const openButton = page.getByRole('button', { name: 'Open', exact: true });
  await openButton.waitFor();
  await touch.tap(openButton);

  await expect(page.getByRole('heading', { name: 'Video is open' })).toBeVisible();
});

test('a settings error is in view in a short window', async ({ page, openScenario }) => {
  await page.setViewportSize({
    width: DISPLAY_SIZES.phone.height,
    height: DISPLAY_SIZES.phone.width,
  });

  await openScenario('pomodoro-settings-error');

  await expect(page.getByText('Enter a whole number from 1 to 12')).toBeInViewport();
});
