import type { GlyphName } from '../appIcons';

export interface SampleWidget {
  label: string;
  appName: string;
  className: string;
  minHeightDp: number;
  hasConfiguration: boolean;
  colors: [string, string];
  figure: string;
  title: string;
  detail: string;
  /** A widget with a glyph has the large layout, and one without it the single row. */
  glyph?: GlyphName;
}

export const SAMPLE_WIDGETS: readonly SampleWidget[] = [
  {
    label: 'Forecast',
    appName: 'Weather',
    className: 'ForecastWidget',
    minHeightDp: 160,
    hasConfiguration: false,
    colors: ['#1a66c4', '#3f95dd'],
    figure: '12°',
    title: 'Partly cloudy',
    detail: 'High 14° · Low 7°',
    glyph: 'CloudSun',
  },
  {
    label: 'Next event',
    appName: 'Calendar',
    className: 'NextEventWidget',
    minHeightDp: 80,
    hasConfiguration: false,
    colors: ['#1c2130', '#1c2130'],
    figure: '10',
    title: 'Design review',
    detail: '11:00 – 11:45',
  },
  {
    label: 'Steps',
    appName: 'Fitness',
    className: 'StepsWidget',
    minHeightDp: 160,
    hasConfiguration: false,
    colors: ['#0b6b4a', '#1a9a66'],
    figure: '6,204',
    title: 'Steps today',
    detail: '78% of your goal',
    glyph: 'Footprints',
  },
  {
    label: 'Balance',
    appName: 'Bank',
    className: 'BalanceWidget',
    minHeightDp: 80,
    hasConfiguration: false,
    colors: ['#10302d', '#10302d'],
    figure: '€842',
    title: 'Current account',
    detail: 'Updated just now',
  },
  {
    label: 'Departures',
    appName: 'Trains',
    className: 'DeparturesWidget',
    minHeightDp: 160,
    hasConfiguration: true,
    colors: ['#4a2a9c', '#7a4fd6'],
    figure: '10:04',
    title: 'To Central',
    detail: 'Platform 2 · On time',
    glyph: 'TrainFront',
  },
];
