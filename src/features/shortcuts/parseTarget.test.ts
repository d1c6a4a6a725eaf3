import { MAX_TARGET_LENGTH, parseTarget } from './parseTarget';

describe('a phone number', () => {
  test.each([
    ['112', '112'],
    ['1'.repeat(20), '1'.repeat(20)],
    [' +44 (20) 7946-0000 ', '+442079460000'],
    ['[020] 7946.0321', '02079460321'],
    ['+44 (0)20 7946 0000', '+442079460000'],
    ['\u202a+44\u00a07700\u2011900123\u202c', '+447700900123'],
  ])('%j is stored as %s', (text, target) => {
    expect(parseTarget('call', text)).toEqual({ target });
  });

  test.each(['', '12', '1'.repeat(21), '44+207946', '++44207946', '*#06#', '0800 FLOWERS'])(
    '%j is refused',
    (text) => {
      expect(parseTarget('call', text)).toEqual({ error: 'phoneNumberInvalid' });
    },
  );
});

describe('a web address', () => {
  test.each([
    ['http://example.com', 'http://example.com'],
    [' https://example.com/a?b=c#d\n', 'https://example.com/a?b=c#d'],
    ['HTTPS://example.com/Path', 'https://example.com/Path'],
    ['http://router:8080', 'http://router:8080'],
    ['https://例え.example', 'https://例え.example'],
  ])('%j is stored as %s', (text, target) => {
    expect(parseTarget('web', text)).toEqual({ target });
  });

  test.each([
    ['', 'webSchemeMissing'],
    ['example', 'webSchemeMissing'],
    ['www.example.com', 'webSchemeMissing'],
    ['ftp://example.com', 'webSchemeMissing'],
    ['javascript://example.com', 'webSchemeMissing'],
    ['https://', 'webAddressInvalid'],
    ['https:///path', 'webAddressInvalid'],
    ['https://exam ple.com', 'webAddressInvalid'],
  ])('%j is refused as %s', (text, error) => {
    expect(parseTarget('web', text)).toEqual({ error });
  });

  test('is refused above the maximum length', () => {
    const text = `https://example.com/${'a'.repeat(MAX_TARGET_LENGTH)}`;

    expect(parseTarget('web', text)).toEqual({ error: 'targetTooLong' });
  });
});

describe('a chat link', () => {
  test('is trimmed, and only its scheme is lower-cased', () => {
    expect(parseTarget('chat', ' TG://resolve?domain=BookClub ')).toEqual({
      target: 'tg://resolve?domain=BookClub',
    });
  });

  test.each(['', 'name', 'tg:', 'tg://', '://name', 'tg://two words'])('%j is refused', (text) => {
    expect(parseTarget('chat', text)).toEqual({ error: 'linkInvalid' });
  });

  test.each([
    'intent://scan/#Intent;end',
    'android-app://com.example.mail',
    'file:///notes.txt',
    'content://contacts/1',
    'javascript:void(0)',
    'data:text/plain,hello',
    ' INTENT://scan',
    'in\u200btent://scan',
  ])('%j has a blocked scheme', (text) => {
    expect(parseTarget('chat', text)).toEqual({ error: 'schemeBlocked' });
  });
});
