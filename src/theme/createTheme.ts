import type { AppearanceSnapshot } from '../services/SystemAppearance';
import { getContrastingColor, mixColors, setAlpha } from './colorMath';
import { createDynamicPalette } from './dynamicPalette';
import { DARK_PALETTE, LIGHT_PALETTE, MONOCHROME_PALETTE, type Palette } from './palettes';
import type { FontName, LabelSize } from './typography';

export const THEME_NAMES = ['system', 'light', 'dark', 'monochrome'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export interface ThemeOptions {
  theme: ThemeName;
  dynamicColor: boolean;
  font: FontName;
  /** `#rrggbb`, or null for the theme's own key colour. */
  keypadColor: string | null;
  labelSize: LabelSize;
}

/** The least that gives Home's text a contrast of 4.5:1 on an all-white or all-black wallpaper. */
const SCRIM_OPACITIES = {
  dark: { idle: 0.55, typing: 0.88 },
  light: { idle: 0.55, typing: 0.96 },
  monochrome: { idle: 1, typing: 1 },
};

function deriveColors(palette: Palette, isDark: boolean) {
  return {
    ...palette,
    floating: setAlpha(palette.floating, 0.92),
    floatingEdge: isDark ? setAlpha('#ffffff', 0.16) : setAlpha('#000000', 0.1),
    scrim: setAlpha('#000000', isDark ? 0.6 : 0.4),
    highlight: isDark ? setAlpha(palette.text, 0.1) : setAlpha(palette.card, 0.85),
    divider: mixColors(palette.card, palette.border, 0.6),
    track: mixColors(palette.border, palette.text, 0.1),
    outline: mixColors(palette.card, palette.text, 0.45),
    accentSurface: mixColors(palette.card, palette.accent, isDark ? 0.13 : 0.09),
    dangerSurface: mixColors(palette.card, palette.danger, isDark ? 0.14 : 0.09),
  };
}

function deriveKeyColors(palette: Palette, keypadColor: string | null) {
  if (keypadColor === null) {
    return {
      gradient: [mixColors(palette.control, '#ffffff', 0.03), palette.control],
      text: palette.text,
      secondaryText: palette.secondaryText,
    };
  }
  const text = getContrastingColor(keypadColor);
  // The gradient moves away from the text colour, so that it can only add contrast.
  const gradient =
    text === '#000000'
      ? [mixColors(keypadColor, '#ffffff', 0.12), keypadColor]
      : [keypadColor, mixColors(keypadColor, '#000000', 0.12)];
  return { gradient, text, secondaryText: text };
}

export function createTheme(options: ThemeOptions, appearance: AppearanceSnapshot) {
  const name = options.theme === 'system' ? appearance.colorScheme : options.theme;
  const isMonochrome = name === 'monochrome';
  const isDark = name !== 'light';
  const basePalette = { light: LIGHT_PALETTE, dark: DARK_PALETTE, monochrome: MONOCHROME_PALETTE }[
    name
  ];
  const systemColor = options.dynamicColor && !isMonochrome ? appearance.paletteColor : null;
  const palette = systemColor ? createDynamicPalette(basePalette, systemColor) : basePalette;

  return {
    isDark,
    isMonochrome,
    colors: deriveColors(palette, isDark),
    keyColors: deriveKeyColors(palette, isMonochrome ? null : options.keypadColor),
    scrimOpacity: SCRIM_OPACITIES[name],
    font: options.font,
    fontScale: appearance.fontScale,
    labelSize: options.labelSize,
  };
}

export type Theme = ReturnType<typeof createTheme>;
export type ColorName = keyof Theme['colors'];

export const DEFAULT_THEME_OPTIONS: ThemeOptions = {
  theme: 'system',
  dynamicColor: false,
  font: 'outfit',
  keypadColor: null,
  labelSize: 'M',
};
