import { updateAppPreferences } from '../../src/features/apps/appsThunks';
import { createFolder } from '../../src/features/folders/foldersThunks';
import { pinItem } from '../../src/features/library/libraryChanges';
import { usageRecorded } from '../../src/features/library/librarySlice';
import { selectVisibleItems } from '../../src/features/library/librarySelectors';
import { upsertUsage } from '../../src/features/library/librarySql';
import { onboardingSkipped } from '../../src/features/onboarding/onboardingSlice';
import { purchasePlan } from '../../src/features/premium/premiumThunks';
import { mediaAppToggled, settingsChanged } from '../../src/features/settings/settingsSlice';
import type { ShortcutFields } from '../../src/features/shortcuts/shortcut';
import { saveShortcut } from '../../src/features/shortcuts/shortcutsThunks';
import { commitChange } from '../../src/features/storage/commitChange';
import { addTodo, toggleTodo } from '../../src/features/todos/todosThunks';
import { addWidget } from '../../src/features/widgets/addWidgetThunks';
import { selectStacks } from '../../src/features/widgets/widgetsSelectors';
import type { PermissionName } from '../../src/services/Permissions';
import { getLocalDate } from '../../src/utils/dateTime';
import type { LauncherDriver } from '../launcherDriver';
import { SAMPLE_NOTIFICATIONS } from '../phone/samples/notifications';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const FIRST_LYRIC_POSITION_MS = 12_500;

const PINNED_APP_NAMES = ['Phone', 'Messages', 'Camera', 'Maps'];
const FOLDERS = {
  Basics: ['Clock', 'Contacts', 'Files', 'Notes', 'Weather'],
  Travel: ['Flights', 'Hotels', 'Taxi', 'Trains'],
};
const SHORTCUTS: ShortcutFields[] = [
  { type: 'call', label: 'Call home', target: '+442079460000' },
  { type: 'chat', label: 'Office chat', target: 'whatsapp://send?phone=447700900123' },
  { type: 'web', label: 'Recipes', target: 'https://recipes.example.com' },
];
const APP_LAUNCH_COUNTS = {
  Messages: 64,
  Camera: 31,
  Calendar: 24,
  Maps: 22,
  Music: 19,
  Bank: 14,
  Video: 12,
  Calculator: 9,
};
const OTHER_LAUNCH_COUNTS = { 'Call home': 11, Basics: 4 };

/** The id of the shortcut or folder labelled `label`. For an app, use `getAppEntry`. */
export function getItemId({ getState }: LauncherDriver, label: string): string {
  const item = selectVisibleItems(getState()).find((candidate) => candidate.label === label);
  if (!item) throw new Error(`No visible item has the label "${label}"`);
  return item.id;
}

/** Home after onboarding, with nothing set up. */
export function setUpFreshInstall({ dispatch }: LauncherDriver): void {
  dispatch(onboardingSkipped());
}

export function revokePermission({ phone }: LauncherDriver, name: PermissionName): void {
  phone.window.runInBackground(() => phone.permissions.setGranted(name, false));
}

export async function enableMonochrome({ dispatch }: LauncherDriver): Promise<void> {
  await dispatch(purchasePlan('lifetime'));
  dispatch(settingsChanged({ theme: 'monochrome' }));
}

/** Adds the sample widget `label` to the stack at `stackIndex`, or in a new stack. */
export async function placeWidget(driver: LauncherDriver, label: string, stackIndex?: number) {
  const stack = stackIndex === undefined ? undefined : selectStacks(driver.getState())[stackIndex];
  driver.phone.dialogs.queueAnswer('widgetPicker', label);
  await driver.dispatch(addWidget(stack?.id ?? null));
}

async function addLibraryItems({ dispatch, getAppEntry }: LauncherDriver): Promise<void> {
  for (const [slot, name] of PINNED_APP_NAMES.entries()) {
    await dispatch(pinItem(getAppEntry(name).id, slot));
  }
  for (const shortcut of SHORTCUTS) await dispatch(saveShortcut(null, shortcut));
  for (const [folderName, appNames] of Object.entries(FOLDERS)) {
    const folderId = await dispatch(createFolder(folderName));
    for (const name of appNames) {
      await dispatch(updateAppPreferences(getAppEntry(name).id, { folderId }));
    }
  }
  await dispatch(updateAppPreferences(getAppEntry('Video').id, { launchDelaySec: 5 }));
}

async function addUsage(driver: LauncherDriver): Promise<void> {
  function storeUsage(itemId: string, launchCount: number) {
    const usage = { launchCount, lastLaunchedAt: driver.phone.clock.getNowMs() - 12 * MINUTE_MS };
    const statements = [upsertUsage(itemId, usage)];
    return driver.dispatch(
      commitChange(() => ({ statements, action: usageRecorded({ itemId, usage }) })),
    );
  }

  for (const [name, launchCount] of Object.entries(APP_LAUNCH_COUNTS)) {
    await storeUsage(driver.getAppEntry(name).id, launchCount);
  }
  for (const [label, launchCount] of Object.entries(OTHER_LAUNCH_COUNTS)) {
    await storeUsage(getItemId(driver, label), launchCount);
  }
}

async function addTodos({ phone, dispatch, getState }: LauncherDriver): Promise<void> {
  const getDate = (dayOffset: number) =>
    getLocalDate(phone.clock.getNowMs() + dayOffset * DAY_MS, phone.clock.getTimeFormat().timeZone);

  await dispatch(addTodo({ text: 'Water the plants', dueDate: getDate(0) }));
  for (const { id } of getState().todos) await dispatch(toggleTodo(id));
  await dispatch(addTodo({ text: 'Send the invoice', dueDate: getDate(-1) }));
  await dispatch(addTodo({ text: 'Book the dentist', dueDate: getDate(0) }));
  await dispatch(addTodo({ text: 'Return the library books', dueDate: getDate(3) }));
}

function playMusic({ phone, dispatch }: LauncherDriver): void {
  const { packageName } = phone.apps.getApp('Music');
  dispatch(mediaAppToggled({ packageName, isAllowed: true }));
  dispatch(settingsChanged({ lyricsServerUrl: 'https://lyrics.example.com' }));
  phone.media.startPlayback('Music', { positionMs: FIRST_LYRIC_POSITION_MS });
}

/** A free user's phone after some weeks: pins, shortcuts, folders, to-dos, widgets and music. */
export async function setUpLivedIn(driver: LauncherDriver): Promise<void> {
  await addLibraryItems(driver);
  await addUsage(driver);
  await addTodos(driver);
  await placeWidget(driver, 'Forecast');
  await placeWidget(driver, 'Steps', 0);
  await placeWidget(driver, 'Next event');
  for (const { appName, ...fields } of SAMPLE_NOTIFICATIONS.slice(0, 3)) {
    driver.phone.notifications.postNotification(appName, fields);
  }
  playMusic(driver);
  // Last, so that Home renders once and not after each step above.
  setUpFreshInstall(driver);
}
