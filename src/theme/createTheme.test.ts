import fc from 'fast-check';

import { getContrastRatio, mixColors } from './colorMath';
import { createTheme, DEFAULT_THEME_OPTIONS, type ThemeOptions } from './createTheme';

const MIN_CONTRAST = 4.5;
const THEMES = ['dark', 'light', 'monochrome'] as const;
const SURFACES = ['background', 'sheet', 'card', 'control', 'accentSurface'] as const;
const TEXT_COLORS = ['text', 'secondaryText', 'accent', 'danger', 'warning'] as const;

const hexColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);

function buildTheme(options: Partial<ThemeOptions>, paletteColor: string | null = null) {
  return createTheme(
    { ...DEFAULT_THEME_OPTIONS, ...options },
    { colorScheme: 'light', fontScale: 1, paletteColor },
  );
}

function getLowestContrast({ colors }: ReturnType<typeof buildTheme>) {
  return Math.min(
    getContrastRatio(colors.onAccent, colors.accent),
    getContrastRatio(colors.danger, colors.dangerSurface),
    ...SURFACES.flatMap((surface) =>
      TEXT_COLORS.map((text) => getContrastRatio(colors[text], colors[surface])),
    ),
  );
}

test('the system theme follows the colour scheme', () => {
  expect(buildTheme({ theme: 'system' }).isDark).toBe(false);
});

test.each(THEMES)('all text is readable on every surface of the %s theme', (theme) => {
  expect(getLowestContrast(buildTheme({ theme }))).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test.each(['dark', 'light'] as const)(
  'the %s theme stays readable under any system palette',
  (theme) => {
    fc.assert(
      fc.property(hexColor, (color) => {
        expect(
          getLowestContrast(buildTheme({ theme, dynamicColor: true }, color)),
        ).toBeGreaterThanOrEqual(MIN_CONTRAST);
      }),
      { seed: 9 },
    );
  },
);

test('dynamic colour takes the accent from the system palette', () => {
  const { accent } = buildTheme({ theme: 'dark', dynamicColor: true }, '#3355ff').colors;

  expect(accent).toMatch(/^#[0-9a-f]{4}ff$/);
});

test('the digits are readable on any keypad colour', () => {
  fc.assert(
    fc.property(hexColor, (keypadColor) => {
      const { gradient, text } = buildTheme({ keypadColor }).keyColors;
      for (const color of gradient)
        expect(getContrastRatio(text, color)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    }),
    { seed: 9, numRuns: 500 },
  );
});

describe.each([
  ['dark', '#ffffff'],
  ['light', '#000000'],
] as const)('the %s theme on a %s wallpaper', (theme, wallpaper) => {
  const { colors, scrimOpacity } = buildTheme({ theme });

  test('keeps the clock readable', () => {
    const backdrop = mixColors(wallpaper, colors.background, scrimOpacity.idle);

    expect(getContrastRatio(colors.text, backdrop)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(['secondaryText', 'accent'] as const)('keeps the %s of results readable', (name) => {
    const backdrop = mixColors(wallpaper, colors.background, scrimOpacity.typing);

    expect(getContrastRatio(colors[name], backdrop)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
