import { selectVisibleApps } from '../../../src/features/apps/appsSelectors';
import {
  selectPinnedItems,
  selectVisibleItems,
} from '../../../src/features/library/librarySelectors';
import {
  selectMediaApps,
  selectNowPlaying,
  selectOfferedApp,
} from '../../../src/features/media/mediaSelectors';
import { selectVisibleNotifications } from '../../../src/features/notifications/notificationsSelectors';
import { selectResults } from '../../../src/features/search/searchSelectors';
import { selectTheme } from '../../../src/features/settings/settingsSelectors';
import {
  selectIsStoredDataLoaded,
  selectStorageIssues,
} from '../../../src/features/storage/storageSlice';
import { selectTodoGroups } from '../../../src/features/todos/todosSlice';
import { selectVisibleWidgets } from '../../../src/features/widgets/widgetsSelectors';
import type { RootState } from '../../../src/store/types';
import { LYRICS_SERVER_URL } from '../../lyrics.fake';
import type { LyricsRequest } from '../../lyrics.fake';
import { DATABASE_KINDS, readFactValue, SETTINGS_KINDS } from './facts';
import { type Simulation } from './Simulation';

const listHiddenNames = ({ facts }: Simulation) =>
  facts.listFacts(['hidden']).map(({ name }) => name);

function expectNoCrash({ getState }: Simulation): void {
  expect(selectIsStoredDataLoaded(getState())).toBe(true);
  // A selector that throws would crash the screen that reads it.
  selectTheme(getState());
  selectTodoGroups(getState());
}

/** A store that cannot be read in this process is exempt, provided that the user is told. */
function expectNothingLost({ getState, facts }: Simulation): void {
  const issues = selectStorageIssues(getState());
  const expectedFacts = facts.listFacts([
    'hidden',
    ...(issues.includes('databaseUnavailable') ? [] : DATABASE_KINDS),
    ...(issues.includes('settingsUnreadable') ? [] : SETTINGS_KINDS),
  ]);
  const actualFacts = expectedFacts.map((fact) => ({
    ...fact,
    value: readFactValue(getState(), fact),
  }));
  expect(actualFacts).toEqual(expectedFacts);
}

/** The package of everything that a screen outside the vault could show. */
function listExposedPackages(state: RootState): (string | undefined)[] {
  const items = [
    ...selectVisibleItems(state),
    ...selectPinnedItems(state),
    ...selectResults(state).map(({ item }) => item),
  ];
  const hasChatShortcut = items.some(
    (item) => item?.kind === 'shortcut' && item.shortcut.type === 'chat',
  );
  const isChatAvailable = Object.values(state.apps.entriesById).some(
    ({ label, isAvailable }) => label === 'Chat' && isAvailable,
  );
  return [
    ...items.map((item) => (item?.kind === 'app' ? item.app : undefined)),
    ...selectVisibleApps(state),
    ...selectVisibleNotifications(state),
    ...selectVisibleWidgets(state),
    ...selectMediaApps(state),
    selectNowPlaying(state)?.app,
    selectOfferedApp(state),
    hasChatShortcut && isChatAvailable ? { packageName: 'com.example.chat' } : undefined,
  ].map((packageRef) => packageRef?.packageName);
}

function expectNoHiddenAppVisible(simulation: Simulation): void {
  const exposedPackages = listExposedPackages(simulation.getState());
  for (const name of listHiddenNames(simulation)) {
    expect(exposedPackages).not.toContain(simulation.phone.apps.getApp(name).packageName);
  }
}

function expectOnlyLyricsRequests(simulation: Simulation, requests: LyricsRequest[]): void {
  expect(fetch).not.toHaveBeenCalled();
  if (!simulation.isStoreContactAllowed) expect(simulation.phone.billing.getRequestCount()).toBe(0);
  for (const { serverUrl, artist } of requests) {
    expect(serverUrl).toBe(LYRICS_SERVER_URL);
    expect(listHiddenNames(simulation)).not.toContain(artist);
  }
}

/** `lyricsRequests` are those of the last step. */
export function expectInvariants(simulation: Simulation, lyricsRequests: LyricsRequest[]): void {
  expectNoCrash(simulation);
  expectNothingLost(simulation);
  expectNoHiddenAppVisible(simulation);
  expectOnlyLyricsRequests(simulation, lyricsRequests);
}
