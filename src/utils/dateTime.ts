import { DAY_MS } from '../constants/time';
import type { LocalDate } from '../services/DatePicker';
import type { TimeFormat } from '../services/SystemClock';

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Constructing a formatter crosses into ICU and takes milliseconds on Hermes, so each is reused. */
function getFormatter(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, options]);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatters.set(key, formatter);
  return formatter;
}

function getPart(parts: Intl.DateTimeFormatPart[], type: Intl.DateTimeFormatPartTypes): string {
  return parts.find((part) => part.type === type)?.value ?? '';
}

function getTimeFormatter({ is24Hour, locale, timeZone }: TimeFormat): Intl.DateTimeFormat {
  return getFormatter(locale, {
    hour: is24Hour ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: is24Hour ? 'h23' : 'h12',
    timeZone,
  });
}

export function formatTime(timeMs: number, format: TimeFormat): string {
  return getTimeFormatter(format).format(timeMs);
}

/** Separates the digits from "AM" or "PM", which is empty in the 24-hour format. */
export function formatClockParts(timeMs: number, format: TimeFormat) {
  const parts = getTimeFormatter(format).formatToParts(timeMs);
  const hourIndex = parts.findIndex((part) => part.type === 'hour');
  const minuteIndex = parts.findIndex((part) => part.type === 'minute');
  return {
    digits: parts
      .slice(hourIndex, minuteIndex + 1)
      .map((part) => part.value)
      .join(''),
    dayPeriod: getPart(parts, 'dayPeriod'),
  };
}

export function formatDate(timeMs: number, format: TimeFormat, length: 'long' | 'short'): string {
  const { locale, timeZone } = format;
  return getFormatter(locale, { weekday: length, day: 'numeric', month: length, timeZone }).format(
    timeMs,
  );
}

export function formatFullDate(timeMs: number, { locale, timeZone }: TimeFormat): string {
  return getFormatter(locale, { day: 'numeric', month: 'long', year: 'numeric', timeZone }).format(
    timeMs,
  );
}

export function formatLocalDate(date: LocalDate, locale: string): string {
  return getFormatter(locale, { day: 'numeric', month: 'short', timeZone: 'UTC' }).format(
    Date.parse(date),
  );
}

export function getLocalDate(timeMs: number, timeZone: string): LocalDate {
  const parts = getFormatter('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    timeZone,
  }).formatToParts(timeMs);
  return `${getPart(parts, 'year')}-${getPart(parts, 'month')}-${getPart(parts, 'day')}`;
}

export function getLocalHour(timeMs: number, timeZone: string): number {
  const formatter = getFormatter('en-US', { hour: 'numeric', hourCycle: 'h23', timeZone });
  // Hermes may report midnight as 24, whatever `hourCycle` says.
  return Number(getPart(formatter.formatToParts(timeMs), 'hour')) % 24;
}

export function getDayDifference(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** `m:ss`, with the minutes padded to `minuteDigitCount`. */
export function formatCountdown(totalSeconds: number, minuteDigitCount = 1): string {
  const minutes = String(Math.floor(totalSeconds / 60)).padStart(minuteDigitCount, '0');
  return `${minutes}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
