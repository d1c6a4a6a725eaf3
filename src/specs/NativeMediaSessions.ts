import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type MediaSession = {
  packageName: string;
  title: string;
  artist: string;
  durationMs: number | null;
  playbackState: 'playing' | 'buffering' | 'paused' | 'stopped';
  positionMs: number | null;
  positionUpdatedAtElapsedMs: number;
  playbackSpeed: number;
  canSkipToNext: boolean;
};

type SessionsEvent = { sessions: MediaSession[] };

export interface Spec extends TurboModule {
  getSessions(): Promise<MediaSession[]>;
  sendCommand(packageName: string, command: 'play' | 'pause' | 'next'): Promise<void>;
  readonly onSessionsChanged: CodegenTypes.EventEmitter<SessionsEvent>;
}

export const NativeMediaSessions = TurboModuleRegistry.getEnforcing<Spec>('NinekeyMediaSessions');
