import axios, { type AxiosProgressEvent } from 'axios';
import { z } from 'zod';

import { SECOND_MS } from '../constants/time';
import type { LyricsSource } from '../services/LyricsSource';
import { ServiceError } from '../services/ServiceError';
import { parseJson } from '../utils/parseJson';

const TIMEOUT_MS = 5000;
const MAX_REPLY_BYTES = 256 * 1024;
/** The protocol accepts a duration of 1 to 3,600 seconds. */
const MAX_DURATION_SEC = 3600;

const trackSchema = z.object({
  syncedLyrics: z.string().nullable(),
  instrumental: z.boolean().optional(),
});
/** Distinguishes the protocol's "no match" from the 404 page of a wrong address. */
const missSchema = z.object({ name: z.literal('TrackNotFound') });

function getDurationSec(durationMs: number | null): number | undefined {
  const durationSec = Math.round((durationMs ?? 0) / SECOND_MS);
  return durationSec >= 1 && durationSec <= MAX_DURATION_SEC ? durationSec : undefined;
}

/**
 * React Native never advances `loaded` for a text response, but appends each chunk to
 * `responseText`, whose length is a lower bound of the size.
 */
function getReceivedByteCount({ loaded, event }: AxiosProgressEvent): number {
  const request = (event as { target?: XMLHttpRequest } | undefined)?.target;
  return Math.max(loaded, request?.responseText.length ?? 0);
}

function createOversizeError(): ServiceError {
  return new ServiceError('DATA_CORRUPT', `The reply exceeds ${MAX_REPLY_BYTES} bytes`);
}

function parseReply(status: number, body: string): string | null {
  if (status !== 200 && status !== 404) throw new ServiceError('UNAVAILABLE', `HTTP ${status}`);
  if (new TextEncoder().encode(body).length > MAX_REPLY_BYTES) throw createOversizeError();

  const json = parseJson(body);
  if (status === 404 && missSchema.safeParse(json).success) return null;
  const track = status === 200 ? trackSchema.safeParse(json).data : undefined;
  if (!track) throw new ServiceError('DATA_CORRUPT', `The HTTP ${status} reply is not a track`);
  return track.instrumental || !track.syncedLyrics ? null : track.syncedLyrics;
}

/** A client of the `GET /api/get` protocol that docs/lyrics-server.md describes. */
export function createHttpLyricsSource(serverUrl: string, appVersion: string): LyricsSource {
  return {
    async find(title, artist, durationMs) {
      const controller = new AbortController();
      const request = axios.get<string>(`${serverUrl}/api/get`, {
        params: { track_name: title, artist_name: artist, duration: getDurationSec(durationMs) },
        headers: { 'Lrclib-Client': `Ninekey/${appVersion}` },
        timeout: TIMEOUT_MS,
        // React Native stores and sends cookies by default, which would identify the phone.
        withCredentials: false,
        responseType: 'text',
        validateStatus: () => true,
        // axios ignores `maxContentLength` on the phone, so an oversized download is aborted here.
        signal: controller.signal,
        onDownloadProgress: (progress) => {
          if (getReceivedByteCount(progress) > MAX_REPLY_BYTES) controller.abort();
        },
      });

      const { status, data } = await request.catch((error: unknown) => {
        if (controller.signal.aborted) throw createOversizeError();
        // Only the code: the error's own text can hold the address, with the title and artist.
        const code = axios.isAxiosError(error) ? error.code : undefined;
        throw new ServiceError('UNAVAILABLE', `The request failed with code ${code}`);
      });
      return parseReply(status, data);
    },
  };
}
