import fc from 'fast-check';

import { parseLrc, type LyricLine } from './parseLrc';

const parseTimes = (text: string) => parseLrc(text).map(({ timeMs }) => timeMs);
const parseTexts = (text: string) => parseLrc(text).map((line) => line.text);

describe('timestamps', () => {
  it.each([
    ['[00:12.40]', 12_400],
    ['[00:12.260]', 12_260],
    ['[00:12.5]', 12_500],
    ['[00:12.05]', 12_050],
    ['[00:12.]', 12_000],
    ['[00:12]', 12_000],
    ['[00:12:40]', 12_400],
    ['[1:02.00]', 62_000],
    ['[125:00.00]', 7_500_000],
  ])('reads %s as %d ms', (timestamp, timeMs) => {
    expect(parseLrc(`${timestamp}Text`)).toEqual([{ timeMs, text: 'Text' }]);
  });

  it.each(['', ' '])('repeats a text for each timestamp, separated by %j', (separator) => {
    expect(parseLrc(`[00:52.86]${separator}[01:05.37]Chorus`)).toEqual([
      { timeMs: 52_860, text: 'Chorus' },
      { timeMs: 65_370, text: 'Chorus' },
    ]);
  });

  it('sorts lines by time', () => {
    expect(parseTexts('[00:03][00:01]Chorus\n[00:02]Verse')).toEqual(['Chorus', 'Verse', 'Chorus']);
  });

  it('keeps the source order of equal times', () => {
    expect(parseTexts('[00:01]Zebra\n[00:01]Apple')).toEqual(['Zebra', 'Apple']);
  });

  it.each(['Plain', 'Late [00:01]', '[00:01', '[-1:00]A', '[aa:bb]A', '[00:01.2345]A', ''])(
    'ignores the line %j',
    (text) => {
      expect(parseLrc(text)).toEqual([]);
    },
  );
});

describe('tags', () => {
  it.each(['[ar:Someone]', '[ti:12:30]', '[length:03:25]', '[by:]', '[offset:100]'])(
    'gives no line for %s',
    (tag) => {
      expect(parseLrc(tag)).toEqual([]);
    },
  );

  it.each([
    ['[offset: -3000]', [13_000, 23_000]],
    ['[offset:+500]', [9_500, 19_500]],
    ['[OFFSET:500 ]', [9_500, 19_500]],
    ['[offset:15000]', [-5_000, 5_000]],
    ['[offset:soon]', [10_000, 20_000]],
  ])('applies %s to the lines before and after it', (tag, expectedTimes) => {
    expect(parseTimes(`[00:10]A\n${tag}\n[00:20]B`)).toEqual(expectedTimes);
  });
});

describe('text', () => {
  it('strips word timestamps and the spaces that they leave', () => {
    expect(parseTexts('[00:01] <00:01.00> One <00:01.50> two<00:02.00>')).toEqual(['One two']);
  });

  it('keeps other bracketed text', () => {
    expect(parseTexts('[00:01][Chorus] I <3 you [x2]')).toEqual(['[Chorus] I <3 you [x2]']);
  });

  it('keeps an empty timed line', () => {
    expect(parseTexts('[00:01]A\n[00:02] ')).toEqual(['A', '']);
  });

  it('strips a byte-order mark', () => {
    expect(parseTimes('\uFEFF[offset:500]\n[00:01]A')).toEqual([500]);
  });

  it('splits on CRLF, CR and LF', () => {
    expect(parseTexts('[00:01]A\r\n[00:02]B\r[00:03]C\n[00:04]D')).toEqual(['A', 'B', 'C', 'D']);
  });
});

describe('256 KB of hostile input', () => {
  const repeatToMaxReplyLength = (unit: string) =>
    unit.repeat(Math.floor((256 * 1024) / unit.length));

  it.each([
    ['opening brackets', repeatToMaxReplyLength('['), 0],
    ['one number', `[${repeatToMaxReplyLength('9')}:00]`, 0],
    ['spaces after a timestamp', `[0:0]${repeatToMaxReplyLength(' ')}x`, 1],
    ['spaces in an offset tag', `[offset:${repeatToMaxReplyLength(' ')}x`, 0],
    ['unclosed word timestamps', `[0:0]${repeatToMaxReplyLength('<0:0')}`, 1],
    ['timestamps', repeatToMaxReplyLength('[00:0.0]'), 32_768],
  ])('parses %s', (_name, text, expectedLineCount) => {
    expect(parseLrc(text)).toHaveLength(expectedLineCount);
  });
});

describe('properties', () => {
  const parameters = { seed: 5, numRuns: 500 };

  function formatLine({ timeMs, text }: LyricLine): string {
    const seconds = ((timeMs % 60_000) / 1000).toFixed(3).padStart(6, '0');
    return `[${Math.floor(timeMs / 60_000)}:${seconds}]${text}`;
  }

  it('recovers formatted lines, sorted and shifted by the offset', () => {
    const lineArbitrary = fc.record({
      timeMs: fc.nat(8_000_000),
      text: fc.stringMatching(/^([a-zé歌:.\]]+( [a-z]+)*)?$/),
    });
    const offsetArbitrary = fc.integer({ min: -9999, max: 9999 });
    const lineBreakArbitrary = fc.constantFrom('\n', '\r', '\r\n');
    fc.assert(
      fc.property(
        fc.array(lineArbitrary),
        offsetArbitrary,
        lineBreakArbitrary,
        (lines, offsetMs, lineBreak) => {
          const text = [`[offset:${offsetMs}]`, ...lines.map(formatLine)].join(lineBreak);
          const expected = lines
            .map((line) => ({ ...line, timeMs: line.timeMs - offsetMs }))
            .sort((a, b) => a.timeMs - b.timeMs);
          expect(parseLrc(text)).toEqual(expected);
        },
      ),
      parameters,
    );
  });

  it('gives ascending integer times for any text', () => {
    const fragmentArbitrary = fc.constantFrom(...'[]<>:.-09 \nx', '\n[01:', '5]', '\n[offset:');
    fc.assert(
      fc.property(fc.string({ unit: fragmentArbitrary, maxLength: 300, size: 'max' }), (text) => {
        const times = parseTimes(text);
        expect(times).toEqual(times.filter(Number.isSafeInteger).sort((a, b) => a - b));
      }),
      parameters,
    );
  });
});
