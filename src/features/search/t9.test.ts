import fc from 'fast-check';

import { compareEncodedLabels, encodeLabel, getSortKey, getT9Code } from './t9';

const compareLabels = (first: string, second: string) =>
  compareEncodedLabels(encodeLabel(first), encodeLabel(second));

describe('getT9Code', () => {
  it.each([
    [
      'maps letters by the keypad layout',
      'abcdefghijklmnopqrstuvwxyz',
      '22233344455566677778889999',
    ],
    ['ignores case', 'MaPs', '6277'],
    ['maps digits to themselves', '0123456789', '0123456789'],
    ['maps digits of other scripts to their values', '٣２', '32'],
    ['drops spaces and punctuation', ' a-d, g! ', '234'],
    ['drops symbols that have a transliteration', 'Go™ €', '46'],
    ['drops emoji', '🔥Go👩‍💻', '46'],
    ['drops emoji that are built on a letter or digit', 'ℹ️ 1️⃣ Go', '46'],
    ['strips accents', 'Météo', '63836'],
    ['expands a letter to several digits', 'ß', '77'],
    ['keeps the vowel signs of Indic scripts', 'भीम', '2446'],
    ['reads a Han character by its word', '银行', '9464264'],
    ['reads Han characters after a supplementary one', '𠮷音乐', '54244946983'],
    ['is 1 for a label with no letter or digit', '+ 🎮', '1'],
    ['is 1 for a label of silent letters', 'ь', '1'],
    ['is 1 for an empty label', '', '1'],
  ])('%s', (_name, label, expectedCode) => {
    expect(getT9Code(label)).toBe(expectedCode);
  });

  it.each(['Téléphone', 'Мой', '카카오톡', 'ガイド'])('is the same for decomposed %s', (label) => {
    expect(getT9Code(label.normalize('NFD'))).toBe(getT9Code(label));
  });

  it('is one or more digits for any label', () => {
    const labels = fc.string({ unit: fc.integer({ min: 0, max: 0x2ffff }).map(toCharacter) });
    fc.assert(
      fc.property(labels, (label) => /^\d+$/.test(getT9Code(label))),
      { seed: 1, numRuns: 2000 },
    );
  });
});

function toCharacter(codePoint: number): string {
  return String.fromCodePoint(codePoint);
}

describe('getSortKey', () => {
  it('is the lower-case transliteration', () => {
    expect(['Почта', '微信', 'Łódź'].map(getSortKey)).toEqual(['pochta', 'weixin', 'lodz']);
  });

  it('has one space for each inner run of separators', () => {
    expect(getSortKey("🔥 Joe's - Deals!")).toBe('joes deals');
  });
});

describe('compareEncodedLabels', () => {
  it('sorts all scripts and cases into one alphabet', () => {
    const expected = ['1Password', 'Échecs', 'eDarts', 'Files', 'Почта', '微信', 'Zoom'];
    expect([...expected].reverse().sort(compareLabels)).toEqual(expected);
  });

  it('sorts a shorter first word before a longer one', () => {
    expect(compareLabels('Go Pro', 'Goal')).toBeLessThan(0);
  });

  it('is zero only for identical labels', () => {
    expect(compareLabels('Mail', 'Mail')).toBe(0);
    expect(compareLabels('Mail', 'mail')).not.toBe(0);
  });
});
