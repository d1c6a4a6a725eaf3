import fc from 'fast-check';

import { SEARCH_OPTIONS } from '../../../test/searchFixtures';
import { DAY_MS } from '../../constants/time';
import { splitLabelByMatch } from './highlight';
import { createSearchIndex, searchItems, type SearchItem, type SearchOptions } from './searchIndex';
import { findShortestDigits } from './shortestDigits';

// The naive matcher shares no code with the engine. It knows only the characters below, which use
// few keys so that matches and ties are frequent.
const TRANSLITERATIONS: Record<string, string> = { é: 'e', É: 'E', д: 'd', Б: 'B', æ: 'ae' };
const LABEL_CHARACTERS = [..."aabbdeABD23  -'🔥", ...Object.keys(TRANSLITERATIONS)];
const INPUT_DIGITS = ['1', '2', '2', '2', '3', '3'];

function toAscii(label: string): string {
  return [...label.replaceAll("'", '')].map((text) => TRANSLITERATIONS[text] ?? text).join('');
}

function listWordCodes(label: string): string[] {
  const words = toAscii(label).match(/[A-Z]+[a-z]*|[a-z]+|\d+/g) ?? ['1'];
  return words.map((word) => word.replace(/[ab]/gi, '2').replace(/[de]/gi, '3'));
}

function listMatchCodes(label: string): string[] {
  const wordCodes = listWordCodes(label);
  const initials = wordCodes.map((code) => code[0]).join('');
  return [...wordCodes.map((_code, wordIndex) => wordCodes.slice(wordIndex).join('')), initials];
}

const listLabels = (item: SearchItem) => [item.label, item.alternateLabel ?? item.label];
const isLabelMatch = (label: string, digits: string) =>
  listMatchCodes(label).some((code) => code.startsWith(digits));

function listSortValues(item: SearchItem, digits: string, options: SearchOptions) {
  const days = Math.max(0, options.nowMs - (item.lastLaunchedAt ?? options.nowMs)) / DAY_MS;
  const hasBonus = listLabels(item).some((label) => listMatchCodes(label)[0]!.startsWith(digits));
  const score = item.launchCount * 0.5 ** (days / 14) + (hasBonus ? 1000 : 0);
  const sortKey = toAscii(item.label).toLowerCase().replace(/\W+/g, ' ').trim();
  const isScored = options.isLearningEnabled && item.pinnedSlot === null;
  return [item.pinnedSlot ?? Infinity, isScored ? -score : 0, sortKey, item.label, item.id];
}

function searchNaively(items: SearchItem[], digits: string, options: SearchOptions): SearchItem[] {
  const matches = items
    .filter((item) => listLabels(item).some((label) => isLabelMatch(label, digits)))
    .map((item) => ({ item, values: listSortValues(item, digits, options) }))
    .sort((a, b) => {
      const column = a.values.findIndex((value, valueIndex) => value !== b.values[valueIndex]);
      return a.values[column]! < b.values[column]! ? -1 : 1;
    });
  return matches.slice(0, digits.length <= 3 ? 8 : Infinity).map(({ item }) => item);
}

const labelArbitrary = fc.string({ unit: fc.constantFrom(...LABEL_CHARACTERS), maxLength: 10 });
const digitsArbitrary = fc.string({
  unit: fc.constantFrom(...INPUT_DIGITS),
  minLength: 1,
  maxLength: 6,
});
const optionsArbitrary = fc.boolean().map((isLearningEnabled) => ({
  ...SEARCH_OPTIONS,
  isLearningEnabled,
}));
const itemsArbitrary = fc
  .array(
    fc.record({
      label: labelArbitrary,
      alternateLabel: fc.option(labelArbitrary, { nil: undefined, freq: 2 }),
      launchCount: fc.constantFrom(0, 0, 0, 1, 2, 7, 999, 1000, 4000),
      daysAgo: fc.constantFrom(-3, 0, 14, 28, 700),
      slot: fc.nat(40),
    }),
    { minLength: 1, maxLength: 60, size: 'max' },
  )
  .map((records) =>
    records.map(({ daysAgo, slot, ...fields }, itemIndex): SearchItem => ({
      ...fields,
      id: String(itemIndex),
      lastLaunchedAt: SEARCH_OPTIONS.nowMs - daysAgo * DAY_MS,
      pinnedSlot: slot < 4 ? slot : null,
    })),
  );
const PARAMETERS = { seed: 9, numRuns: 400 };

it('returns the same items in the same order as the naive matcher', () => {
  fc.assert(
    fc.property(itemsArbitrary, digitsArbitrary, optionsArbitrary, (items, digits, options) => {
      const results = searchItems(createSearchIndex(items), digits, options);
      expect(results.map(({ item }) => item)).toEqual(searchNaively(items, digits, options));
    }),
    PARAMETERS,
  );
});

it('returns the same results with any previous index as without one', () => {
  fc.assert(
    fc.property(itemsArbitrary, itemsArbitrary, digitsArbitrary, (items, otherItems, digits) => {
      const previousIndex = createSearchIndex(otherItems.slice(0, items.length));
      expect(searchItems(createSearchIndex(items, previousIndex), digits, SEARCH_OPTIONS)).toEqual(
        searchItems(createSearchIndex(items), digits, SEARCH_OPTIONS),
      );
    }),
    { ...PARAMETERS, numRuns: 100 },
  );
});

it('highlights a label exactly when the naive matcher matches it', () => {
  const index = createSearchIndex([]);
  fc.assert(
    fc.property(labelArbitrary, digitsArbitrary, (label, digits) => {
      fc.pre(label !== '');
      const hasHighlight = splitLabelByMatch(index, label, digits).some(({ isMatch }) => isMatch);
      expect(hasHighlight).toBe(isLabelMatch(label, digits));
    }),
    PARAMETERS,
  );
});

it('finds digits as short as any that the naive matcher ranks first', () => {
  fc.assert(
    fc.property(itemsArbitrary, optionsArbitrary, (items, options) => {
      const item = items[0]!;
      const firstRankInputs = listLabels(item)
        .flatMap(listMatchCodes)
        .flatMap((code) => [...code].map((_digit, digitIndex) => code.slice(0, digitIndex + 1)))
        .filter((digits) => searchNaively(items, digits, options)[0] === item);
      const minLength = Math.min(...firstRankInputs.map((digits) => digits.length));
      const shortestInputs = firstRankInputs.filter((digits) => digits.length === minLength);

      const { digits, isFirst } = findShortestDigits(createSearchIndex(items), item.id, options);
      expect(isFirst).toBe(shortestInputs.length > 0);
      expect(shortestInputs.includes(digits)).toBe(isFirst);
    }),
    { ...PARAMETERS, numRuns: 100 },
  );
});
