export interface LyricLine {
  timeMs: number;
  text: string;
}

// Every repetition is bounded or unambiguous, so that no input causes quadratic backtracking.
const LINE_BREAK = /\r\n?|\n/;
const LEADING_TIMESTAMP = /\s*\[(\d{1,4}):(\d{1,2})(?:[.:](\d{0,3}))?\]/y;
const WORD_TIMESTAMP = /<\d{1,4}:\d{1,2}(?:[.:]\d{0,3})?>/g;
const OFFSET_TAG = /^\[offset:\s*([+-]?\d{1,9})\s*\]/i;
const REPEATED_SPACES = / {2,}/g;

function parseTimedLine(sourceLine: string): { timesMs: number[]; text: string } {
  const timesMs: number[] = [];
  let textStart = 0;
  LEADING_TIMESTAMP.lastIndex = 0;
  for (let match; (match = LEADING_TIMESTAMP.exec(sourceLine));) {
    const [, minutes, seconds, fraction = ''] = match;
    timesMs.push((Number(minutes) * 60 + Number(seconds)) * 1000 + Number(fraction.padEnd(3, '0')));
    textStart = LEADING_TIMESTAMP.lastIndex;
  }
  const text = sourceLine.slice(textStart).replace(WORD_TIMESTAMP, '');
  return { timesMs, text: text.replace(REPEATED_SPACES, ' ').trim() };
}

/**
 * Parses LRC into lines sorted by `timeMs`; equal times keep the order of `text`. Lines without a
 * timestamp are ignored, and an empty timed line is kept because it clears the display. A positive
 * `[offset:]` tag makes every line earlier, so `timeMs` can be negative.
 */
export function parseLrc(text: string): LyricLine[] {
  const lines: LyricLine[] = [];
  let offsetMs = 0;
  for (const untrimmedLine of text.split(LINE_BREAK)) {
    // trim() also removes a byte-order mark.
    const sourceLine = untrimmedLine.trim();
    if (!sourceLine.startsWith('[')) continue;

    const offsetMatch = OFFSET_TAG.exec(sourceLine);
    if (offsetMatch) offsetMs = Number(offsetMatch[1]);
    const timedLine = parseTimedLine(sourceLine);
    for (const timeMs of timedLine.timesMs) lines.push({ timeMs, text: timedLine.text });
  }
  for (const line of lines) line.timeMs -= offsetMs;
  return lines.sort((first, second) => first.timeMs - second.timeMs);
}
