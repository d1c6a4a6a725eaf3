import { parseHexColor } from './parseHexColor';

test.each([
  ['#1D4E89', '#1d4e89'],
  [' 1d4e89 ', '#1d4e89'],
  ['#F80', '#ff8800'],
  ['#1d4e8', null],
  ['#1d4e89ff', null],
  ['blue', null],
  ['', null],
])('%p is parsed as %p', (text, expectedColor) => {
  expect(parseHexColor(text)).toBe(expectedColor);
});
