import { screen } from '@testing-library/react-native';

import { INCORRECT_PASSKEY } from '../../dev/scenarios/samplePasskey';
import { DAY_MS, MINUTE_MS } from '../../src/constants/time';
import type { RenderedLauncher } from '../renderLauncher';
import {
  enterPasskey,
  failAttempts,
  isVaultOpen,
  openPasskeyScreen,
  PASSKEY,
  renderWithHiddenApp,
} from './support/vault';

async function renderAfterFailures(attemptCount: number) {
  const app = await renderWithHiddenApp();
  await openPasskeyScreen(app);
  await failAttempts(app, attemptCount);
  return app;
}

async function rebootAndOpenPasskeyScreen(app: RenderedLauncher): Promise<void> {
  await app.runAction(app.phone.reboot);
  await app.restartProcess();
  await openPasskeyScreen(app);
}

test('acceptance check 6: five wrong passkeys block entry for 60 s, with a countdown', async () => {
  const app = await renderAfterFailures(5);
  expect(screen.getByText('Try again in 1:00')).toBeOnTheScreen();

  await app.advanceTime(59_000);
  await enterPasskey(app, PASSKEY);
  expect(screen.getByText('Try again in 0:01')).toBeOnTheScreen();
  expect(isVaultOpen()).toBe(false);

  await app.advanceTime(1000);
  await enterPasskey(app, PASSKEY);
  expect(isVaultOpen()).toBe(true);
});

test('a further failure doubles the lockout', async () => {
  const app = await renderAfterFailures(5);
  await app.advanceTime(MINUTE_MS);

  await failAttempts(app, 1);

  expect(screen.getByText('Try again in 2:00')).toBeOnTheScreen();
});

test('a correct passkey clears the failure count', async () => {
  const app = await renderAfterFailures(4);
  await enterPasskey(app, PASSKEY);
  await app.pressHome();

  await openPasskeyScreen(app);
  await failAttempts(app, 1);

  expect(screen.getByText('Wrong passkey. 4 tries left.')).toBeOnTheScreen();
});

test('the failure count survives a restart', async () => {
  const app = await renderAfterFailures(3);
  await app.restartProcess();

  await openPasskeyScreen(app);
  await failAttempts(app, 1);

  expect(screen.getByText('Wrong passkey. 1 try left.')).toBeOnTheScreen();
});

test('the lockout continues across a restart', async () => {
  const app = await renderAfterFailures(5);
  await app.advanceTime(13_000);

  await app.restartProcess();
  await openPasskeyScreen(app);

  expect(screen.getByText('Try again in 0:47')).toBeOnTheScreen();
});

test('after a reboot, the lockout counts from the boot', async () => {
  const app = await renderAfterFailures(5);

  await rebootAndOpenPasskeyScreen(app);

  // The simulated boot takes 20 s.
  expect(screen.getByText('Try again in 0:40')).toBeOnTheScreen();
});

test.each<[string, (app: RenderedLauncher) => Promise<void>]>([
  ['on Home', (app) => app.advanceTime(MINUTE_MS)],
  [
    'in the background',
    ({ phone, runAction }) =>
      runAction(() => phone.window.runInBackground(() => phone.clock.skipTime(MINUTE_MS))),
  ],
  [
    'in a later process',
    async (app) => {
      await app.restartProcess();
      await app.advanceTime(MINUTE_MS);
    },
  ],
])('a reboot does not repeat a lockout that ended %s', async (_name, waitForLockoutEnd) => {
  const app = await renderAfterFailures(5);
  await app.pressHome();
  await waitForLockoutEnd(app);

  await rebootAndOpenPasskeyScreen(app);

  expect(screen.getByText('Enter your passkey')).toBeOnTheScreen();
});

test('a failure after an ended lockout and a reboot doubles the lockout', async () => {
  const app = await renderAfterFailures(5);
  await app.advanceTime(MINUTE_MS);
  await rebootAndOpenPasskeyScreen(app);

  await failAttempts(app, 1);

  expect(screen.getByText('Try again in 2:00')).toBeOnTheScreen();
});

test.each([DAY_MS, -DAY_MS])('a clock change of %i ms leaves the lockout', async (deltaMs) => {
  const app = await renderAfterFailures(5);

  await app.runAction(() => app.phone.clock.shiftWallClock(deltaMs));
  await app.restartProcess();
  await openPasskeyScreen(app);

  expect(screen.getByText('Try again in 1:00')).toBeOnTheScreen();
});

test('the lockout runs out while the phone sleeps', async () => {
  const app = await renderAfterFailures(5);

  await app.runAction(() => app.phone.screenLock.setLocked(true));
  await app.runAction(() => app.phone.clock.skipTime(MINUTE_MS));
  await app.runAction(() => app.phone.screenLock.setLocked(false));

  expect(screen.getByText('Enter your passkey')).toBeOnTheScreen();
});

test('a failure is shown only once it is stored', async () => {
  const app = await renderAfterFailures(0);
  const resumeWriting = app.phone.faults.suspendCalls('secureStorage.setItem');

  await failAttempts(app, 1);
  expect(screen.queryByText(/Wrong passkey/)).toBeNull();

  await app.runAction(resumeWriting);
  expect(screen.getByText(/Wrong passkey/)).toBeOnTheScreen();
});

test.each([PASSKEY, INCORRECT_PASSKEY])(
  'on a full disk, the answer to %s does not reveal whether it is correct',
  async (passkey) => {
    const app = await renderAfterFailures(0);
    app.phone.disk.setFull(true);

    await enterPasskey(app, passkey);

    expect(screen.getByText(/Couldn't check it/)).toBeOnTheScreen();
  },
);
