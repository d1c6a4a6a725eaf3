import { splitCharacters, type CharacterKind } from './characters';

export interface EncodedLabel {
  label: string;
  /** The keypad digits of the whole label. Never empty. */
  code: string;
  /** The offset in `code` at which each word starts, ascending from 0. */
  wordOffsets: readonly number[];
  /** The first digit of each word. */
  initials: string;
  sortKey: string;
  /** Digit `i` of `code` comes from `label.slice(sourceStarts[i], sourceEnds[i])`. */
  sourceStarts: readonly number[];
  sourceEnds: readonly number[];
}

const LETTERS_BY_DIGIT = ['', '', 'abc', 'def', 'ghi', 'jkl', 'mno', 'pqrs', 'tuv', 'wxyz'];
const DIGIT_BY_CHARACTER = new Map(
  LETTERS_BY_DIGIT.flatMap((letters, digit) =>
    [...letters, String(digit)].map((character) => [character, String(digit)]),
  ),
);
/** The code of a label that has no letter or digit. */
const FALLBACK_CODE = '1';

function isWordBoundary(previousKind: CharacterKind, kind: CharacterKind): boolean {
  return (
    previousKind === 'separator' ||
    previousKind === 'han' ||
    kind === 'han' ||
    (previousKind === 'lowercase' && kind === 'uppercase') ||
    (previousKind === 'digit') !== (kind === 'digit')
  );
}

export function encodeLabel(label: string): EncodedLabel {
  const wordOffsets: number[] = [];
  const sourceStarts: number[] = [];
  const sourceEnds: number[] = [];
  let code = '';
  let initials = '';
  let sortKey = '';
  let previousKind: CharacterKind = 'separator';
  // Stays set across silent letters, so that a word starts at its first digit.
  let isWordPending = false;
  let sourceEnd = 0;

  for (const { kind, ascii, length } of splitCharacters(label)) {
    sourceEnd += length;
    if (kind === 'joiner') continue;
    if (kind === 'separator' && previousKind !== 'separator') sortKey += ' ';
    isWordPending ||= isWordBoundary(previousKind, kind);
    previousKind = kind;
    sortKey += ascii;

    for (let asciiIndex = 0; asciiIndex < ascii.length; asciiIndex++) {
      const digit = DIGIT_BY_CHARACTER.get(ascii[asciiIndex]!)!;
      if (isWordPending) {
        wordOffsets.push(code.length);
        initials += digit;
        isWordPending = false;
      }
      code += digit;
      sourceStarts.push(sourceEnd - length);
      sourceEnds.push(sourceEnd);
    }
  }

  if (code === '') {
    code = initials = FALLBACK_CODE;
    wordOffsets.push(0);
    sourceStarts.push(0);
    sourceEnds.push(label.length);
  }
  return { label, code, wordOffsets, initials, sortKey: sortKey.trim(), sourceStarts, sourceEnds };
}

export function getT9Code(label: string): string {
  return encodeLabel(label).code;
}

/** The lower-case ASCII transliteration of `label`, with a space for each run of separators. */
export function getSortKey(label: string): string {
  return encodeLabel(label).sortKey;
}

/** Compares by UTF-16 code unit, so the order does not depend on the system locale. */
export function compareStrings(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

export function compareEncodedLabels(a: EncodedLabel, b: EncodedLabel): number {
  return compareStrings(a.sortKey, b.sortKey) || compareStrings(a.label, b.label);
}
