import type { Unsubscribe } from '../../services/Unsubscribe';
import type { EffectScope } from '../../store/createEffectScope';
import type { RootState } from '../../store/types';
import { runDetached } from '../../utils/logError';
import { subscribeToResult } from '../../utils/subscribeToResult';
import { selectTopScreenKey } from '../navigation/navigationSlice';
import { selectShouldSubscribeToListener } from '../notifications/notificationsSelectors';
import { selectIsOnboarding } from '../onboarding/onboardingSlice';
import { selectHasNotificationAccess } from '../permissions/permissionsSlice';
import { mediaOfferEnded } from '../settings/settingsSlice';
import { selectIsForeground } from '../system/systemSlice';
import { createCachedLyricsSource } from './cachedLyricsSource';
import {
  selectLyricLines,
  selectLyricsServerUrl,
  selectNowPlaying,
  selectOfferedApp,
  selectTrackKey,
} from './mediaSelectors';
import { lyricsLoaded, sessionsChanged } from './mediaSlice';
import { parseLrc } from './parseLrc';

function subscribeToSessions({ dispatch, services: { mediaSessions } }: EffectScope): Unsubscribe {
  let isSnapshotNeeded = true;
  const unsubscribe = mediaSessions.subscribe((sessions) => {
    isSnapshotNeeded = false;
    dispatch(sessionsChanged(sessions));
  });
  const reading = mediaSessions.getSessions().then((sessions) => {
    if (isSnapshotNeeded) dispatch(sessionsChanged(sessions));
  });
  runDetached('Reading media sessions', reading);

  return () => {
    isSnapshotNeeded = false;
    unsubscribe();
  };
}

/** The returned function drops a reply that arrives after the track has changed. */
function loadLyrics({ dispatch, getState, services }: EffectScope, trackKey: string) {
  const session = selectNowPlaying(getState())?.session;
  if (!session || selectLyricLines(getState()).length > 0) return undefined;

  const serverSource = services.createLyricsSource(selectLyricsServerUrl(getState()));
  const source = createCachedLyricsSource(serverSource, services.database, services.clock);
  const lookup = source.find(session.title, session.artist, session.durationMs);
  return subscribeToResult(lookup, (lrc) =>
    dispatch(lyricsLoaded({ trackKey, lines: parseLrc(lrc ?? '') })),
  );
}

function selectDisplayedOffer(state: RootState): string | undefined {
  const isHomeVisible =
    selectIsForeground(state) && selectTopScreenKey(state) === null && !selectIsOnboarding(state);
  return isHomeVisible ? selectOfferedApp(state)?.packageName : undefined;
}

export function startMedia(scope: EffectScope): void {
  const { dispatch, observeState } = scope;

  observeState(selectShouldSubscribeToListener, (shouldSubscribe) =>
    shouldSubscribe ? subscribeToSessions(scope) : undefined,
  );
  observeState(selectHasNotificationAccess, (hasAccess) => {
    if (!hasAccess) dispatch(sessionsChanged([]));
  });
  // A resume runs this again, which retries a lookup that failed while the phone was offline.
  observeState(
    (state) => (selectIsForeground(state) ? selectTrackKey(state) : null),
    (trackKey) => (trackKey ? loadLyrics(scope, trackKey) : undefined),
  );

  // An offer that was on screen and went unanswered is not made again.
  let previousOffer: string | undefined;
  observeState(selectDisplayedOffer, (offer) => {
    if (previousOffer) dispatch(mediaOfferEnded(previousOffer));
    previousOffer = offer;
  });
}
