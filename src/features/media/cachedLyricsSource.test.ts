import { createSimulatedPhone } from '../../../dev/phone/createSimulatedPhone';
import { SAMPLE_LRC } from '../../../test/lyrics.fake';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { AppDatabase } from '../../database/AppDatabase';
import { createCachedLyricsSource } from './cachedLyricsSource';

async function createCache() {
  const phone = createSimulatedPhone();
  const { databaseFile, createLyricsSource, clock } = phone.startProcess();
  const database = new AppDatabase(databaseFile);
  await database.open();
  const serverSource = createLyricsSource('https://lyrics.example.com');
  const source = createCachedLyricsSource(serverSource, database, clock);
  return {
    phone,
    findLyrics: (title = 'Title', artist = 'Artist', durationMs: number | null = 200_000) =>
      source.find(title, artist, durationMs),
    getRequestCount: () => phone.lyrics.listRequests().length,
  };
}

test('a match is served from the cache a year later, also offline', async () => {
  const { phone, findLyrics } = await createCache();
  await findLyrics();

  phone.lyrics.setReply({ mode: 'failure' });
  phone.clock.skipTime(365 * DAY_MS);

  expect(await findLyrics()).toBe(SAMPLE_LRC);
});

test.each<[string, string, number | null, number]>([
  ['Title', 'Artist', 200_300, 1],
  ['Other', 'Artist', 200_000, 2],
  ['Title', 'Other', 200_000, 2],
  ['Title', 'Artist', 210_000, 2],
  ['Title', 'Artist', null, 2],
])('a second lookup of %s by %s, %s ms, makes %i request(s)', async (...row) => {
  const [title, artist, durationMs, requestCount] = row;
  const { findLyrics, getRequestCount } = await createCache();

  await findLyrics();
  await findLyrics(title, artist, durationMs);

  expect(getRequestCount()).toBe(requestCount);
});

test.each([
  ['is cached for 7 days', 7 * DAY_MS - MINUTE_MS, null],
  ['expires after 7 days', 7 * DAY_MS, SAMPLE_LRC],
  ['expires when the clock is set back', -DAY_MS, SAMPLE_LRC],
])('"no match" %s', async (_case, clockShiftMs, expectedLrc) => {
  const { phone, findLyrics } = await createCache();
  phone.lyrics.setReply({ mode: 'noMatch' });
  await findLyrics();

  phone.lyrics.setReply({ mode: 'match' });
  phone.clock.shiftWallClock(clockShiftMs);

  expect(await findLyrics()).toBe(expectedLrc);
});

test('a failure resolves null and is not cached', async () => {
  const { phone, findLyrics } = await createCache();
  phone.lyrics.setReply({ mode: 'failure' });
  expect(await findLyrics()).toBeNull();

  phone.lyrics.setReply({ mode: 'match' });

  expect(await findLyrics()).toBe(SAMPLE_LRC);
});

test('the 501st track evicts the first and no other', async () => {
  const { phone, findLyrics } = await createCache();
  for (let index = 0; index <= 500; index++) await findLyrics(`Track ${index}`);

  phone.lyrics.setReply({ mode: 'failure' });

  expect(await findLyrics('Track 0')).toBeNull();
  expect(await findLyrics('Track 1')).toBe(SAMPLE_LRC);
});

test('lyrics are found while the cache cannot be read or written', async () => {
  const { phone, findLyrics } = await createCache();

  phone.disk.setUnreadable('database', true);

  expect(await findLyrics()).toBe(SAMPLE_LRC);
});
