import {
  formatClockParts,
  formatCountdown,
  formatLocalDate,
  getDayDifference,
  getLocalDate,
  getLocalHour,
} from './dateTime';

const HALF_PAST_MIDNIGHT_UTC = Date.UTC(2027, 0, 10, 0, 30);

test.each([
  [true, 'en-GB', { digits: '00:30', dayPeriod: '' }],
  [false, 'en-US', { digits: '12:30', dayPeriod: 'AM' }],
  [false, 'ja-JP', { digits: '12:30', dayPeriod: '午前' }],
  [true, 'fi-FI', { digits: '00.30', dayPeriod: '' }],
])(
  'the clock with is24Hour %s in %s separates the digits from the day period',
  (is24Hour, locale, expected) => {
    expect(formatClockParts(HALF_PAST_MIDNIGHT_UTC, { is24Hour, locale, timeZone: 'UTC' })).toEqual(
      expected,
    );
  },
);

test('the local date is that of the time zone', () => {
  expect(getLocalDate(HALF_PAST_MIDNIGHT_UTC, 'America/New_York')).toBe('2027-01-09');
});

test('the hour after midnight is 0', () => {
  expect(getLocalHour(HALF_PAST_MIDNIGHT_UTC, 'UTC')).toBe(0);
});

test('a calendar date is formatted without a time zone shift', () => {
  expect(formatLocalDate('2027-03-01', 'en-GB')).toBe('1 Mar');
});

test('the day difference is whole across a daylight-saving change', () => {
  expect(getDayDifference('2027-03-27', '2027-03-29')).toBe(2);
});

test.each([
  [47, 1, '0:47'],
  [304, 2, '05:04'],
  [7200, 2, '120:00'],
])('%i seconds with %i minute digits is %s', (seconds, digitCount, expected) => {
  expect(formatCountdown(seconds, digitCount)).toBe(expected);
});
