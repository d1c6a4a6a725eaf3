import { screen } from '@testing-library/react-native';
import type { ReactTestRendererNode } from 'react-test-renderer';

import type { AppDefinition } from '../../dev/phone/packageManager';
import { addSampleWidget, getItemId } from '../../dev/scenarios/baseStates';
import { updateAppPreferences } from '../../src/features/apps/appsThunks';
import { createFolder } from '../../src/features/folders/foldersThunks';
import { pinItem } from '../../src/features/library/libraryChanges';
import { selectTopLayer } from '../../src/features/navigation/navigationSlice';
import type { Route, RouteName } from '../../src/features/navigation/routes';
import { mediaAppToggled, settingsChanged } from '../../src/features/settings/settingsSlice';
import { saveShortcut } from '../../src/features/shortcuts/shortcutsThunks';
import { addTodo } from '../../src/features/todos/todosThunks';
import { setPasskey } from '../../src/features/vault/passkeyThunks';
import { renderLauncher, type RenderedLauncher } from '../renderLauncher';
import { runAndFlushNotifications } from './support/notifications';
import { arrangeHiddenApp, openVault, PASSKEY, renderWithHiddenApp } from './support/vault';

const OTHER_APPS: AppDefinition[] = [
  { name: 'Calendar' },
  { name: 'Music' },
  { name: 'Browser', linkPrefixes: ['https://'] },
];
const HIDDEN_APP: AppDefinition = { name: 'Bank', glyph: 'Landmark', linkPrefixes: ['tg:'] };
/** The app's alias, notification, track, widget and chat shortcut. */
const HIDDEN_TEXTS = ['Assets', 'Payment received', 'Market report', 'Current account', 'Adviser'];

const VISIBLE_PROPS = ['aria-label', 'accessibilityLabel', 'accessibilityHint', 'value', 'source'];

/** Every route but the two that only the unlocked vault opens. */
type PublicRoutes = {
  [Name in Exclude<RouteName, 'vault' | 'vaultAppPicker'>]: Omit<
    Extract<Route, { name: Name }>,
    'name'
  >;
};

/** The return type makes the compiler require an entry for each new route. */
function getRouteParameters(app: RenderedLauncher): PublicRoutes {
  const appId = app.getAppEntry('Calendar').id;
  const folderId = getItemId(app, 'Basics');
  return {
    about: {},
    allApps: {},
    backup: {},
    deleteItem: { itemId: folderId },
    discardChanges: {},
    exportWarning: {},
    folderAppPicker: { folderId },
    folderChooser: { appId },
    folderContent: { folderId },
    folderEditor: { folderId },
    folders: {},
    itemActions: { itemId: appId },
    launchCountdown: { appId },
    launchDelay: { appId },
    licenses: {},
    lyrics: {},
    mediaAppPicker: {},
    mediaFilter: {},
    menu: {},
    newFolder: { appId },
    notificationCenter: {},
    offerBiometrics: {},
    passkey: { intent: { type: 'openVault' } },
    paywall: {},
    permission: { permission: 'notificationAccess' },
    pomodoro: {},
    pomodoroSettings: {},
    premiumOption: { option: 'labelSize' },
    quickGlance: {},
    renameApp: { appId },
    renameFolder: { folderId },
    resetUsage: {},
    resetVault: {},
    restrictedSettings: {},
    settings: {},
    shortcutForm: { shortcutId: getItemId(app, 'Recipes') },
    shortcuts: {},
    storageIssues: {},
    todoEditor: { todoId: app.getState().todos[0]?.id ?? '' },
    widgetCenter: {},
    widgetProviderPicker: { stackId: null },
  };
}

function playMusic({ phone, dispatch }: RenderedLauncher, appName: string, title: string): void {
  const { packageName } = phone.apps.getApp(appName);
  dispatch(mediaAppToggled({ packageName, isAllowed: true }));
  phone.media.startPlayback(appName, { title });
}

async function setUpOtherApps(app: RenderedLauncher): Promise<void> {
  const { phone, dispatch, getAppEntry } = app;
  const folderId = await dispatch(createFolder('Basics'));
  await dispatch(updateAppPreferences(getAppEntry('Calendar').id, { folderId }));
  await dispatch(pinItem(getItemId(app, 'Basics'), 0));
  await dispatch(
    saveShortcut(null, { type: 'web', label: 'Recipes', target: 'https://a.example' }),
  );
  await dispatch(addTodo({ text: 'Water the plants', dueDate: '2027-01-10' }));
  await dispatch(setPasskey(PASSKEY));
  await addSampleWidget(app, 'Next event');
  phone.notifications.postNotification('Calendar', { title: 'Design review' });
  playMusic(app, 'Music', 'Slow Morning');
}

async function setUpHiddenApp(app: RenderedLauncher): Promise<void> {
  const { phone, dispatch, getAppEntry } = app;
  const appId = getAppEntry('Bank').id;
  const folderId = getItemId(app, 'Basics');
  await dispatch(updateAppPreferences(appId, { folderId, alias: 'Assets' }));
  await dispatch(pinItem(appId, 1));
  await dispatch(saveShortcut(null, { type: 'chat', label: 'Adviser', target: 'tg://adviser' }));
  await dispatch(pinItem(getItemId(app, 'Adviser'), 2));
  await addSampleWidget(app, 'Balance', 0);
  await addSampleWidget(app, 'Balance');
  phone.notifications.postNotification('Bank', { title: 'Payment received' });
  playMusic(app, 'Bank', 'Market report');
}

/** The texts, accessible names and images of `node`, in order. */
function listContent(node: ReactTestRendererNode): string[] {
  if (typeof node === 'string') return [node];
  const values = VISIBLE_PROPS.flatMap((name) => JSON.stringify(node.props[name]) ?? []);
  return [...values, ...(node.children ?? []).flatMap(listContent)];
}

function getScreenContent(): string[] {
  return [screen.toJSON() ?? []].flat().flatMap(listContent);
}

/** The content of Home, of a search that matches the hidden app, and of every public route. */
async function visitEveryRoute(app: RenderedLauncher): Promise<Record<string, string[]>> {
  const contentByView: Record<string, string[]> = { home: getScreenContent() };
  await app.pressDigits('2');
  contentByView.search = getScreenContent();

  for (const [name, parameters] of Object.entries(getRouteParameters(app))) {
    await app.pressHome();
    await app.openRoute({ name, ...parameters } as Route);
    expect(selectTopLayer(app.getState())?.route.name).toBe(name);
    contentByView[name] = getScreenContent();
  }
  await app.pressHome();
  return contentByView;
}

async function renderWithAppToHide() {
  const app = await renderLauncher({ apps: [...OTHER_APPS, HIDDEN_APP] });
  await runAndFlushNotifications(app, () => setUpOtherApps(app));
  await runAndFlushNotifications(app, () => setUpHiddenApp(app));
  return app;
}

/** The test renders every route on each of two phones. */
const ALL_ROUTES_TIMEOUT_MS = 180_000;

test(
  'with an app hidden, every screen and sheet is as on a phone that never had the app',
  async () => {
    const referenceApp = await renderLauncher({ apps: OTHER_APPS });
    await runAndFlushNotifications(referenceApp, () => setUpOtherApps(referenceApp));
    const expectedContent = await visitEveryRoute(referenceApp);
    await referenceApp.runAction(referenceApp.phone.killProcess);

    const app = await renderWithAppToHide();
    await arrangeHiddenApp(app, 'Bank');
    await runAndFlushNotifications(app, () =>
      app.phone.notifications.postNotification('Bank', { title: 'Card used' }),
    );

    expect(await visitEveryRoute(app)).toEqual(expectedContent);
  },
  ALL_ROUTES_TIMEOUT_MS,
);

test('unhiding restores the alias, pins, notification, player, widget and shortcut', async () => {
  const app = await renderWithAppToHide();
  await arrangeHiddenApp(app, 'Bank');
  await openVault(app);

  await app.pressButton('Unhide Assets');
  await app.pressHome();
  await app.openRoute({ name: 'notificationCenter' });
  await app.openRoute({ name: 'widgetCenter' });

  const content = getScreenContent().join();
  expect(HIDDEN_TEXTS.filter((text) => !content.includes(text))).toEqual([]);
});

test('Quick Open does not launch a hidden app', async () => {
  const app = await renderWithHiddenApp();
  await app.runAction(() => app.dispatch(settingsChanged({ quickOpen: true })));

  await app.pressDigits('342');
  await app.advanceTime(1000);

  expect(app.phone.window.getOpenedApp()).toBeNull();
});

test("a failed launch from the vault leaves no app's name on Home", async () => {
  const app = await renderWithHiddenApp();
  await openVault(app);
  app.phone.faults.failNextCall('appCatalog.launchApp');

  await app.pressButton('Diary');
  await app.pressBack();

  expect(getScreenContent().join()).not.toContain('Diary');
});
