import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderLauncher, type RenderedLauncher } from '../renderLauncher';
import { fireAccessibilityAction } from './support/elements';

const getClock = () => screen.getByHintText('Opens the focus timer');

const fireGesture = (app: RenderedLauncher, testId: string, events?: object[]) =>
  app.runAction(() => fireGestureHandler(getByGestureTestId(testId), events));

describe('double tap', () => {
  test('acceptance check 8: with the accessibility permission it locks the screen', async () => {
    const app = await renderLauncher();

    await fireGesture(app, 'home-double-tap');

    expect(app.phone.screenLock.isLocked()).toBe(true);
  });

  test('without the permission it does nothing', async () => {
    const app = await renderLauncher({ grants: { accessibility: false } });
    const initialState = app.getState();

    await fireGesture(app, 'home-double-tap');

    expect(app.phone.screenLock.isLocked()).toBe(false);
    expect(app.getState()).toBe(initialState);
  });
});

describe.each([
  ['Good morning', 'quickGlance', { translationY: -200 }],
  ['Notifications', 'notificationCenter', { translationY: 200 }],
  ['Widgets', 'widgetCenter', { translationX: -200 }],
])('the screen "%s"', (title, actionName, translation) => {
  test('opens on its swipe', async () => {
    const app = await renderLauncher();

    await fireGesture(app, 'home-swipe', [{ state: State.END, ...translation }]);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('opens on its TalkBack action', async () => {
    const app = await renderLauncher();

    await fireAccessibilityAction(app, getClock(), actionName);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

test('a swipe that the system cancels opens nothing', async () => {
  const app = await renderLauncher();

  await fireGesture(app, 'home-swipe', [
    { state: State.ACTIVE, translationY: -200 },
    { state: State.CANCELLED, translationY: -200 },
  ]);

  expect(getClock()).toBeOnTheScreen();
});

test('a long press on empty space opens the menu', async () => {
  const app = await renderLauncher();

  await fireGesture(app, 'home-long-press');

  expect(screen.getByRole('button', { name: 'All apps' })).toBeOnTheScreen();
});

test("TalkBack's lock action locks the screen", async () => {
  const app = await renderLauncher();

  await fireAccessibilityAction(app, getClock(), 'lockScreen');

  expect(app.phone.screenLock.isLocked()).toBe(true);
});

test('TalkBack offers no lock action without the permission', async () => {
  await renderLauncher({ grants: { accessibility: false } });

  expect(JSON.stringify(getClock().props.accessibilityActions)).not.toContain('lockScreen');
});
