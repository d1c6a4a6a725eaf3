import { DAY_MS, SECOND_MS } from '../../constants/time';
import type { Database, SqlStatement } from '../../services/Database';
import type { LyricsSource } from '../../services/LyricsSource';
import type { SystemClock } from '../../services/SystemClock';
import { logError } from '../../utils/logError';

const MISS_LIFETIME_MS = 7 * DAY_MS;
const MAX_CACHED_TRACKS = 500;

const DELETE_OLDEST_TRACKS: SqlStatement = {
  sql: `DELETE FROM lyrics_cache WHERE rowid NOT IN
          (SELECT rowid FROM lyrics_cache ORDER BY rowid DESC LIMIT ?)`,
  params: [MAX_CACHED_TRACKS],
};

export const DELETE_CACHED_TRACKS: SqlStatement = { sql: 'DELETE FROM lyrics_cache' };

type CacheKey = [title: string, artist: string, durationSec: number];

/** Adds the SQLite cache to `source`. The result never rejects: each failure resolves null. */
export function createCachedLyricsSource(
  source: LyricsSource,
  database: Database,
  clock: SystemClock,
): LyricsSource {
  const readCache = async (key: CacheKey) => {
    const nowMs = clock.getNowMs();
    try {
      // A miss dated in the future was stored under a wrong clock, and could last for years.
      const [row] = await database.queryRows<{ lrc: string | null }>({
        sql: `SELECT lrc FROM lyrics_cache
              WHERE title = ? AND artist = ? AND duration_sec = ?
                AND (lrc IS NOT NULL OR (fetched_at > ? AND fetched_at <= ?))`,
        params: [...key, nowMs - MISS_LIFETIME_MS, nowMs],
      });
      return row;
    } catch (error) {
      logError('Reading the lyrics cache', error);
      return undefined;
    }
  };

  const writeCache = (key: CacheKey, lrc: string | null) => {
    const insertion = {
      sql: `INSERT OR REPLACE INTO lyrics_cache (title, artist, duration_sec, lrc, fetched_at)
            VALUES (?, ?, ?, ?, ?)`,
      params: [...key, lrc, clock.getNowMs()],
    };
    return database
      .executeTransaction([insertion, DELETE_OLDEST_TRACKS])
      .catch((error: unknown) => logError('Writing the lyrics cache', error));
  };

  return {
    async find(title, artist, durationMs) {
      const key: CacheKey = [title, artist, Math.round((durationMs ?? 0) / SECOND_MS)];
      const cachedRow = await readCache(key);
      if (cachedRow) return cachedRow.lrc;
      try {
        const lrc = await source.find(title, artist, durationMs);
        await writeCache(key, lrc);
        return lrc;
      } catch (error) {
        logError('Looking up lyrics', error);
        return null;
      }
    },
  };
}
