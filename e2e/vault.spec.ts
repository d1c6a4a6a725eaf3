import type { Page } from '@playwright/test';

import { SAMPLE_PASSKEY } from '../dev/scenarios/samplePasskey';
import { expect, test } from './fixtures';
import type { Touchscreen } from './support/touchscreen';

/** Home's keypad stays mounted, inert, below the passkey screen's. */
async function submitDigits(page: Page, touch: Touchscreen, digits: string): Promise<void> {
  const keypad = page.getByTestId('keypad').last();
  for (const name of [...digits, 'OK']) {
    await touch.tap(keypad.getByRole('button', { name, exact: true }));
  }
}

test('an app is hidden, leaves the results, and opens from the vault', async ({
  page,
  touch,
  openScenario,
}) => {
  await openScenario('home-fresh');
  await touch.tapDigits('342');
  await touch.longPress(page.getByRole('button', { name: 'Diary' }));
  await touch.tap(page.getByRole('button', { name: 'Hide in vault' }));
  await expect(page.getByText('Choose a passkey')).toBeVisible();
  await submitDigits(page, touch, SAMPLE_PASSKEY);
  await expect(page.getByText('Enter it again')).toBeVisible();
  await submitDigits(page, touch, SAMPLE_PASSKEY);
  await expect(page.getByTestId('keypad')).toHaveCount(1);

  await touch.tapDigits('3427');
  await expect(page.getByText('No app for 3-4-2-7')).toBeVisible();
  await touch.longPress(page.getByRole('button', { name: 'Delete' }));

  await submitDigits(page, touch, '0000');
  await expect(page.getByText('Enter your passkey')).toBeVisible();
  await submitDigits(page, touch, SAMPLE_PASSKEY);
  await touch.tap(page.getByRole('button', { name: 'Diary', exact: true }));

  await expect(page.getByRole('heading', { name: 'Diary is open' })).toBeVisible();
});

test('five wrong passkeys start the countdown', async ({ page, touch, openScenario }) => {
  await openScenario('vault-passkey');

  for (let attempt = 0; attempt < 5; attempt++) {
    await submitDigits(page, touch, '1379');
    await expect(page.getByRole('img', { name: '0 digits entered' })).toBeVisible();
  }

  await expect(page.getByText(/Try again in 0:[345]\d/)).toBeVisible();
});

test('a forgotten passkey is reset with the screen lock', async ({ page, touch, openScenario }) => {
  await openScenario('vault-lockout');

  await touch.tap(page.getByRole('button', { name: 'Forgot passkey?' }));
  await touch.tap(page.getByRole('button', { name: 'Reset vault' }));
  await touch.tap(page.getByRole('button', { name: 'Confirm' }));
  await expect(page.getByTestId('keypad')).toHaveCount(1);
  await touch.tapDigits('342');

  await expect(page.getByRole('button', { name: 'Diary' })).toBeVisible();
});
