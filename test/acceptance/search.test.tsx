import { settingsChanged } from '../../src/features/settings/settingsSlice';
import { renderLauncher } from '../renderLauncher';

test('acceptance check 1: typing 2-2-5 on a fresh install lists Calculator', async () => {
  const { pressDigits, getResultLabels } = await renderLauncher();

  await pressDigits('225');

  expect(getResultLabels()).toContain('Calculator');
});

test('acceptance check 2: Maps ranks above Mail after 10 launches, also in the next process', async () => {
  const { pressDigits, pressButton, pressHome, restartProcess, getResultLabels } =
    await renderLauncher({ apps: [{ name: 'Mail' }, { name: 'Maps' }] });
  await pressDigits('6');
  expect(getResultLabels()).toEqual(['Mail', 'Maps']);
  await pressHome();

  for (let launchCount = 0; launchCount < 10; launchCount++) {
    await pressDigits('6');
    await pressButton('Maps');
    await pressHome();
  }
  await restartProcess();
  await pressDigits('6');

  expect(getResultLabels()).toEqual(['Maps', 'Mail']);
});

test('acceptance check 3: Quick Open opens the only match of 7-4-6 within 0.5 s', async () => {
  const { phone, runAction, dispatch, pressDigits, advanceTime } = await renderLauncher({
    // "Phone" starts with 7-4-6 too.
    preparePhone: (phone) => phone.apps.setAppEnabled('Phone', false),
  });
  await runAction(() => dispatch(settingsChanged({ quickOpen: true })));

  await pressDigits('746');
  expect(phone.window.getOpenedApp()).toBeNull();
  await advanceTime(500);

  expect(phone.window.getOpenedApp()?.label).toBe('Photos');
});
