import { expect, test } from './fixtures';

test('a folder is created, filled and opened by its code', async ({
  page,
  touch,
  openScenario,
}) => {
  await openScenario('folders-empty');
  await touch.tap(page.getByRole('button', { name: 'New folder' }));
  await page.getByLabel('Name').fill('Games');
  await touch.tap(page.getByRole('button', { name: 'Create folder' }));
  await touch.tap(page.getByRole('button', { name: 'Add apps' }));
  await page.getByLabel('Find an app').fill('che');
  await touch.tap(page.getByRole('checkbox', { name: 'Chess' }));
  await expect(page.getByRole('checkbox', { name: 'Chess' })).toBeChecked();
  await page.evaluate(() => window.phone.window.pressHome());

  await touch.tapDigits('4263');
  await touch.tap(page.getByRole('button', { name: 'Games, 1 app' }));
  await touch.tap(page.getByRole('button', { name: 'Chess' }));

  await expect(page.getByRole('heading', { name: 'Chess is open' })).toBeVisible();
});

test('a long press in an open folder takes an app out', async ({ page, touch, openScenario }) => {
  await openScenario('folders-content');

  await touch.longPress(page.getByRole('button', { name: 'Notes' }));
  await touch.tap(page.getByRole('button', { name: 'Change folder' }));
  await touch.tap(page.getByRole('button', { name: 'Remove from folder' }));

  await expect(page.getByRole('dialog', { name: 'Basics' })).toContainText('4 apps');
});
