import { render, screen } from '@testing-library/react-native';

import { DISPLAY_SIZES, getSafeAreaMetrics } from '../../dev/phone/display';
import { App } from '../../src/App';
import { TEXT_VARIANTS } from '../../src/theme/typography';
import { renderLauncher } from '../renderLauncher';
import { queryButton } from './support/elements';

/** Renders the app with a native view that throws while `fault.isActive`. */
async function renderWithFaultyView(fontScale = 1) {
  const app = await renderLauncher();
  await app.runAction(() => app.phone.appearance.setAppearance({ fontScale }));
  screen.unmount();
  const fault = { isActive: true };
  const { services } = app.launcher;

  function GradientView() {
    if (fault.isActive) throw new Error('The view failed to render');
    return null;
  }

  // React reports each error that a boundary catches.
  const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const launcher = {
    ...app.launcher,
    services: { ...services, views: { ...services.views, GradientView } },
  };
  render(<App launcher={launcher} safeAreaMetrics={getSafeAreaMetrics(DISPLAY_SIZES.phone)} />);
  errorSpy.mockRestore();
  return { ...app, fault };
}

test('after a crash, Try again returns to Home', async () => {
  const { fault, pressButton } = await renderWithFaultyView();
  expect(screen.getByText('Ninekey hit a problem')).toBeOnTheScreen();
  fault.isActive = false;

  await pressButton('Try again');

  expect(queryButton('Menu')).toBeOnTheScreen();
});

test("after a crash, Android's settings can be opened", async () => {
  const { phone, pressButton } = await renderWithFaultyView();

  await pressButton('Open Android settings');

  expect(phone.faults.getCallCount('permissions.openSystemSettings')).toBe(1);
});

test("the crash screen follows the system's font scale", async () => {
  await renderWithFaultyView(1.25);

  expect(screen.getByText('Try again')).toHaveStyle({ fontSize: TEXT_VARIANTS.button.size * 1.25 });
});
