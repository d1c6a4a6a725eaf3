import { SAMPLE_PASSKEY } from '../../../dev/scenarios/samplePasskey';
import { updateAppPreferences } from '../../../src/features/apps/appsThunks';
import { exportBackup, pickBackup } from '../../../src/features/backup/backupThunks';
import { applyBackup } from '../../../src/features/backup/restoreThunks';
import { selectFolders } from '../../../src/features/folders/foldersSelectors';
import { createFolder, moveAppToFolder } from '../../../src/features/folders/foldersThunks';
import { deleteItem, pinItem, resetUsage } from '../../../src/features/library/libraryChanges';
import { saveLyricsServer } from '../../../src/features/media/mediaThunks';
import { dismissVisibleNotifications } from '../../../src/features/notifications/notificationsThunks';
import { controlTimer } from '../../../src/features/pomodoro/pomodoroThunks';
import { purchasePlan } from '../../../src/features/premium/premiumThunks';
import { pressHomeKey } from '../../../src/features/search/searchThunks';
import { getT9Code } from '../../../src/features/search/t9';
import { mediaAppToggled, settingsChanged } from '../../../src/features/settings/settingsSlice';
import { saveShortcut } from '../../../src/features/shortcuts/shortcutsThunks';
import { selectStorageIssues } from '../../../src/features/storage/storageSlice';
import { lockScreen } from '../../../src/features/system/systemThunks';
import { addTodo, deleteTodo } from '../../../src/features/todos/todosThunks';
import { hidePackage, unhidePackage } from '../../../src/features/vault/hiddenKeysThunks';
import { checkPasskey } from '../../../src/features/vault/passkeyThunks';
import { selectIsHiddenSetLost } from '../../../src/features/vault/vaultSlice';
import { recoverLostHiddenSet } from '../../../src/features/vault/vaultThunks';
import { addWidget } from '../../../src/features/widgets/addWidgetThunks';
import { selectStacks } from '../../../src/features/widgets/widgetsSelectors';
import { THEME_NAMES } from '../../../src/theme/createTheme';
import { APPS, LYRICS_SERVER_URL, withAppEntry, type Simulation, type Step } from './Simulation';

/** A persisted slice changes at once, and counts as saved unless a storage problem is shown. */
async function waitForPersistence({ phone, getState }: Simulation): Promise<boolean> {
  await jest.advanceTimersByTimeAsync(0);
  return phone.isProcessAlive() && selectStorageIssues(getState()).length === 0;
}

/** With both copies of the hidden set lost, the right passkey lists every app again. */
async function unlockVault({ dispatch, getState, facts }: Simulation): Promise<boolean> {
  if ((await dispatch(checkPasskey(SAMPLE_PASSKEY))) !== 'correct') return false;
  if (selectIsHiddenSetLost(getState())) facts.forgetKinds(['hidden']);
  await dispatch(recoverLostHiddenSet());
  return true;
}

const hideApp = withAppEntry(({ dispatch, getState, facts }, entry) => {
  if (selectIsHiddenSetLost(getState())) return;
  const fact = { kind: 'hidden', name: entry.label, value: true } as const;
  return facts.record(fact, dispatch(hidePackage(entry)));
});

export const USER_ACTIONS = {
  typeAppCode({ pick, typeDigits }) {
    typeDigits(getT9Code(pick(APPS).name).slice(0, pick([1, 2, 3])));
  },
  pressKey: ({ dispatch, pick }) => dispatch(pressHomeKey(pick(['ok', 'backspace', '0', '7']))),
  pressHome({ phone }) {
    phone.screenLock.setLocked(false);
    phone.window.pressHome();
  },
  pressBack: ({ phone }) => phone.window.pressBack(),
  openScreen({ openRoute, pick }) {
    openRoute({ name: pick(['widgetCenter', 'quickGlance', 'pomodoro', 'lyrics', 'settings']) });
  },
  lockScreen: ({ dispatch }) => dispatch(lockScreen()),

  renameApp: withAppEntry(({ dispatch, facts, text }, { id, label }) =>
    facts.record(
      { kind: 'alias', name: label, value: text },
      dispatch(updateAppPreferences(id, { alias: text })),
    ),
  ),
  pinApp: withAppEntry(({ dispatch, facts, pick }, { id, label }) => {
    const slot = pick([0, 1, 2, 3]);
    facts.forget(({ kind, value }) => kind === 'pin' && value === slot);
    return facts.record({ kind: 'pin', name: label, value: slot }, dispatch(pinItem(id, slot)));
  }),
  hideApp,
  unhideApp: withAppEntry(({ dispatch, facts }, entry) => {
    facts.forget(({ kind, name }) => kind === 'hidden' && name === entry.label);
    return dispatch(unhidePackage(entry));
  }),
  unlockVault,

  createFolder: ({ dispatch, facts, text }) =>
    facts.record(
      { kind: 'folder', name: text, value: true },
      dispatch(createFolder(text)).then((folderId) => folderId !== null),
    ),
  moveAppToFolder: withAppEntry(({ dispatch, getState, pick }, { id }) =>
    dispatch(moveAppToFolder(id, pick([null, ...selectFolders(getState())])?.id ?? null)),
  ),
  deleteFolder({ dispatch, getState, facts }) {
    const [folder] = selectFolders(getState());
    if (!folder) return;
    const fact = { kind: 'folder', name: folder.name, value: false } as const;
    return facts.record(fact, dispatch(deleteItem(folder.id)));
  },
  createShortcut({ dispatch, facts, pick, text }) {
    const fields = pick([
      { type: 'call', target: '+442079460000' },
      { type: 'chat', target: 'chat:office' },
      { type: 'web', target: 'https://example.com' },
    ] as const);
    return facts.record(
      { kind: 'shortcut', name: text, value: true },
      dispatch(saveShortcut(null, { ...fields, label: text })).then((result) => result === 'saved'),
    );
  },
  addTodo: ({ dispatch, facts, text }) =>
    facts.record(
      { kind: 'todo', name: text, value: true },
      dispatch(addTodo({ text, dueDate: '2027-01-10' })),
    ),
  deleteTodo({ dispatch, getState, facts }) {
    const [todo] = getState().todos;
    facts.forget(({ name }) => name === todo?.text);
    return todo && dispatch(deleteTodo(todo));
  },
  async addWidget({ phone, dispatch, getState, facts }) {
    const adding = dispatch(addWidget(null));
    await jest.advanceTimersByTimeAsync(0);
    const answer = phone.dialogs.getOpenDialog()?.options[0]?.answer;
    if (answer !== undefined) phone.dialogs.answerDialog(answer);
    await adding;
    const widget = selectStacks(getState()).at(-1)?.widgets[0];
    if (widget) await facts.record({ kind: 'widget', name: widget.id, value: true }, true);
  },
  resetUsage: ({ dispatch }) => dispatch(resetUsage()),
  dismissNotifications: ({ dispatch }) => dispatch(dismissVisibleNotifications()),
  controlTimer: ({ dispatch, pick }) =>
    dispatch(controlTimer(pick(['start', 'pause', 'skip', 'reset']))),

  changeSetting(simulation) {
    const { dispatch, facts, pick } = simulation;
    const [name, value] = pick([
      ['theme', pick(THEME_NAMES)],
      ['quickOpen', pick([true, false])],
      ['learning', pick([true, false])],
    ] as const);
    dispatch(settingsChanged({ [name]: value }));
    return facts.record({ kind: 'setting', name, value }, waitForPersistence(simulation));
  },
  allowMediaApp: withAppEntry(({ dispatch }, { packageName }) =>
    dispatch(mediaAppToggled({ packageName, isAllowed: true })),
  ),
  setLyricsServer: ({ dispatch, pick }) =>
    dispatch(saveLyricsServer(pick([LYRICS_SERVER_URL, '']))),
  async buyLifetime(simulation) {
    simulation.isStoreContactAllowed = true;
    await simulation.dispatch(purchasePlan('lifetime'));
    if (!simulation.phone.isProcessAlive()) return;
    if (simulation.getState().entitlement.status !== 'lifetime') return;
    const fact = { kind: 'entitlement', name: 'status', value: 'lifetime' } as const;
    await simulation.facts.record(fact, waitForPersistence(simulation));
  },

  async exportBackup(simulation) {
    if (!(await unlockVault(simulation))) return;
    simulation.phone.dialogs.queueAnswer('saveDocument', 'confirm');
    await simulation.dispatch(exportBackup());
  },
  async restoreBackup(simulation) {
    const { phone, dispatch, getState, facts } = simulation;
    const [document] = phone.documents.listDocuments();
    if (!document || !(await unlockVault(simulation))) return;
    phone.dialogs.queueAnswer('openDocument', document.name);
    await dispatch(pickBackup());
    const { stage } = getState().backup;
    if (stage.name === 'invalid') expect(stage.problem).toEqual({ reason: 'unreadable' });
    facts.forgetKinds(['alias', 'pin', 'folder', 'shortcut', 'setting']);
    await dispatch(applyBackup());
  },
} satisfies Record<string, Step>;
