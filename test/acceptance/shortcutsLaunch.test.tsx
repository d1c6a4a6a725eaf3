import { screen } from '@testing-library/react-native';

import { SAMPLE_CONTACTS } from '../../dev/phone/samples/contacts';
import { SECOND_MS } from '../../src/constants/time';
import { updateAppPreferences } from '../../src/features/apps/appsThunks';
import { getT9Code } from '../../src/features/search/t9';
import type { ShortcutFields } from '../../src/features/shortcuts/shortcut';
import { saveShortcut } from '../../src/features/shortcuts/shortcutsThunks';
import type { RenderedLauncher } from '../renderLauncher';
import { queryButton } from './support/elements';
import { openItemActions, pinToSlot, searchByDigits } from './support/home';
import {
  CALL_SHORTCUT,
  CHAT_SHORTCUT,
  renderWithShortcuts,
  SHORTCUT_APPS,
  WEB_SHORTCUT,
} from './support/shortcuts';
import { arrangeHiddenApp } from './support/vault';

const SECOND_CHAT_APP = { name: 'Business Chat', linkPrefixes: ['whatsapp:'] };

async function launchShortcut(app: RenderedLauncher, { label }: ShortcutFields) {
  await app.pressDigits(getT9Code(label).slice(0, 3));
  await app.pressButton(new RegExp(`^${label},`));
  return app.phone.window.getOpenedApp();
}

test.each([
  [CALL_SHORTCUT, 'Phone', 'call'],
  [CHAT_SHORTCUT, 'Chat', 'view'],
  [WEB_SHORTCUT, 'Browser', 'view'],
])('%j opens in %s', async (shortcut, label, action) => {
  const app = await renderWithShortcuts([shortcut]);

  const openedApp = await launchShortcut(app, shortcut);

  expect(openedApp).toMatchObject({ label, action, target: shortcut.target });
});

test('without the calls permission, a call opens the dialer with the number', async () => {
  const app = await renderWithShortcuts([CALL_SHORTCUT], { grants: { calls: false } });

  const openedApp = await launchShortcut(app, CALL_SHORTCUT);

  expect(openedApp).toMatchObject({ action: 'dial', target: CALL_SHORTCUT.target });
});

test.each([
  [CALL_SHORTCUT, 'Phone', "Couldn't start the call"],
  [CHAT_SHORTCUT, 'Chat', 'No app can open this link'],
  [WEB_SHORTCUT, 'Browser', 'No app can open this link'],
])('%j shows a message once %s is gone', async (shortcut, appName, message) => {
  const app = await renderWithShortcuts([shortcut]);
  await app.runAction(() => app.phone.apps.removeApp(appName));

  await launchShortcut(app, shortcut);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a launched shortcut ranks above an unused app', async () => {
  const app = await renderWithShortcuts([WEB_SHORTCUT]);
  expect(await searchByDigits(app, '7')).toEqual(['Phone', 'Recipes, Web']);

  await launchShortcut(app, WEB_SHORTCUT);

  expect(await searchByDigits(app, '7')).toEqual(['Recipes, Web', 'Phone']);
});

test('Item Actions offers pin, edit and delete, and none of the app actions', async () => {
  const app = await renderWithShortcuts([WEB_SHORTCUT]);

  await openItemActions(app, 'Recipes, Web');

  const names = ['Pin to slot 1', 'Edit', 'Delete', 'Hide in vault', 'Add to folder', 'Uninstall'];
  expect(names.filter(queryButton)).toEqual(['Pin to slot 1', 'Edit', 'Delete']);
});

test.each([
  ["shows the contact's photo with", true],
  ['shows no photo without', false],
])('a pinned call shortcut %s the contacts permission', async (_name, isGranted) => {
  const app = await renderWithShortcuts([CALL_SHORTCUT], { grants: { contacts: isGranted } });
  const photoUri = SAMPLE_CONTACTS.find(({ name }) => name === 'Home')?.photoUri;

  await pinToSlot(app, 'Home, Call', 1);

  const images = screen.root.findAll(({ props }) => {
    return (props.source as { uri?: string } | undefined)?.uri === photoUri;
  });
  expect(images.length > 0).toBe(isGranted);
});

describe('with a hidden app', () => {
  test('a chat shortcut opens in the remaining visible handler', async () => {
    const app = await renderWithShortcuts([CHAT_SHORTCUT], {
      apps: [...SHORTCUT_APPS, SECOND_CHAT_APP],
    });
    await arrangeHiddenApp(app, 'Chat');

    expect((await launchShortcut(app, CHAT_SHORTCUT))?.label).toBe('Business Chat');
  });

  test('a chat shortcut returns when a visible handler is installed', async () => {
    const app = await renderWithShortcuts([CHAT_SHORTCUT]);
    await arrangeHiddenApp(app, 'Chat');
    expect(await searchByDigits(app, '633')).toEqual([]);

    await app.runAction(() => app.phone.apps.installApp(SECOND_CHAT_APP));

    expect(await searchByDigits(app, '633')).toEqual(['Office, Chat']);
  });

  test('a chat shortcut stays unlisted while the hidden app is disabled', async () => {
    const app = await renderWithShortcuts([CHAT_SHORTCUT]);
    await arrangeHiddenApp(app, 'Chat');

    await app.runAction(() => app.phone.apps.setAppEnabled('Chat', false));

    expect(await searchByDigits(app, '633')).toEqual([]);
  });

  test('a chat shortcut is not listed before its handlers are known', async () => {
    const app = await renderWithShortcuts([CHAT_SHORTCUT]);
    await arrangeHiddenApp(app, 'Chat');
    app.phone.faults.suspendCalls('links.findHandlers');

    await app.restartProcess();

    expect(await searchByDigits(app, '633')).toEqual([]);
  });

  test('a chat link that only the hidden app opens cannot be saved', async () => {
    const app = await renderWithShortcuts([]);
    await arrangeHiddenApp(app, 'Chat');

    await app.runAction(async () =>
      expect(await app.dispatch(saveShortcut(null, CHAT_SHORTCUT))).toBe('noHandler'),
    );
  });

  test('a failed look-up of one link does not hide the other chat shortcuts', async () => {
    const otherShortcut = { ...CHAT_SHORTCUT, label: 'Night shift', target: 'whatsapp://send' };
    const app = await renderWithShortcuts([CHAT_SHORTCUT, otherShortcut]);
    app.phone.faults.failNextCall('links.findHandlers');

    await arrangeHiddenApp(app, 'Phone');

    expect(await searchByDigits(app, '6')).toEqual(['Night shift, Chat']);
  });

  test('a web address that the hidden app claims opens in the browser', async () => {
    const shortcut = { ...WEB_SHORTCUT, target: 'https://wa.me/447700900123' };
    const app = await renderWithShortcuts([shortcut]);
    await arrangeHiddenApp(app, 'Chat');

    expect((await launchShortcut(app, shortcut))?.label).toBe('Browser');
  });
});

describe('with a launch delay', () => {
  async function renderWithDelayedApp(appName: string, apps = SHORTCUT_APPS) {
    const app = await renderWithShortcuts([CALL_SHORTCUT, CHAT_SHORTCUT, WEB_SHORTCUT], { apps });
    const { id } = app.getAppEntry(appName);
    await app.runAction(() => app.dispatch(updateAppPreferences(id, { launchDelaySec: 5 })));
    return app;
  }

  test('a chat shortcut opens its link only after the countdown of its app', async () => {
    const app = await renderWithDelayedApp('Chat');

    expect(await launchShortcut(app, CHAT_SHORTCUT)).toBeNull();
    expect(screen.getByText('Still want Chat?')).toBeOnTheScreen();
    await app.advanceTime(5 * SECOND_MS);
    await app.pressButton('Open');

    expect(app.phone.window.getOpenedApp()).toMatchObject({
      label: 'Chat',
      target: CHAT_SHORTCUT.target,
    });
  });

  test('a chat shortcut that two apps can open waits if either has a delay', async () => {
    const app = await renderWithDelayedApp('Business Chat', [...SHORTCUT_APPS, SECOND_CHAT_APP]);

    expect(await launchShortcut(app, CHAT_SHORTCUT)).toBeNull();
    expect(screen.getByText('Still want Business Chat?')).toBeOnTheScreen();
  });

  test('a web shortcut waits for the delay of the app that opens it', async () => {
    const app = await renderWithDelayedApp('Browser');

    expect(await launchShortcut(app, WEB_SHORTCUT)).toBeNull();
    expect(screen.getByText('Still want Browser?')).toBeOnTheScreen();
  });

  test('a call never waits', async () => {
    const app = await renderWithDelayedApp('Phone');

    expect((await launchShortcut(app, CALL_SHORTCUT))?.label).toBe('Phone');
  });

  test("another app's delay does not apply to a chat shortcut", async () => {
    const app = await renderWithDelayedApp('Browser');

    expect((await launchShortcut(app, CHAT_SHORTCUT))?.label).toBe('Chat');
  });

  test('a failed look-up of the link shows a message and opens nothing', async () => {
    const app = await renderWithDelayedApp('Chat');
    app.phone.faults.failNextCall('links.findHandlers');

    expect(await launchShortcut(app, CHAT_SHORTCUT)).toBeNull();
    expect(screen.getByText('No app can open this link')).toBeOnTheScreen();
  });
});

test('no link is looked up at start while no app is hidden', async () => {
  const app = await renderWithShortcuts([CHAT_SHORTCUT]);
  const initialCount = app.phone.faults.getCallCount('links.findHandlers');

  await app.restartProcess();

  expect(app.phone.faults.getCallCount('links.findHandlers')).toBe(initialCount);
});
