import type { Locator } from '@playwright/test';

import { expect, test } from './fixtures';
import { waitForAnimations } from './support/previewPage';

const PERMISSION_ACTIONS = [
  'Set as home app',
  'Allow access',
  'Agree and open settings',
  'Allow contacts',
  'Allow calls',
];

test('a first run goes through onboarding, a purchase, an export, clearing app data and a restore', async ({
  page,
  touch,
  openScenario,
}) => {
  test.slow();
  // The top layer is the last in the document.
  const getControl = (name: string | RegExp, role: 'button' | 'radio' = 'button') =>
    page.getByRole(role, { name, exact: true }).last();
  const tapControl = async (control: Locator) => {
    await touch.tap(control);
    await waitForAnimations(page);
  };
  const tapButtons = async (...names: (string | RegExp)[]) => {
    for (const name of names) await tapControl(getControl(name));
  };
  const pressHome = () => page.evaluate(() => window.phone.window.pressHome());

  await test.step('onboarding', async () => {
    await openScenario('onboarding');
    await touch.tapDigits('225');
    await expect(page.getByText('Calendar')).toBeVisible();
    for (const action of PERMISSION_ACTIONS) await tapButtons('Continue', action, 'Allow');
    await tapButtons('Go to Home');
  });

  await test.step('a pin', async () => {
    await touch.tapDigits('627');
    await touch.longPress(getControl('Maps'));
    await waitForAnimations(page);
    await tapButtons(/^Pin to slot 1/);
    await pressHome();
  });

  await test.step('a purchase from the font preview', async () => {
    await tapButtons('Menu', 'Settings', /^Font/);
    await tapControl(getControl('Inter', 'radio'));
    await tapButtons('Unlock with Premium', 'Buy Lifetime');
    await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
    await pressHome();
  });

  await test.step('an export', async () => {
    await tapButtons('Menu', 'Settings', 'Backup and restore', /^Export a backup/);
    await tapButtons('Choose where to save', /^Save ninekey-backup/);
    await expect(page.getByText('Backup saved')).toBeVisible();
  });

  await test.step('clearing app data', async () => {
    await page.evaluate(() => {
      window.phone.clearAppData();
      return window.preview.restartProcess();
    });
    await tapButtons('Skip setup');
    await expect(getControl('Maps')).toHaveCount(0);
  });

  await test.step('a restore', async () => {
    await tapButtons('Menu', 'Settings', 'Backup and restore', /^Restore a backup/);
    await tapButtons(/^ninekey-backup/, 'Restore');
    await expect(page.getByRole('heading', { name: 'Backup restored' })).toBeVisible();
    await tapButtons('Done');
  });

  await test.step('the font returns with Premium, and the pin is on Home', async () => {
    await tapButtons(/^Get Premium/);
    await expect(page.getByRole('heading', { name: 'You have Premium' })).toHaveCSS(
      'font-family',
      /Inter/,
    );
    await pressHome();
    await expect(getControl('Maps')).toBeVisible();
  });
});
