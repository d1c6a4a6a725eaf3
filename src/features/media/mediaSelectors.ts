import { PERSONAL_PROFILE_ID } from '../../services/AppCatalog';
import { createAppSelector } from '../../store/createAppSelector';
import type { RootState } from '../../store/types';
import { removeDuplicates } from '../../utils/collections';
import { getAppName, getPackageKey, type AppEntry } from '../apps/appEntry';
import { selectVisibleAppsByPackage } from '../apps/appsSelectors';
import { sortByLabel } from '../library/sortByLabel';
import { selectSettings } from '../settings/settingsSelectors';
import type { LyricLine } from './parseLrc';
import { isPlaying } from './playback';

export const selectMediaAllowList = (state: RootState) => selectSettings(state).mediaAllowList;
export const selectLyricsServerUrl = (state: RootState) => selectSettings(state).lyricsServerUrl;
const selectKnownPackages = (state: RootState) => selectSettings(state).knownMediaPackages;

function findApp(appsByPackage: Map<string, AppEntry>, packageName: string) {
  return appsByPackage.get(getPackageKey({ profileId: PERSONAL_PROFILE_ID, packageName }));
}

const selectVisiblePlayers = createAppSelector(
  [(state) => state.media.sessions, selectVisibleAppsByPackage],
  (sessions, appsByPackage) =>
    sessions.flatMap((session) => {
      const app = findApp(appsByPackage, session.packageName);
      return app ? [{ session, app }] : [];
    }),
);

/** The session that Home shows, with its app. */
export const selectNowPlaying = createAppSelector(
  [selectVisiblePlayers, selectMediaAllowList, (state) => state.media.pausedPackageName],
  (players, allowList, pausedPackageName) => {
    const allowedPlayers = players.filter(({ session }) => allowList.includes(session.packageName));
    return (
      allowedPlayers.find(({ session }) => isPlaying(session)) ??
      allowedPlayers.find(
        ({ session }) =>
          session.packageName === pausedPackageName && session.playbackState === 'paused',
      )
    );
  },
);

export type NowPlaying = NonNullable<ReturnType<typeof selectNowPlaying>>;

/** A playing app that Home has not offered to show yet. */
export const selectOfferedApp = createAppSelector(
  [selectVisiblePlayers, selectNowPlaying, selectMediaAllowList, selectKnownPackages],
  (players, nowPlaying, allowList, knownPackages) => {
    if (nowPlaying) return undefined;
    const answeredPackages = [...allowList, ...knownPackages];
    return players.find(
      ({ session }) => isPlaying(session) && !answeredPackages.includes(session.packageName),
    )?.app;
  },
);

/** The rows of the media filter. */
export const selectMediaApps = createAppSelector(
  [selectVisiblePlayers, selectMediaAllowList, selectKnownPackages, selectVisibleAppsByPackage],
  (players, allowList, knownPackages, appsByPackage) => {
    const playingPackages = players.map(({ session }) => session.packageName);
    const packageNames = removeDuplicates([...allowList, ...knownPackages, ...playingPackages]);
    const apps = packageNames.flatMap((packageName) => findApp(appsByPackage, packageName) ?? []);
    return sortByLabel(apps, getAppName);
  },
);

/** Identifies one lookup. Null when there is nothing to look up, or no server to ask. */
export const selectTrackKey = createAppSelector(
  [selectNowPlaying, selectLyricsServerUrl],
  (nowPlaying, serverUrl) => {
    if (!nowPlaying || serverUrl === '') return null;
    const { title, artist, durationMs } = nowPlaying.session;
    return title && artist ? JSON.stringify([serverUrl, title, artist, durationMs]) : null;
  },
);

const NO_LINES: LyricLine[] = [];

export function selectLyricLines(state: RootState): LyricLine[] {
  const { lyrics } = state.media;
  return lyrics && lyrics.trackKey === selectTrackKey(state) ? lyrics.lines : NO_LINES;
}

export function selectIsLoadingLyrics(state: RootState): boolean {
  const trackKey = selectTrackKey(state);
  return trackKey !== null && trackKey !== state.media.lyrics?.trackKey;
}
