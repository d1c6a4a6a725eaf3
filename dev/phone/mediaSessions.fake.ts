import type { MediaSession, MediaSessions } from '../../src/services/MediaSessions';
import { ServiceError } from '../../src/services/ServiceError';
import type { FakeNotificationListener } from './notificationListener.fake';
import type { PackageManager } from './packageManager';
import type { FakePermissions } from './permissions.fake';
import { createEmitter, type PhoneContext } from './PhoneContext';
import { getNextTrack, SAMPLE_TRACKS } from './samples/tracks';
import type { FakeSystemClock } from './systemClock.fake';

export type SessionUpdate = Partial<
  Omit<MediaSession, 'packageName' | 'positionUpdatedAtElapsedMs'>
>;

const getNotificationKey = (packageName: string) => `0|${packageName}|media`;

export function createFakeMediaSessions(
  context: PhoneContext,
  packages: PackageManager,
  permissions: FakePermissions,
  notifications: FakeNotificationListener,
  clock: FakeSystemClock,
) {
  const changes = createEmitter<MediaSession[]>();
  const state = context.createState('media', { sessions: [] as MediaSession[] });

  const hasAccess = () => permissions.controls.isGranted('notificationAccess');
  const getVisibleSessions = () => (hasAccess() ? state.sessions : []);
  const getPackageName = (appName: string) => packages.getPackage(appName).packageName;
  const findSession = (packageName: string) =>
    state.sessions.find((session) => session.packageName === packageName);
  const listOtherSessions = (packageName: string) =>
    state.sessions.filter((session) => session.packageName !== packageName);

  function setSessions(sessions: MediaSession[]): void {
    context.updateState(state, { sessions });
    if (hasAccess()) changes.emit(sessions);
  }

  function getPositionMs(session: MediaSession): number | null {
    if (session.positionMs === null || session.playbackState !== 'playing') {
      return session.positionMs;
    }
    const elapsedMs = clock.controls.getElapsedMs() - session.positionUpdatedAtElapsedMs;
    const positionMs = session.positionMs + elapsedMs * session.playbackSpeed;
    return Math.min(positionMs, session.durationMs ?? Infinity);
  }

  /** The session that changed last has the highest priority. */
  function publishSession(session: MediaSession, update: SessionUpdate): void {
    const published = {
      ...session,
      positionMs: getPositionMs(session),
      positionUpdatedAtElapsedMs: clock.controls.getElapsedMs(),
      ...update,
    };
    setSessions([published, ...listOtherSessions(session.packageName)]);
  }

  function getSession(packageName: string): MediaSession {
    const session = findSession(packageName);
    if (!session) throw new ServiceError('NOT_FOUND', `${packageName} has no media session`);
    return session;
  }

  function removeSession(packageName: string): void {
    setSessions(listOtherSessions(packageName));
    notifications.controls.removeNotification(getNotificationKey(packageName));
  }

  permissions.subscribe((name) => {
    if (name === 'notificationAccess') changes.emit(getVisibleSessions());
  });
  packages.subscribe((event) => {
    if (event.type === 'packageRemoved') removeSession(event.packageName);
  });

  const service: MediaSessions = {
    getSessions: async () => getVisibleSessions(),

    async sendCommand(packageName, command) {
      if (!hasAccess()) throw new ServiceError('PERMISSION_DENIED', 'No notification access');
      const session = getSession(packageName);
      if (command !== 'next') {
        publishSession(session, { playbackState: command === 'play' ? 'playing' : 'paused' });
      } else if (session.canSkipToNext) {
        publishSession(session, { ...getNextTrack(session.title), positionMs: 0 });
      }
    },

    subscribe: changes.subscribe,
  };

  const controls = {
    findSession: (appName: string) => findSession(getPackageName(appName)),
    getPositionMs: (appName: string) => getPositionMs(getSession(getPackageName(appName))),

    /** Plays the first sample track unless `track` says otherwise, and posts a media notification. */
    startPlayback(appName: string, track: SessionUpdate = {}): void {
      const packageName = getPackageName(appName);
      const session: MediaSession = {
        packageName,
        ...SAMPLE_TRACKS[0],
        playbackState: 'playing',
        positionMs: 0,
        positionUpdatedAtElapsedMs: clock.controls.getElapsedMs(),
        playbackSpeed: 1,
        canSkipToNext: true,
        ...track,
      };
      publishSession(session, {});
      notifications.controls.postNotification(appName, {
        key: getNotificationKey(packageName),
        title: session.title,
        text: session.artist,
        isMedia: true,
      });
    },

    /** Seeks (`positionMs`), pauses (`playbackState`), or changes the speed or the track. */
    updatePlayback: (appName: string, update: SessionUpdate) =>
      publishSession(getSession(getPackageName(appName)), update),

    stopPlayback: (appName: string) => removeSession(getPackageName(appName)),
  };

  return { service, controls, clearSessions: () => setSessions([]) };
}
