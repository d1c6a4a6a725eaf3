import { getPinyinByOffset } from './pinyin';
import { transliterateText } from './transliteration';

/** A `joiner` (an apostrophe or an invisible format character) is dropped without ending a word. */
export type CharacterKind =
  'lowercase' | 'uppercase' | 'caseless' | 'han' | 'digit' | 'joiner' | 'separator';

/** One code point of a label together with its combining marks. */
interface LabelCharacter {
  kind: CharacterKind;
  /** Lower-case ASCII letters and digits. Empty for joiners, separators and silent letters. */
  ascii: string;
  /** Length in UTF-16 code units. */
  length: number;
}

const PRINTABLE_ASCII = /^[ -~]*$/;
// U+1160 to U+11FF are the vowels and final consonants of a decomposed Hangul syllable.
const COMBINING_SEQUENCE = /[^][\p{M}\u1160-\u11FF]*/gu;
const EMOJI_PRESENTATION_SELECTOR = '\uFE0F';
const JOINER = /^['`´‘’\p{Cf}]/u;
const LOWERCASE_LETTER = /^\p{Ll}/u;
const UPPERCASE_LETTER = /^[\p{Lu}\p{Lt}]/u;
const LETTER = /^\p{L}/u;
const NUMBER = /^\p{N}/u;

function getCharacterKind(text: string): CharacterKind {
  if (text.includes(EMOJI_PRESENTATION_SELECTOR)) return 'separator';
  if (LOWERCASE_LETTER.test(text)) return 'lowercase';
  if (UPPERCASE_LETTER.test(text)) return 'uppercase';
  if (LETTER.test(text)) return 'caseless';
  if (NUMBER.test(text)) return 'digit';
  return JOINER.test(text) ? 'joiner' : 'separator';
}

function parseCharacter(text: string): LabelCharacter {
  const kind = getCharacterKind(text);
  const { length } = text;
  if (kind === 'separator' || kind === 'joiner') return { kind, ascii: '', length };
  const ascii = PRINTABLE_ASCII.test(text) ? text.toLowerCase() : transliterateText(text);
  return { kind, ascii, length };
}

// Nearly every character is ASCII, and a table look-up is far cheaper than the Unicode patterns.
const ASCII_CHARACTERS = new Map<string, LabelCharacter>();
for (let charCode = 0x20; charCode <= 0x7e; charCode++) {
  const text = String.fromCharCode(charCode);
  ASCII_CHARACTERS.set(text, parseCharacter(text));
}

const getCharacter = (text: string) => ASCII_CHARACTERS.get(text) ?? parseCharacter(text);

/** Splits `label` into characters whose lengths add up to `label.length`. */
export function splitCharacters(label: string): LabelCharacter[] {
  if (PRINTABLE_ASCII.test(label)) return label.split('').map(getCharacter);

  const pinyinByOffset = getPinyinByOffset(label);
  return Array.from(label.matchAll(COMBINING_SEQUENCE), ({ 0: text, index }) => {
    const ascii = pinyinByOffset.get(index);
    return ascii === undefined ? getCharacter(text) : { kind: 'han', ascii, length: text.length };
  });
}
