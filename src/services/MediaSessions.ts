import type { Unsubscribe } from './Unsubscribe';

/** A media session of the personal profile. */
export interface MediaSession {
  packageName: string;
  title: string;
  artist: string;
  durationMs: number | null;
  playbackState: 'playing' | 'buffering' | 'paused' | 'stopped';
  /** The position at `positionUpdatedAtElapsedMs`, or null when the player reports none. */
  positionMs: number | null;
  /** On the clock of `SystemClock.getMonotonicTime`. */
  positionUpdatedAtElapsedMs: number;
  playbackSpeed: number;
  canSkipToNext: boolean;
}

export type MediaCommand = 'play' | 'pause' | 'next';

export interface MediaSessions {
  /** In the system's priority order. Empty without notification access. */
  getSessions(): Promise<MediaSession[]>;
  sendCommand(packageName: string, command: MediaCommand): Promise<void>;
  /** Emits the whole list on each change, and when notification access is granted or revoked. */
  subscribe(listener: (sessions: MediaSession[]) => void): Unsubscribe;
}
