import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createHttpLyricsSource } from './httpLyricsSource';

const LRC = '[00:12.40]First line of the song';
const MAX_REPLY_BYTES = 256 * 1024;
const TRACK_NOT_FOUND = { name: 'TrackNotFound', message: 'No track', statusCode: 404 };

let requests: IncomingMessage[];
let sendReply: (response: ServerResponse) => void;

const server = createServer((request, response) => {
  requests.push(request);
  sendReply(response);
});

function setReply(status: number, body: unknown): void {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  sendReply = (response) => response.writeHead(status).end(text);
}

function findLyrics(title = 'Title', artist = 'Artist', durationMs: number | null = 214_400) {
  const serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/lyrics`;
  return createHttpLyricsSource(serverUrl, '1.2.3').find(title, artist, durationMs);
}

const getRequestUrl = () => new URL(requests[0]!.url!, 'http://127.0.0.1');
const getQuery = () => Object.fromEntries(getRequestUrl().searchParams);

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => {
  requests = [];
  setReply(200, { id: 1, plainLyrics: 'First line', instrumental: false, syncedLyrics: LRC });
});
afterAll(() => {
  server.closeAllConnections();
  return once(server.close(), 'close');
});

describe('request', () => {
  test('is one GET with the title, the artist and the duration in seconds', async () => {
    await findLyrics();

    expect(requests.map(({ method }) => method)).toEqual(['GET']);
    expect(getRequestUrl().pathname).toBe('/lyrics/api/get');
    expect(getQuery()).toEqual({ track_name: 'Title', artist_name: 'Artist', duration: '214' });
  });

  test('names the app and its version', async () => {
    await findLyrics();
    expect(requests[0]?.headers['lrclib-client']).toBe('Ninekey/1.2.3');
  });

  test.each(['Salt & Sea', 'Song #1?', '1 + 1 = 2', '100% [Live]', 'Звезда', '夜に駆ける 🌙'])(
    'carries "%s" unchanged',
    async (text) => {
      await findLyrics(text, text);
      expect(getQuery()).toEqual({ track_name: text, artist_name: text, duration: '214' });
    },
  );

  test.each([null, 400, 3_601_000])('omits a duration of %s ms', async (durationMs) => {
    await findLyrics('Title', 'Artist', durationMs);
    expect(getQuery()).not.toHaveProperty('duration');
  });
});

describe('reply', () => {
  test.each([LRC, '[00:01.00]夜に駆ける'])('a match resolves "%s"', async (syncedLyrics) => {
    setReply(200, { syncedLyrics });
    expect(await findLyrics()).toBe(syncedLyrics);
  });

  test.each([
    ['404 TrackNotFound', 404, TRACK_NOT_FOUND],
    ['null lyrics', 200, { syncedLyrics: null, plainLyrics: 'Words' }],
    ['empty lyrics', 200, { syncedLyrics: '' }],
    ['an instrumental track', 200, { syncedLyrics: LRC, instrumental: true }],
  ])('%s resolves null', async (_case, status, body) => {
    setReply(status, body);
    expect(await findLyrics()).toBeNull();
  });

  test.each([400, 429, 503])('status %i rejects, and is not retried', async (status) => {
    setReply(status, { name: 'Refused', statusCode: status });

    await expect(findLyrics()).rejects.toMatchObject({ code: 'UNAVAILABLE' });
    expect(requests).toHaveLength(1);
  });

  test.each([
    ['a sign-in page', 200, '<html>Sign in</html>'],
    ['truncated JSON', 200, '{"syncedLyrics": "[00:'],
    ['an empty body', 200, ''],
    ['a wrong type', 200, { syncedLyrics: 12 }],
    ['the 404 page of another site', 404, '<html>Not found</html>'],
    ['a track with status 404', 404, { syncedLyrics: LRC }],
  ])('%s rejects as malformed', async (_case, status, body) => {
    setReply(status, body);
    await expect(findLyrics()).rejects.toMatchObject({ code: 'DATA_CORRUPT' });
  });

  test('a body of exactly 256 KB is accepted', async () => {
    setReply(200, JSON.stringify({ syncedLyrics: LRC }).padEnd(MAX_REPLY_BYTES));
    expect(await findLyrics()).toBe(LRC);
  });

  test.each([
    ['1 byte over 256 KB', JSON.stringify({ syncedLyrics: LRC }).padEnd(MAX_REPLY_BYTES + 1)],
    ['256 KB in multi-byte text', { syncedLyrics: '夜'.repeat(MAX_REPLY_BYTES / 2) }],
  ])('a body over the limit rejects: %s', async (_case, body) => {
    setReply(200, body);
    await expect(findLyrics()).rejects.toThrow('exceeds 262144 bytes');
  });

  test('an oversized body is aborted before it ends', async () => {
    sendReply = (response) => response.write(' '.repeat(2 * MAX_REPLY_BYTES));
    await expect(findLyrics()).rejects.toThrow('exceeds 262144 bytes');
  });

  test('a server that never replies times out', async () => {
    sendReply = () => {};
    await expect(findLyrics()).rejects.toMatchObject({
      code: 'UNAVAILABLE',
      message: expect.stringMatching(/ETIMEDOUT|ECONNABORTED/) as string,
    });
  });

  test('a dropped connection rejects without the title in its message', async () => {
    sendReply = (response) => response.destroy();
    await expect(findLyrics('Private title')).rejects.toMatchObject({
      code: 'UNAVAILABLE',
      message: expect.not.stringContaining('Private') as string,
    });
  });
});
