import { LABEL_SET_NAMES, type LabelSetName } from '../phone/samples/labelSets';

export const THEME_NAMES = ['dark', 'light', 'monochrome'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

/** `auto` is the dark or the light wallpaper, following the system's colour scheme. */
export const WALLPAPER_NAMES = ['auto', 'dark', 'light', 'white', 'black'] as const;
export type WallpaperName = (typeof WALLPAPER_NAMES)[number];

export interface QueryOptions {
  scenario: string | null;
  theme: ThemeName | null;
  wallpaper: WallpaperName | null;
  labels: LabelSetName | null;
  fontScale: number | null;
  appCount: number | null;
  isFrameless: boolean;
  hasSoftKeyboard: boolean;
}

export function parseQueryOptions(search: string): QueryOptions {
  const parameters = new URLSearchParams(search);

  function parseChoice<Choice extends string>(name: string, choices: readonly Choice[]) {
    return choices.find((choice) => choice === parameters.get(name)) ?? null;
  }

  function parsePositiveNumber(name: string): number | null {
    const value = Number(parameters.get(name));
    return value > 0 ? value : null;
  }

  return {
    scenario: parameters.get('scenario'),
    theme: parseChoice('theme', THEME_NAMES),
    wallpaper: parseChoice('wallpaper', WALLPAPER_NAMES),
    labels: parseChoice('labels', LABEL_SET_NAMES),
    fontScale: parsePositiveNumber('fontScale'),
    appCount: parsePositiveNumber('appCount'),
    isFrameless: parameters.has('frameless'),
    hasSoftKeyboard: parameters.has('softKeyboard'),
  };
}
