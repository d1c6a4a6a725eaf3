import fc from 'fast-check';

import { createItem } from '../../../test/searchFixtures';
import { splitLabelByMatch } from './highlight';
import { createSearchIndex } from './searchIndex';
import { getT9Code } from './t9';

function splitLabel(label: string, digits: string) {
  return splitLabelByMatch(createSearchIndex([createItem(label)]), label, digits);
}

function formatHighlight(label: string, digits: string): string {
  return splitLabel(label, digits)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
}

it.each([
  ['a prefix', 'Calculator', '225', '[Cal]culator'],
  ['a later word', 'Google Maps', '62', 'Google [Ma]ps'],
  ['a match that runs on across punctuation', 'F-Droid', '337', '[F-Dr]oid'],
  ['initials', 'YouTube', '98', '[Y]ou[T]ube'],
  ['only the typed initials', 'Google Play Store', '47', '[G]oogle [P]lay Store'],
  ['adjacent initials as one segment', '微信', '99', '[微信]'],
  ['the first word when a later one matches too', 'Mail Maps', '62', '[Ma]il Maps'],
  ['a word when the initials match too', 'Google Mail', '46', '[Go]ogle Mail'],
  ['a letter whose transliteration is partly typed', 'Почта', '762', '[Поч]та'],
  ['a Han character by its pinyin', '微信', '934', '[微]信'],
  ['the word after an emoji', '🔥 Deals', '33', '🔥 [De]als'],
  ['a whole surrogate pair', '𝐀pp', '2', '[𝐀]pp'],
  ['a letter with its combining mark', 'Te\u0301le\u0301', '83', '[Te\u0301]le\u0301'],
  ['the whole of a label with no letters', '🎮', '1', '[🎮]'],
  ['nothing for an empty input', 'Maps', '', 'Maps'],
])('highlights %s', (_name, label, digits, expected) => {
  expect(formatHighlight(label, digits)).toBe(expected);
});

it('gives one unmatched segment when only the alternate label matches', () => {
  const index = createSearchIndex([createItem('Post', { alternateLabel: 'Gmail' })]);
  expect(splitLabelByMatch(index, 'Post', '462')).toEqual([{ text: 'Post', isMatch: false }]);
});

describe('for any label', () => {
  const segmentsArbitrary = fc
    .tuple(fc.string({ unit: 'grapheme' }), fc.integer({ min: 1, max: 6 }))
    .map(([label, length]) => ({
      label,
      segments: splitLabel(label, getT9Code(label).slice(0, length)),
    }));
  const parameters = { seed: 3, numRuns: 1000 };

  it('joins back to the label', () => {
    fc.assert(
      fc.property(segmentsArbitrary, ({ label, segments }) => {
        expect(segments.map(({ text }) => text).join('')).toBe(label);
      }),
      parameters,
    );
  });

  it('never splits before a low surrogate or a combining mark', () => {
    fc.assert(
      fc.property(segmentsArbitrary, ({ segments }) => {
        for (const { text } of segments.slice(1)) expect(text).not.toMatch(/^[\p{Cs}\p{M}]/u);
      }),
      parameters,
    );
  });
});
