import { expect, test } from './fixtures';

test.beforeEach(async ({ page, touch, openScenario }) => {
  await openScenario('shortcuts-empty', { softKeyboard: '' });
  await touch.tap(page.getByRole('button', { name: 'New shortcut' }));
});

test('a web shortcut is corrected, saved and opened by its code', async ({ page, touch }) => {
  await touch.tap(page.getByRole('radio', { name: 'Web' }));
  await page.getByLabel('Label').fill('Recipes');
  await page.getByLabel('Web address').fill('example');
  await touch.tap(page.getByRole('button', { name: 'Save shortcut' }));
  await expect(page.getByText('Start the address with https:// or http://')).toBeVisible();

  await page.getByLabel('Web address').fill('https://recipes.example.com');
  await touch.tap(page.getByRole('button', { name: 'Save shortcut' }));
  await expect(page.getByRole('button', { name: 'Recipes, Web' })).toBeVisible();
  await touch.tap(page.getByRole('button', { name: 'Back' }));
  await touch.tapDigits('7324');
  await touch.tap(page.getByRole('button', { name: 'Recipes, Web' }));

  await expect(page.getByRole('heading', { name: 'Browser is open' })).toBeVisible();
});

test('a call shortcut is made from a contact, and deleted', async ({ page, touch }) => {
  await touch.tap(page.getByRole('button', { name: 'Choose a contact' }));
  await touch.tap(page.getByRole('button', { name: 'Dentist' }));
  await touch.tap(page.getByRole('button', { name: 'Save shortcut' }));

  await touch.tap(page.getByRole('button', { name: 'Dentist, Call' }));
  await touch.tap(page.getByRole('button', { name: 'Delete shortcut' }));
  await touch.tap(page.getByRole('dialog').getByRole('button', { name: 'Delete shortcut' }));

  await expect(page.getByText('Call, chat or open a site')).toBeVisible();
});

test('an error scrolls into view above the soft keyboard', async ({ page, touch }) => {
  await touch.tap(page.getByRole('radio', { name: 'Chat' }));
  await page.getByLabel('Label').fill('Office');
  await page.getByLabel('Phone number with country code').fill('07700 900123');

  await touch.tap(page.getByRole('button', { name: 'Save shortcut' }));

  await expect(page.getByText('Start with + and the country code')).toBeInViewport({ ratio: 1 });
});
