import { parseServerUrl } from './parseServerUrl';

test.each([
  ['', ''],
  ['  ', ''],
  [' HTTPS://lyrics.example.com/ ', 'https://lyrics.example.com'],
  ['https://example.com:8443/lyrics/', 'https://example.com:8443/lyrics'],
  ['https://lyrics.example.com/api', 'https://lyrics.example.com'],
  ['https://lyrics.example.com/api/get', 'https://lyrics.example.com'],
  ['https://api', 'https://api'],
])('"%s" is the server "%s"', (text, serverUrl) => {
  expect(parseServerUrl(text)).toEqual({ serverUrl });
});

test.each([
  ['lyrics.example.com', 'httpsRequired'],
  ['http://lyrics.example.com', 'httpsRequired'],
  ['https://', 'addressInvalid'],
  ['https://lyrics example.com', 'addressInvalid'],
  ['https://lyrics.example.com/?key=1', 'addressInvalid'],
  ['https://lyrics.example.com/#top', 'addressInvalid'],
])('"%s" is refused with %s', (text, error) => {
  expect(parseServerUrl(text)).toEqual({ error });
});
