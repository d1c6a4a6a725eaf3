import { readFixture } from '../../../test/fixtures/readFixture';
import type { Backup } from './backupSchema';
import { parseBackup } from './parseBackup';

const TEXT = readFixture('backup-v1.json');
const BACKUP = JSON.parse(TEXT) as Backup;

const decodeAsUtf8 = (text: string, encoding: BufferEncoding) =>
  Buffer.from(text, encoding).toString('utf8');

/** The fixture with `value` at `path`, such as `shortcuts[1].target`. */
function replaceValue(path: string, value: unknown): string {
  const json = JSON.parse(TEXT) as Record<string, unknown>;
  const keys = path.match(/\w+/g) ?? [];
  const parent = keys.slice(0, -1).reduce((object, key) => object[key] as typeof json, json);
  parent[keys.at(-1) ?? ''] = value;
  return JSON.stringify(json);
}

test.each([
  ['as exported', TEXT],
  ['with a byte-order mark', `\ufeff${TEXT}`],
  ['with CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['with tabs', JSON.stringify(BACKUP, null, '\t')],
  ['on one line', JSON.stringify(BACKUP)],
  ['between blank lines', `\n\n${TEXT}\n\n`],
  ['with escaped characters', TEXT.replace('é', '\\u00e9').replaceAll('/', '\\/')],
  ['with reordered keys', JSON.stringify(Object.fromEntries(Object.entries(BACKUP).reverse()))],
  ['with an unknown key', replaceValue('wallpaper', 'blue')],
  ['with an unknown nested key', replaceValue('shortcuts[0].icon', 'star')],
  ['with a formatted phone number', replaceValue('shortcuts[0].target', '+44 20 7946-0000')],
])('the file is read %s', (_description, text) => {
  expect(parseBackup(text)).toEqual({ backup: BACKUP });
});

test.each([
  ['an empty file', ' \n', 'empty'],
  ['UTF-16', decodeAsUtf8(`\ufeff${TEXT}`, 'utf16le'), 'notUtf8'],
  ['a legacy code page', decodeAsUtf8(TEXT, 'latin1'), 'notUtf8'],
  ['a truncated download', TEXT.slice(0, -40), 'notJson'],
  ['a web page', '<!doctype html><title>Sign in</title>', 'notJson'],
  ["another app's JSON", '{"version": 3}', 'notBackup'],
  ['a JSON array', '[]', 'notBackup'],
  ['a newer format', '{"formatVersion": 2}', 'newerVersion'],
])('%s is refused with its reason', (_description, text, reason) => {
  expect(parseBackup(text)).toEqual({ problem: { reason } });
});

test.each([
  ['formatVersion', '1'],
  ['shortcuts', undefined],
  ['shortcuts[0].target', '12'],
  ['shortcuts[0].id', '__proto__'],
  ['shortcuts[2].target', 'example'],
  ...['intent', 'android-app', 'file', 'content', 'javascript', 'data'].map(
    (scheme): [string, unknown] => ['shortcuts[1].target', `${scheme}://example`],
  ),
  ['folders[0].name', ' '],
  ['folders[0].name', 'x'.repeat(31)],
  ['pins[0].slot', 4],
  ['apps[1].launchDelaySec', 7],
  ['hiddenPackages[0].packageName', '0:com.example.diary'],
  ['settings.keypadColor', 'blue'],
  ['settings.quickOpen', 'true'],
  ['pomodoroSettings.focusMin', 121],
  ['pomodoroSettings.rounds', 0],
])('%s set to %p is reported as invalid, with its path', (path, value) => {
  expect(parseBackup(replaceValue(path, value))).toEqual({
    problem: { reason: 'invalidValue', path },
  });
});

test.each([
  ['folders[0].id', BACKUP.shortcuts[0]?.id, 'duplicateValue'],
  ['pins[1].slot', 0, 'duplicateValue'],
  ['pins[1].itemId', BACKUP.pins[0]?.itemId, 'duplicateValue'],
  ['pins[0].itemId', 'absent', 'unknownReference'],
  ['apps[0].folderId', 'absent', 'unknownReference'],
])('%s set to %p is reported as %s', (path, value, reason) => {
  expect(parseBackup(replaceValue(path, value))).toEqual({ problem: { reason, path } });
});

test.each([
  ['font', 'outfit'],
  ['theme', 'system'],
])('an unknown %s takes the default, and the rest is kept', (name, defaultValue) => {
  expect(parseBackup(replaceValue(`settings.${name}`, 'unknown')).backup).toEqual({
    ...BACKUP,
    settings: { ...BACKUP.settings, [name]: defaultValue },
  });
});

test.each(['entitlement', 'settings.lyricsServerUrl', 'vaultConfig.passkeyHash'])(
  'a file cannot set %s',
  (path) => {
    expect(parseBackup(replaceValue(path, 'https://example.com'))).toEqual({ backup: BACKUP });
  },
);
