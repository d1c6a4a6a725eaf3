import { DeviceEventEmitter, NativeModules } from 'react-native';

// axios selects its adapter when it loads, so the phone's XMLHttpRequest is installed first.
globalThis.XMLHttpRequest = jest.requireActual<{ default: typeof XMLHttpRequest }>(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const { createHttpLyricsSource } =
  jest.requireActual<typeof import('./httpLyricsSource')>('./httpLyricsSource');

const LRC = '[00:12.40]First line of the song';
const networking = NativeModules.Networking as {
  sendRequest: jest.Mock<void, [method: string, url: string, requestId: number]>;
  abortRequest: jest.Mock;
};

/** Emits the events of Android's networking module, which reports -1 for the progress of text. */
async function startDownload(text: string) {
  const sending = new Promise<number>((resolve) =>
    networking.sendRequest.mockImplementation((_method, _url, requestId) => resolve(requestId)),
  );
  const lookup = createHttpLyricsSource('https://lyrics.test', '1.2.3').find(
    'Title',
    'Artist',
    null,
  );
  const requestId = await sending;
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, 200, {}, null]);
  DeviceEventEmitter.emit('didReceiveNetworkIncrementalData', [requestId, text, -1, -1]);
  return { lookup, requestId };
}

test('a completed download resolves the lyrics', async () => {
  const { lookup, requestId } = await startDownload(JSON.stringify({ syncedLyrics: LRC }));
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null, false]);
  expect(await lookup).toBe(LRC);
});

test('an oversized download is aborted before it ends', async () => {
  const { lookup, requestId } = await startDownload(' '.repeat(256 * 1024 + 1));
  expect(networking.abortRequest).toHaveBeenCalledWith(requestId);
  await expect(lookup).rejects.toThrow('exceeds 262144 bytes');
});
