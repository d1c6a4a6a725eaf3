import { screen } from '@testing-library/react-native';

import { version } from '../../package.json';
import { PERSISTED_STATE_KEY } from '../../src/store/createPersistence';
import { queryButton } from './support/elements';
import { pressControl } from './support/forms';
import { launchByKeypad, searchByDigits } from './support/home';
import { openSettings, renderSettings } from './support/settings';

const getSwitch = (name: RegExp) => screen.getByRole('switch', { name });

async function renderAfterLaunchingMaps() {
  const app = await renderSettings();
  await app.pressHome();
  await launchByKeypad(app, 'Maps');
  expect(await searchByDigits(app, '6')).toEqual(['Maps', 'Mail']);
  await openSettings(app);
  return app;
}

test('Quick Open is off at first, and its switch makes the only match open', async () => {
  const app = await renderSettings();
  expect(getSwitch(/Quick Open/)).not.toBeChecked();

  await pressControl(app, 'switch', /Quick Open/);
  await app.pressHome();
  await app.pressDigits('627');
  await app.advanceTime(300);

  expect(app.phone.window.getOpenedApp()?.label).toBe('Maps');
});

test('switching Learning off orders results alphabetically', async () => {
  const app = await renderAfterLaunchingMaps();

  await pressControl(app, 'switch', /Learning/);

  expect(await searchByDigits(app, '6')).toEqual(['Mail', 'Maps']);
});

test('Reset usage stats asks, then forgets the launches for good', async () => {
  const app = await renderAfterLaunchingMaps();

  await app.pressButton('Reset usage stats');
  await app.pressButton('Reset');
  expect(screen.getByText('Usage stats reset')).toBeOnTheScreen();
  await app.restartProcess();

  expect(await searchByDigits(app, '6')).toEqual(['Mail', 'Maps']);
});

test('each row opens its screen, and Back returns', async () => {
  const app = await renderSettings();

  for (const [rowName, title] of [
    [/Get Premium/, 'Make it yours'],
    ['Shortcuts', 'Shortcuts'],
    ['Folders', 'Folders'],
    ['Vault', 'Choose a passkey'],
    ['Media filter', 'Media filter'],
    ['Backup and restore', 'Backup and restore'],
  ] as const) {
    await app.pressButton(rowName);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    await app.pressBack();
  }
});

test("a permission that is revoked in Android's settings shows as off, and its row fixes it", async () => {
  const app = await renderSettings();
  const { window, permissions } = app.phone;
  await app.runAction(() =>
    window.runInBackground(() => permissions.setGranted('accessibility', false)),
  );

  await app.pressButton('Double-tap to lock, Off');
  await app.pressButton('Agree and open settings');
  await app.answerDialog('allow');
  await app.pressButton('Done');

  expect(queryButton('Double-tap to lock, On')).toBeOnTheScreen();
});

test('the warning that Ninekey is not the home app opens the chooser, and then goes', async () => {
  const app = await renderSettings({ grants: { defaultHome: false } });

  await app.pressButton(/not your home app/);
  await app.answerDialog('allow');

  expect(queryButton(/not your home app/)).toBeNull();
});

test('About shows the version, the privacy statement and the licences', async () => {
  const app = await renderSettings();

  await app.pressButton('About');
  expect(screen.getByText(`Version ${version}`, { exact: false })).toBeOnTheScreen();
  expect(screen.getByText(/collects and shares no data/)).toBeOnTheScreen();
  await app.pressButton('Open-source licences');
  await app.pressButton(/@reduxjs\/toolkit/);

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

test('a setting that cannot be saved is reported in Settings', async () => {
  const app = await renderSettings();
  app.phone.disk.setFull(true);

  await pressControl(app, 'switch', /Quick Open/);

  expect(queryButton(/Recent changes were not saved/)).toBeOnTheScreen();
});

test('with one corrupt stored value the app starts, says so, and only that value has its default', async () => {
  const app = await renderSettings();
  await pressControl(app, 'switch', /Quick Open/);
  await pressControl(app, 'switch', /Learning/);
  const { keyValueStorage } = app.phone;
  const text = keyValueStorage.getValues()[PERSISTED_STATE_KEY] ?? '';
  keyValueStorage.setValue(PERSISTED_STATE_KEY, text.replace(/(learning\\":)false/, '$1[]'));

  await app.restartProcess();
  await app.pressButton('Storage problem');
  expect(screen.getByText('Some settings were damaged')).toBeOnTheScreen();
  await app.pressButton('Got it');
  expect(queryButton('Storage problem')).toBeNull();
  await openSettings(app);

  expect(getSwitch(/Learning/)).toBeChecked();
  expect(getSwitch(/Quick Open/)).toBeChecked();
});

test("Wallpaper opens Android's wallpaper settings", async () => {
  const app = await renderSettings();

  await app.pressButton('Wallpaper');

  expect(app.phone.dialogs.getOpenDialog()?.title).toBe('Wallpaper');
});
