import { DAY_MS, MINUTE_MS } from '../../src/constants/time';
import { updateAppPreferences } from '../../src/features/apps/appsThunks';
import { createFolder } from '../../src/features/folders/foldersThunks';
import { pinItem } from '../../src/features/library/libraryChanges';
import { usageRecorded } from '../../src/features/library/librarySlice';
import { upsertUsage } from '../../src/features/library/librarySql';
import type { ShortcutFields } from '../../src/features/shortcuts/shortcut';
import { saveShortcut } from '../../src/features/shortcuts/shortcutsThunks';
import { commitChange } from '../../src/features/storage/commitChange';
import { addTodo, toggleTodo } from '../../src/features/todos/todosThunks';
import { getLocalDate } from '../../src/utils/dateTime';
import type { LauncherDriver } from '../launcherDriver';
import { SAMPLE_NOTIFICATIONS } from '../phone/samples/notifications';
import { addSampleWidget, getItemId, setUpFreshInstall, startMusicPlayback } from './baseStates';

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

/** A free user's phone after some weeks: pins, shortcuts, folders, to-dos, widgets and music. */
export async function setUpSampleData(driver: LauncherDriver): Promise<void> {
  await addLibraryItems(driver);
  await addUsage(driver);
  await addTodos(driver);
  await addSampleWidget(driver, 'Forecast');
  await addSampleWidget(driver, 'Steps', 0);
  await addSampleWidget(driver, 'Next event');
  for (const { appName, ...fields } of SAMPLE_NOTIFICATIONS.slice(0, 3)) {
    driver.phone.notifications.postNotification(appName, fields);
  }
  startMusicPlayback(driver);
  // Last, so that Home renders once and not after each step above.
  setUpFreshInstall(driver);
}
