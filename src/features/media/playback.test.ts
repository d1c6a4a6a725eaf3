import type { MediaSession } from '../../services/MediaSessions';
import { getLyricCue } from './playback';

const UPDATED_AT_MS = 1_000_000;
const LINES = [10_000, 20_000, 30_000].map((timeMs) => ({ timeMs, text: '' }));
const SESSION: MediaSession = {
  packageName: 'com.example.music',
  title: 'Title',
  artist: 'Artist',
  durationMs: 60_000,
  playbackState: 'playing',
  positionMs: 12_000,
  positionUpdatedAtElapsedMs: UPDATED_AT_MS,
  playbackSpeed: 1,
  canSkipToNext: true,
};

test.each<[string, Partial<MediaSession>, number, number, number | null]>([
  ['before the first line', { positionMs: 0 }, 0, -1, 10_000],
  ['at the exact time of a line', {}, 8000, 1, 10_000],
  ['1 ms before a line', {}, 7999, 0, 1],
  ['at double speed', { playbackSpeed: 2 }, 5000, 1, 4000],
  ['at half speed', { playbackSpeed: 0.5 }, 4000, 0, 12_000],
  ['while rewinding', { playbackSpeed: -2 }, 2000, -1, null],
  ['while paused', { playbackState: 'paused' }, 60_000, 0, null],
  ['while buffering', { playbackState: 'buffering' }, 60_000, 0, null],
  ['on the last line', {}, 20_000, 2, null],
  ['with a line after the end of the track', { durationMs: 25_000 }, 60_000, 1, null],
  ['with no duration', { durationMs: null }, 0, 0, 8000],
  ['with no position', { positionMs: null }, 0, -1, null],
])('getLyricCue %s', (_case, fields, elapsedMs, lineIndex, msUntilChange) => {
  const cue = getLyricCue(LINES, { ...SESSION, ...fields }, UPDATED_AT_MS + elapsedMs);
  expect(cue).toEqual({ value: lineIndex, msUntilChange });
});
