import { screen } from '@testing-library/react-native';

import { createGrants } from '../../dev/phone/permissions.fake';
import { renderLauncher, type RenderedLauncher } from '../renderLauncher';

const PERMISSION_STEPS = [
  {
    title: 'Make Ninekey your home',
    action: 'Set as home app',
    result: 'Ninekey is your home app.',
  },
  {
    title: 'Allow notification access',
    action: 'Allow access',
    result: 'Notification access is on.',
  },
  {
    title: 'Double-tap to lock',
    action: 'Agree and open settings',
    result: 'Double-tap to lock is on.',
  },
  { title: 'Put faces on your calls', action: 'Allow contacts', result: 'Contacts are allowed.' },
  { title: 'Call in one tap', action: 'Allow calls', result: 'Calls are allowed.' },
];

const renderFirstRun = () =>
  renderLauncher({ isOnboardingCompleted: false, grants: createGrants(false) });

async function renderNotificationStep(): Promise<RenderedLauncher> {
  const app = await renderFirstRun();
  await app.pressButton('Continue');
  await app.pressButton('Not now');
  return app;
}

const expectHome = () => expect(screen.getByRole('button', { name: 'Menu' })).toBeOnTheScreen();
const expectTitle = (name: string | RegExp) =>
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();

test("the keypad to try finds the phone's apps, and OK moves on without opening one", async () => {
  const app = await renderFirstRun();
  expect(screen.getByText(/Try 2-2-5 for Calculator/)).toBeOnTheScreen();

  await app.pressDigits('225');
  expect(screen.getByText('Calculator')).toBeOnTheScreen();
  await app.pressKey('OK');

  expectTitle('Make Ninekey your home');
  expect(app.phone.window.getOpenedApp()).toBeNull();
});

test('each permission is requested in turn, shows its result, and the flow ends on Home', async () => {
  const app = await renderFirstRun();

  for (const { title, action, result } of PERMISSION_STEPS) {
    await app.pressButton('Continue');
    expectTitle(title);
    await app.pressButton(action);
    await app.answerDialog('allow');
    expect(screen.getByText(result)).toBeOnTheScreen();
  }
  await app.pressButton('Go to Home');

  expectHome();
});

test('each permission can be skipped, and none is requested then', async () => {
  const app = await renderFirstRun();
  await app.pressButton('Continue');

  for (const { title } of PERMISSION_STEPS) {
    expectTitle(title);
    await app.pressButton('Not now');
  }

  expectHome();
  expect(app.phone.faults.getCallCount('permissions.requestPermission')).toBe(0);
});

test('a skipped setup does not return in the next process', async () => {
  const app = await renderFirstRun();

  await app.pressButton('Skip setup');
  await app.restartProcess();

  expectHome();
});

test("a return from Android's settings with no grant says that it is still off", async () => {
  const app = await renderNotificationStep();

  await app.pressButton('Allow access');
  await app.pressBack();

  expect(screen.getByText('Notification access is still off.')).toBeOnTheScreen();
});

test("after a kill in Android's settings, the same step resumes with its result", async () => {
  const app = await renderNotificationStep();
  await app.pressButton('Allow access');

  await app.runAction(app.phone.killProcess);
  app.phone.permissions.setGranted('notificationAccess', true);
  await app.restartProcess();

  expect(screen.getByText('Notification access is on.')).toBeOnTheScreen();
});

test('a sideloaded install is led through restricted settings to the grant', async () => {
  const app = await renderNotificationStep();
  app.phone.permissions.setRestricted(true);
  await app.pressButton('Allow access');
  await app.answerDialog('allow');
  await app.pressBack();

  await app.pressButton('Switch greyed out?');
  await app.pressButton('Open App info');
  await app.answerDialog('allowRestrictedSettings');
  await app.pressButton('Allow access');
  await app.answerDialog('allow');

  expect(screen.getByText('Notification access is on.')).toBeOnTheScreen();
});

test('a settings page that fails to open shows a message', async () => {
  const app = await renderNotificationStep();
  app.phone.faults.failNextCall('permissions.requestPermission', 'NOT_FOUND');

  await app.pressButton('Allow access');

  expect(screen.getByText("Couldn't open Android's settings")).toBeOnTheScreen();
});

test('Home keeps the step, and Back goes to the previous one but never past the first', async () => {
  const app = await renderNotificationStep();

  await app.pressHome();
  await app.pressBack();
  expectTitle('Make Ninekey your home');
  await app.pressBack();
  await app.pressBack();

  expectTitle(/Spell it/);
});
