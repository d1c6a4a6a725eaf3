import type { MediaSessions } from '../services/MediaSessions';
import { NativeMediaSessions } from '../specs/NativeMediaSessions';
import { callNative } from './callNative';
import { toUnsubscribe } from './toUnsubscribe';

export const mediaSessions: MediaSessions = {
  getSessions: () => callNative(() => NativeMediaSessions.getSessions()),
  sendCommand: (packageName, command) =>
    callNative(() => NativeMediaSessions.sendCommand(packageName, command)),
  subscribe: (listener) =>
    toUnsubscribe(NativeMediaSessions.onSessionsChanged(({ sessions }) => listener(sessions))),
};
