import { fireEvent, screen } from '@testing-library/react-native';

import { settingsChanged } from '../../src/features/settings/settingsSlice';
import { saveShortcut } from '../../src/features/shortcuts/shortcutsThunks';
import { renderLauncher } from '../renderLauncher';
import { queryButton } from './support/elements';
import { launchByKeypad, pinToSlot, searchByDigits } from './support/home';

const MAIL_AND_MAPS = [{ name: 'Mail' }, { name: 'Maps' }];

async function renderWithSettings(
  settings: Parameters<typeof settingsChanged>[0],
  apps = MAIL_AND_MAPS,
) {
  const app = await renderLauncher({ apps });
  await app.runAction(() => app.dispatch(settingsChanged(settings)));
  return app;
}

describe('learning', () => {
  test('with learning off, results are alphabetical', async () => {
    const app = await renderLauncher({ apps: MAIL_AND_MAPS });
    await launchByKeypad(app, 'Maps');

    await app.runAction(() => app.dispatch(settingsChanged({ learning: false })));

    expect(await searchByDigits(app, '6')).toEqual(['Mail', 'Maps']);
  });

  test('with learning off, launches are not counted and stored counts stay', async () => {
    const app = await renderLauncher({ apps: MAIL_AND_MAPS });
    await launchByKeypad(app, 'Maps');
    await app.runAction(() => app.dispatch(settingsChanged({ learning: false })));
    await launchByKeypad(app, 'Mail');
    await launchByKeypad(app, 'Mail');

    await app.runAction(() => app.dispatch(settingsChanged({ learning: true })));

    expect(await searchByDigits(app, '6')).toEqual(['Maps', 'Mail']);
  });

  test('a pinned match comes before a more used one', async () => {
    const app = await renderLauncher({ apps: MAIL_AND_MAPS });
    await launchByKeypad(app, 'Mail');

    await pinToSlot(app, 'Maps', 3);

    expect(await searchByDigits(app, '6')).toEqual(['Maps', 'Mail']);
  });
});

describe('Quick Open', () => {
  test('is off by default', async () => {
    const { phone, pressDigits, advanceTime } = await renderLauncher({ apps: MAIL_AND_MAPS });

    await pressDigits('627');
    await advanceTime(1000);

    expect(phone.window.getOpenedApp()).toBeNull();
  });

  test('waits 300 ms after the last key', async () => {
    const { phone, pressDigits, advanceTime } = await renderWithSettings({ quickOpen: true });
    await pressDigits('627');
    await advanceTime(299);
    await pressDigits('7');

    await advanceTime(299);
    expect(phone.window.getOpenedApp()).toBeNull();
    await advanceTime(1);

    expect(phone.window.getOpenedApp()?.label).toBe('Maps');
  });

  test.each([
    ['after one digit', '6', [{ name: 'Maps' }]],
    ['with two matches', '62', MAIL_AND_MAPS],
    ['on an input of only zeros', '00', [{ name: '007' }]],
  ])('does not fire %s', async (_condition, digits, apps) => {
    const { phone, pressDigits, advanceTime } = await renderWithSettings({ quickOpen: true }, apps);

    await pressDigits(digits);
    await advanceTime(1000);

    expect(phone.window.getOpenedApp()).toBeNull();
  });

  test('does not fire after a backspace', async () => {
    const { phone, pressDigits, pressKey, advanceTime } = await renderWithSettings({
      quickOpen: true,
    });
    await pressDigits('6279');

    await pressKey('Delete');
    await advanceTime(1000);

    expect(phone.window.getOpenedApp()).toBeNull();
  });

  test('a touch on the result cancels it, so that a long press works', async () => {
    const app = await renderWithSettings({ quickOpen: true });
    await app.pressDigits('627');

    await app.runAction(() => fireEvent(screen.getByTestId('home-content'), 'touchStart'));
    await app.advanceTime(1000);
    await app.longPressButton('Maps');

    expect(app.phone.window.getOpenedApp()).toBeNull();
    expect(queryButton('Rename')).toBeOnTheScreen();
  });

  test('never places a call', async () => {
    const app = await renderWithSettings({ quickOpen: true });
    await app.runAction(() =>
      app.dispatch(saveShortcut(null, { type: 'call', label: 'Dentist', target: '112233' })),
    );

    await app.pressDigits('336');
    await app.advanceTime(1000);

    expect(app.getResultLabels()).toEqual(['Dentist, Call']);
    expect(app.phone.faults.getCallCount('links.placeCall')).toBe(0);
  });
});
