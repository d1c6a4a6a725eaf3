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
import { LYRICS_SERVER_URL } from '../../lyrics.fake';
import { APPS, withAppEntry, type Simulation, type Step } from './Simulation';

/** A persisted slice changes at once, and counts as saved unless a storage problem is shown. */
async function waitForPersistence({ phone, getState }: Simulation): Promise<boolean> {
  await jest.advanceTimersByTimeAsync(0);
  return phone.isProcessAlive() && selectStorageIssues(getState()).length === 0;
}

/** With both copies of the hidden set lost, the correct passkey lists every app again. */
async function unlockVault({ dispatch, getState, facts }: Simulation): Promise<boolean> {
  if ((await dispatch(checkPasskey(SAMPLE_PASSKEY))) !== 'correct') return false;
  if (selectIsHiddenSetLost(getState())) facts.removeFactsOfKinds(['hidden']);
  await dispatch(recoverLostHiddenSet());
  return true;
}

const hideApp = withAppEntry(({ dispatch, getState, facts }, entry) => {
  if (selectIsHiddenSetLost(getState())) return;
  const fact = { kind: 'hidden', name: entry.label, value: true } as const;
  return facts.recordFact(fact, dispatch(hidePackage(entry)));
});

export const USER_ACTIONS = {
  typeAppCode({ pickItem, typeDigits }) {
    typeDigits(getT9Code(pickItem(APPS).name).slice(0, pickItem([1, 2, 3])));
  },
  pressKey: ({ dispatch, pickItem }) =>
    dispatch(pressHomeKey(pickItem(['ok', 'backspace', '0', '7']))),
  pressHome({ phone }) {
    phone.screenLock.setLocked(false);
    phone.window.pressHome();
  },
  pressBack: ({ phone }) => phone.window.pressBack(),
  openScreen({ openRoute, pickItem }) {
    openRoute({
      name: pickItem(['widgetCenter', 'quickGlance', 'pomodoro', 'lyrics', 'settings']),
    });
  },
  lockScreen: ({ dispatch }) => dispatch(lockScreen()),

  renameApp: withAppEntry(({ dispatch, facts, text }, { id, label }) =>
    facts.recordFact(
      { kind: 'alias', name: label, value: text },
      dispatch(updateAppPreferences(id, { alias: text })),
    ),
  ),
  pinApp: withAppEntry(({ dispatch, facts, pickItem }, { id, label }) => {
    const slot = pickItem([0, 1, 2, 3]);
    facts.removeFacts(({ kind, value }) => kind === 'pin' && value === slot);
    return facts.recordFact({ kind: 'pin', name: label, value: slot }, dispatch(pinItem(id, slot)));
  }),
  hideApp,
  unhideApp: withAppEntry(({ dispatch, facts }, entry) => {
    facts.removeFacts(({ kind, name }) => kind === 'hidden' && name === entry.label);
    return dispatch(unhidePackage(entry));
  }),
  unlockVault,

  createFolder: ({ dispatch, facts, text }) =>
    facts.recordFact(
      { kind: 'folder', name: text, value: true },
      dispatch(createFolder(text)).then((folderId) => folderId !== null),
    ),
  moveAppToFolder: withAppEntry(({ dispatch, getState, pickItem }, { id }) =>
    dispatch(moveAppToFolder(id, pickItem([null, ...selectFolders(getState())])?.id ?? null)),
  ),
  deleteFolder({ dispatch, getState, facts }) {
    const [folder] = selectFolders(getState());
    if (!folder) return;
    const fact = { kind: 'folder', name: folder.name, value: false } as const;
    return facts.recordFact(fact, dispatch(deleteItem(folder.id)));
  },
  createShortcut({ dispatch, facts, pickItem, text }) {
    const fields = pickItem([
      { type: 'call', target: '+442079460000' },
      { type: 'chat', target: 'chat:office' },
      { type: 'web', target: 'https://example.com' },
    ] as const);
    return facts.recordFact(
      { kind: 'shortcut', name: text, value: true },
      dispatch(saveShortcut(null, { ...fields, label: text })).then((result) => result === 'saved'),
    );
  },
  addTodo: ({ dispatch, facts, text }) =>
    facts.recordFact(
      { kind: 'todo', name: text, value: true },
      dispatch(addTodo({ text, dueDate: '2027-01-10' })),
    ),
  deleteTodo({ dispatch, getState, facts }) {
    const [todo] = getState().todos;
    facts.removeFacts(({ name }) => name === todo?.text);
    return todo && dispatch(deleteTodo(todo));
  },
  async addWidget({ phone, dispatch, getState, facts }) {
    const adding = dispatch(addWidget(null));
    await jest.advanceTimersByTimeAsync(0);
    const answer = phone.dialogs.getOpenDialog()?.options[0]?.answer;
    if (answer !== undefined) phone.dialogs.answerDialog(answer);
    await adding;
    const widget = selectStacks(getState()).at(-1)?.widgets[0];
    if (widget) await facts.recordFact({ kind: 'widget', name: widget.id, value: true }, true);
  },
  resetUsage: ({ dispatch }) => dispatch(resetUsage()),
  dismissNotifications: ({ dispatch }) => dispatch(dismissVisibleNotifications()),
  controlTimer: ({ dispatch, pickItem }) =>
    dispatch(controlTimer(pickItem(['start', 'pause', 'skip', 'reset']))),

  changeSetting(simulation) {
    const { dispatch, facts, pickItem } = simulation;
    const [name, value] = pickItem([
      ['theme', pickItem(THEME_NAMES)],
      ['quickOpen', pickItem([true, false])],
      ['learning', pickItem([true, false])],
    ] as const);
    dispatch(settingsChanged({ [name]: value }));
    return facts.recordFact({ kind: 'setting', name, value }, waitForPersistence(simulation));
  },
  allowMediaApp: withAppEntry(({ dispatch }, { packageName }) =>
    dispatch(mediaAppToggled({ packageName, isAllowed: true })),
  ),
  setLyricsServer: ({ dispatch, pickItem }) =>
    dispatch(saveLyricsServer(pickItem([LYRICS_SERVER_URL, '']))),
  async buyLifetime(simulation) {
    simulation.isStoreContactAllowed = true;
    await simulation.dispatch(purchasePlan('lifetime'));
    if (!simulation.phone.isProcessAlive()) return;
    if (simulation.getState().entitlement.status !== 'lifetime') return;
    const fact = { kind: 'entitlement', name: 'status', value: 'lifetime' } as const;
    await simulation.facts.recordFact(fact, waitForPersistence(simulation));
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
    facts.removeFactsOfKinds(['alias', 'pin', 'folder', 'shortcut', 'setting']);
    await dispatch(applyBackup());
  },
} satisfies Record<string, Step>;
