export interface LyricsSource {
  /**
   * Resolves the LRC text, or null when there is no match. A source that talks to a server rejects
   * on a timeout, a network failure or a refusal, so that the cache can tell those from a miss.
   */
  find(title: string, artist: string, durationMs: number | null): Promise<string | null>;
}

export type LyricsSourceFactory = (serverUrl: string) => LyricsSource;
