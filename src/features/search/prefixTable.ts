import type { EncodedLabel } from './t9';

/** The length of the longest key. A longer input filters the matches of its first digits. */
const MAX_PREFIX_LENGTH = 4;

/** The digit strings that find one item: an input matches when it is a prefix of one of them. */
interface ItemCodes {
  itemIndex: number;
  /** The code of each of the item's labels. */
  labelCodes: readonly string[];
  /** The code from each later word to the end of its label, and the initials. */
  secondaryCodes: readonly string[];
}

export interface Match extends ItemCodes {
  isFirstWordMatch: boolean;
}

export type PrefixTable = ReadonlyMap<string, readonly Match[]>;

export function getItemCodes(itemIndex: number, encodedLabels: readonly EncodedLabel[]): ItemCodes {
  const labelCodes: string[] = [];
  const secondaryCodes: string[] = [];
  for (const { code, wordOffsets, initials } of encodedLabels) {
    labelCodes.push(code);
    for (const offset of wordOffsets) {
      if (offset > 0) secondaryCodes.push(code.slice(offset));
    }
    if (initials.length > 1) secondaryCodes.push(initials);
  }
  return { itemIndex, labelCodes, secondaryCodes };
}

function createMatch(itemCodes: ItemCodes, isFirstWordMatch: boolean): Match {
  const { itemIndex, labelCodes, secondaryCodes } = itemCodes;
  return { itemIndex, labelCodes, secondaryCodes, isFirstWordMatch };
}

function addPrefixes(table: Map<string, Match[]>, codes: readonly string[], match: Match): void {
  for (const code of codes) {
    for (let length = Math.min(code.length, MAX_PREFIX_LENGTH); length > 0; length--) {
      const prefix = code.slice(0, length);
      const matches = table.get(prefix);
      if (matches === undefined) table.set(prefix, [match]);
      else if (matches[matches.length - 1]!.itemIndex !== match.itemIndex) matches.push(match);
    }
  }
}

/** Maps every short input to its matches: one for each item, in the order of `sortedItemCodes`. */
export function createPrefixTable(sortedItemCodes: readonly ItemCodes[]): PrefixTable {
  const table = new Map<string, Match[]>();
  for (const itemCodes of sortedItemCodes) {
    // Label codes go first, because only an item's first match of a prefix is kept.
    addPrefixes(table, itemCodes.labelCodes, createMatch(itemCodes, true));
    addPrefixes(table, itemCodes.secondaryCodes, createMatch(itemCodes, false));
  }
  return table;
}

export function findMatches(table: PrefixTable, digits: string): readonly Match[] {
  const candidates = table.get(digits.slice(0, MAX_PREFIX_LENGTH)) ?? [];
  if (digits.length <= MAX_PREFIX_LENGTH) return candidates;

  const startsWithDigits = (code: string) => code.startsWith(digits);
  const matches: Match[] = [];
  for (const candidate of candidates) {
    if (candidate.labelCodes.some(startsWithDigits)) matches.push(candidate);
    else if (candidate.secondaryCodes.some(startsWithDigits)) {
      matches.push(createMatch(candidate, false));
    }
  }
  return matches;
}
