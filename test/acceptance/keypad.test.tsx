import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/constants/time';
import { renderLauncher } from '../renderLauncher';
import { queryButton } from './support/elements';
import { queryTypedDigits } from './support/home';

describe('typing', () => {
  test('an empty input shows no results', async () => {
    const { getResultLabels } = await renderLauncher();

    expect(getResultLabels()).toEqual([]);
  });

  test('backspace removes the last digit', async () => {
    const { pressDigits, pressKey } = await renderLauncher();
    await pressDigits('225');

    await pressKey('Delete');

    expect(queryTypedDigits()).toHaveTextContent('2-2');
  });

  test('a long press on backspace clears the input', async () => {
    const { pressDigits, longPressKey } = await renderLauncher();
    await pressDigits('225');

    await longPressKey('Delete');

    expect(queryTypedDigits()).toBeNull();
  });

  test('an input with no match says so with its digits', async () => {
    const { pressDigits } = await renderLauncher();

    await pressDigits('472');

    expect(screen.getByText('No app for 4-7-2')).toBeOnTheScreen();
  });

  test('an input with no match leads to All apps', async () => {
    const { pressDigits, pressButton } = await renderLauncher();
    await pressDigits('472');

    await pressButton('Show all apps');

    expect(screen.getByRole('heading', { name: 'All apps' })).toBeOnTheScreen();
  });

  test('the vault code says that OK opens the vault', async () => {
    const { pressDigits } = await renderLauncher();

    await pressDigits('0000');

    expect(screen.getByText('Press OK to open the vault')).toBeOnTheScreen();
  });

  test('the matched letters are a separate run of the label', async () => {
    const { pressDigits } = await renderLauncher({ apps: [{ name: 'Loyalty Cards' }] });

    await pressDigits('227');

    expect(screen.getByText('Car')).toHaveStyle({ fontFamily: 'Outfit-SemiBold' });
  });

  test('three digits show 8 results and four digits show all', async () => {
    const apps = Array.from({ length: 10 }, (_, index) => ({ name: `Notes ${index}` }));
    const { pressDigits, getResultLabels } = await renderLauncher({ apps });

    await pressDigits('668');
    expect(getResultLabels()).toHaveLength(8);
    await pressDigits('3');

    expect(getResultLabels()).toHaveLength(10);
  });

  test('digits that are typed again after scrolling list their first result', async () => {
    const apps = Array.from({ length: 60 }, (_, index) => ({ name: `Notes ${index + 10}` }));
    const { pressDigits, pressHome, runAction, getResultLabels } = await renderLauncher({ apps });
    await pressDigits('6683');
    const scrollEvent = { nativeEvent: { contentOffset: { y: 2000 } } };
    await runAction(() =>
      fireEvent.scroll(screen.getByRole('button', { name: 'Notes 10' }), scrollEvent),
    );
    expect(getResultLabels()).not.toContain('Notes 10');
    await pressHome();

    await pressDigits('6683');

    expect(getResultLabels()[0]).toBe('Notes 10');
  });

  test('hardware keys that arrive within one frame are all typed', async () => {
    const { phone, runAction } = await renderLauncher();

    await runAction(() =>
      (['2', '2', '5'] as const).forEach((key) => phone.window.pressHardwareKey(key)),
    );

    expect(queryTypedDigits()).toHaveTextContent('2-2-5');
  });

  test('hardware keys do not type behind a sheet', async () => {
    const { phone, runAction, pressKey, pressBack } = await renderLauncher();
    await pressKey('Menu');

    await runAction(() => phone.window.pressHardwareKey('2'));
    await pressBack();

    expect(queryTypedDigits()).toBeNull();
  });
});

describe('launching', () => {
  test('OK opens the first result', async () => {
    const { phone, pressDigits, pressKey } = await renderLauncher();
    await pressDigits('225');

    await pressKey('OK');

    expect(phone.window.getOpenedApp()?.label).toBe('Calculator');
  });

  test('the input is empty after a search, a launch and a Home press', async () => {
    const { pressDigits, pressButton, pressHome } = await renderLauncher();
    await pressDigits('225');
    await pressButton('Calendar');

    await pressHome();

    expect(queryTypedDigits()).toBeNull();
  });

  test('the input is empty on returning from an app with Back', async () => {
    const { pressDigits, pressButton, pressBack } = await renderLauncher();
    await pressDigits('225');
    await pressButton('Calendar');

    await pressBack();

    expect(queryTypedDigits()).toBeNull();
  });

  test('a failed launch shows a message', async () => {
    const { phone, pressDigits, pressButton } = await renderLauncher();
    phone.faults.failNextCall('appCatalog.launchApp');
    await pressDigits('225');

    await pressButton('Calendar');

    expect(screen.getByText("Couldn't open Calendar")).toBeOnTheScreen();
  });

  test('a failed launch is not counted', async () => {
    const { phone, pressDigits, pressButton, getResultLabels } = await renderLauncher();
    phone.faults.failNextCall('appCatalog.launchApp');
    await pressDigits('225');

    await pressButton('Calendar');

    expect(getResultLabels()).toEqual(['Calculator', 'Calendar']);
  });
});

describe('Home and Back', () => {
  test('Home pressed in Settings shows Home', async () => {
    const { pressKey, pressButton, pressHome } = await renderLauncher();
    await pressKey('Menu');
    await pressButton('Settings');

    await pressHome();

    expect(screen.queryByText('Appearance')).toBeNull();
    expect(queryButton('Menu')).toBeOnTheScreen();
  });

  test('Back closes the sheet first, and clears the input second', async () => {
    const { pressDigits, longPressButton, pressBack } = await renderLauncher();
    await pressDigits('225');
    await longPressButton('Calendar');

    await pressBack();
    expect(queryTypedDigits()).toHaveTextContent('2-2-5');
    await pressBack();

    expect(queryTypedDigits()).toBeNull();
  });

  test('Back on an empty Home stays on Home', async () => {
    const { phone, pressBack } = await renderLauncher();

    await pressBack();

    expect(phone.window.isForeground()).toBe(true);
    expect(queryButton('Menu')).toBeOnTheScreen();
  });

  test.each([
    ['Focus timer', 'Ready when you are'],
    ['Quick Glance', 'Good morning'],
    ['Notifications', 'All clear'],
    ['Widgets', 'Add widget'],
    ['All apps', 'Audiobooks'],
    ['Shortcuts', 'New shortcut'],
    ['Folders', 'New folder'],
    ['Settings', 'Appearance'],
  ])('the menu opens %s', async (name, expectedText) => {
    const { pressKey, pressButton } = await renderLauncher();
    await pressKey('Menu');

    await pressButton(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the clock', () => {
  test('advances each minute', async () => {
    const { advanceTime } = await renderLauncher();

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('09:42')).toBeOnTheScreen();
  });

  test('follows a change to the 12-hour format', async () => {
    const { phone, runAction } = await renderLauncher();

    await runAction(() => phone.clock.setTimeFormat({ is24Hour: false, locale: 'en-US' }));

    expect(queryButton(/^9:41\sAM, Sunday, January 10$/)).toBeOnTheScreen();
  });

  test('follows a change of time zone', async () => {
    const { phone, runAction } = await renderLauncher();

    await runAction(() => phone.clock.setTimeFormat({ timeZone: 'Asia/Tokyo' }));

    expect(screen.getByText('18:41')).toBeOnTheScreen();
  });

  test('catches up on return from another app', async () => {
    const { phone, runAction, advanceTime, pressHome } = await renderLauncher();
    await runAction(() => phone.apps.switchToApp('Maps'));
    await advanceTime(30 * MINUTE_MS);

    await pressHome();

    expect(screen.getByText('10:11')).toBeOnTheScreen();
  });

  test('opens the timer when tapped', async () => {
    const { pressButton } = await renderLauncher();

    await pressButton(/^09:41/);

    expect(queryButton('Start timer')).toBeOnTheScreen();
  });
});
