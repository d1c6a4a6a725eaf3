import { fireEvent, screen, within } from '@testing-library/react-native';

import { fillInput, pressControl } from './support/forms';
import { getTheme, renderPremiumSettings, renderSettings } from './support/settings';

const getTitle = () => screen.getByRole('heading', { name: 'Settings' });

test('a chosen theme applies at once, to the system bars too, and survives a restart', async () => {
  const app = await renderSettings();

  await pressControl(app, 'radio', 'Light');
  expect(getTitle()).toHaveStyle({ color: '#101211' });
  await app.restartProcess();

  expect(app.phone.window.getFlags().systemBarIcons).toBe('dark');
});

test('System follows the phone, and Dark does not', async () => {
  const app = await renderSettings();

  await app.runAction(() => app.phone.appearance.setAppearance({ colorScheme: 'light' }));
  expect(getTitle()).toHaveStyle({ color: '#101211' });
  await pressControl(app, 'radio', 'Dark');

  expect(getTitle()).toHaveStyle({ color: '#ffffff' });
});

test("dynamic colour takes the accent from the phone's palette, and follows it", async () => {
  const app = await renderSettings();
  const accents = new Set([getTheme(app).colors.accent]);

  await pressControl(app, 'switch', /Dynamic colour/);
  accents.add(getTheme(app).colors.accent);
  await app.runAction(() => app.phone.appearance.setAppearance({ paletteColor: '#b3261e' }));
  accents.add(getTheme(app).colors.accent);

  expect(accents.size).toBe(3);
});

test('dynamic colour is disabled, with the reason, on a phone with no palette', async () => {
  await renderSettings({ appearance: { paletteColor: null } });

  expect(screen.getByRole('switch', { name: /Needs Android 12/ })).toBeDisabled();
});

describe('with Premium', () => {
  test('Mono applies at once', async () => {
    const app = await renderPremiumSettings();

    await pressControl(app, 'radio', 'Mono');

    expect(getTheme(app).isMonochrome).toBe(true);
  });

  test('in Mono, dynamic colour says that it has no effect', async () => {
    const app = await renderPremiumSettings();

    await pressControl(app, 'radio', 'Mono');

    expect(screen.getByRole('switch', { name: /when the theme is not Mono/ })).toBeOnTheScreen();
  });

  test('each font is listed in its own face, and the chosen one applies everywhere', async () => {
    const app = await renderPremiumSettings();
    await app.pressButton(/^Font\b/);
    expect(screen.getByText('Inter')).toHaveStyle({ fontFamily: 'Inter-Medium' });

    await pressControl(app, 'radio', 'Space Grotesk');
    await app.pressBack();

    expect(getTitle()).toHaveStyle({ fontFamily: 'SpaceGrotesk-SemiBold' });
  });

  test('the label size applies to the results on Home', async () => {
    const app = await renderPremiumSettings();
    await app.pressButton(/^Label size/);

    await pressControl(app, 'radio', 'Large');
    await app.pressHome();
    await app.pressDigits('627');

    expect(screen.getByText('Maps')).toHaveStyle({ fontSize: 21 });
  });

  test('a swatch or a hex code sets the keypad colour', async () => {
    const app = await renderPremiumSettings();
    await app.pressButton(/^Keypad colour/);

    await pressControl(app, 'radio', 'Ocean');
    expect(app.getState().settings.keypadColor).toBe('#1d4e89');
    await fillInput(app, 'Hex code', 'f80');
    await app.pressBack();

    expect(screen.getByText('#FF8800')).toBeOnTheScreen();
  });

  test('an invalid hex code shows an error, and keeps the colour', async () => {
    const app = await renderPremiumSettings();
    await app.pressButton(/^Keypad colour/);
    await pressControl(app, 'radio', 'Ocean');

    await fillInput(app, 'Hex code', 'blue');
    await app.runAction(() => fireEvent(screen.getByLabelText('Hex code'), 'submitEditing'));

    expect(screen.getByText(/Enter six characters/)).toBeOnTheScreen();
    expect(app.getState().settings.keypadColor).toBe('#1d4e89');
  });
});

describe('without Premium', () => {
  test('a choice changes only the preview, and applies when the purchase completes', async () => {
    const app = await renderSettings({ apps: [{ name: 'Bank' }] });
    await app.pressButton(/^Font\b/);

    await pressControl(app, 'radio', 'Inter');
    const options = { includeHiddenElements: true };
    const preview = within(screen.getByTestId('home-preview', options));
    expect(preview.getByText('Bank', options)).toHaveStyle({ fontFamily: 'Inter-Regular' });
    expect(getTheme(app).font).toBe('outfit');
    await app.pressButton('Unlock with Premium');
    await app.pressButton('Buy Lifetime');

    expect(getTheme(app).font).toBe('inter');
  });

  test('previewing Mono and leaving the paywall keeps the chosen theme', async () => {
    const app = await renderSettings();
    await pressControl(app, 'radio', 'Light');

    await pressControl(app, 'radio', 'Mono');
    await app.pressButton('Unlock with Premium');
    await app.pressBack();
    await app.pressBack();

    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  });
});
