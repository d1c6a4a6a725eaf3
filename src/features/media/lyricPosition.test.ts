import fc from 'fast-check';

import { findLineIndex } from './lyricPosition';

const createLines = (timesMs: number[]) => timesMs.map((timeMs) => ({ timeMs, text: '' }));

it.each([
  ['-1 before the first line', 999, -1],
  ['a line at its own time', 1000, 0],
  ['a line until the next one starts', 1999.5, 0],
  ['the last of several lines with one time', 2000, 2],
  ['the last line after the end', 60_000, 3],
])('gives %s', (_name, positionMs, expectedIndex) => {
  expect(findLineIndex(createLines([1000, 2000, 2000, 3000]), positionMs)).toBe(expectedIndex);
});

it('gives -1 when there are no lines', () => {
  expect(findLineIndex([], 1000)).toBe(-1);
});

it('agrees with a linear scan', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20)), fc.nat(20), (timesMs, positionMs) => {
      const lines = createLines([...timesMs].sort((a, b) => a - b));
      const startedCount = timesMs.filter((timeMs) => timeMs <= positionMs).length;
      expect(findLineIndex(lines, positionMs)).toBe(startedCount - 1);
    }),
    { seed: 7, numRuns: 500 },
  );
});
