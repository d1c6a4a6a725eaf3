import type { LyricsSourceFactory } from '../src/services/LyricsSource';
import { ServiceError } from '../src/services/ServiceError';

export const LYRICS_SERVER_URL = 'https://lyrics.example.com';

export const SAMPLE_LRC = [
  '[00:12.40]First line of the song',
  '[00:24.00]Second line, a little higher',
  '[00:31.50]The kettle sings, the window glows',
  '[00:38.20]And down the street the morning goes',
  '[00:45.00]',
  '[00:52.86][01:35.37]Take it slow, take it slow',
  '[00:59.10][01:41.60]There is nowhere else to go',
  '[01:08.00]The boats come in, the gulls go out',
  '[01:15.30]Nothing here to rush about',
  '[01:22.70]One more cup and one more page',
  '[01:50.00]Last line of the song',
].join('\n');

/** `failure` stands for a timeout, an offline device or a refusal. */
export const LYRICS_MODES = ['match', 'noMatch', 'failure'] as const;
type LyricsMode = (typeof LYRICS_MODES)[number];

export interface LyricsReply {
  mode: LyricsMode;
  lrc: string;
  delayMs: number;
}

export interface LyricsRequest {
  serverUrl: string;
  title: string;
  artist: string;
  durationMs: number | null;
}

export function createFakeLyrics() {
  const requests: LyricsRequest[] = [];
  let reply: LyricsReply = { mode: 'match', lrc: SAMPLE_LRC, delayMs: 0 };

  const createSource: LyricsSourceFactory = (serverUrl) => ({
    async find(title, artist, durationMs) {
      requests.push({ serverUrl, title, artist, durationMs });
      const { mode, lrc, delayMs } = reply;
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (mode === 'failure') throw new ServiceError('UNAVAILABLE', `${serverUrl} did not reply`);
      return mode === 'match' ? lrc : null;
    },
  });

  const controls = {
    listRequests: (): readonly LyricsRequest[] => [...requests],
    getReply: () => reply,

    /** Applies to later requests: one that is in flight keeps the reply that it started with. */
    setReply(update: Partial<LyricsReply>): void {
      reply = { ...reply, ...update };
    },
  };

  return { createSource, controls };
}
