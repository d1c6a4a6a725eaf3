import { MINUTE_MS } from '../../../src/constants/time';

export const SAMPLE_NOTIFICATIONS = [
  {
    appName: 'Messages',
    title: 'Book club',
    text: 'Lunch at 12:30? The usual table',
    ageMs: 2 * MINUTE_MS,
  },
  {
    appName: 'Mail',
    title: 'Your tickets are ready',
    text: 'Two seats in row F, Friday 19:30',
    ageMs: 18 * MINUTE_MS,
  },
  {
    appName: 'Messages',
    title: 'Parcel service',
    text: 'Arriving between 14:00 and 16:00',
    ageMs: 41 * MINUTE_MS,
  },
  {
    appName: 'Calendar',
    title: 'Design review',
    text: '11:00 – 11:45 · Room 2',
    ageMs: 62 * MINUTE_MS,
  },
] as const;
