import { getEncodedLabel, type SearchIndex } from './searchIndex';
import type { EncodedLabel } from './t9';

export interface LabelSegment {
  text: string;
  isMatch: boolean;
}

type Range = [start: number, end: number];

/** Returns the ascending label ranges that `digits` matched. A word match precedes initials. */
function findMatchedRanges(encodedLabel: EncodedLabel, digits: string): Range[] {
  if (digits === '') return [];
  const { code, wordOffsets, initials, sourceStarts, sourceEnds } = encodedLabel;
  const getSourceRange = (codeOffset: number, digitCount: number): Range => [
    sourceStarts[codeOffset]!,
    sourceEnds[codeOffset + digitCount - 1]!,
  ];

  const wordOffset = wordOffsets.find((offset) => code.startsWith(digits, offset));
  if (wordOffset !== undefined) return [getSourceRange(wordOffset, digits.length)];
  if (!initials.startsWith(digits)) return [];
  return wordOffsets.slice(0, digits.length).map((offset) => getSourceRange(offset, 1));
}

/** Splits `label` into alternating matched and unmatched segments, none of them empty. */
export function splitLabelByMatch(
  index: SearchIndex,
  label: string,
  digits: string,
): LabelSegment[] {
  const segments: LabelSegment[] = [];
  let offset = 0;
  const appendSegment = (end: number, isMatch: boolean) => {
    if (end === offset) return;
    const text = label.slice(offset, end);
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) lastSegment.text += text;
    else segments.push({ text, isMatch });
    offset = end;
  };

  for (const [start, end] of findMatchedRanges(getEncodedLabel(index, label), digits)) {
    appendSegment(start, false);
    appendSegment(end, true);
  }
  appendSegment(label.length, false);
  return segments;
}
