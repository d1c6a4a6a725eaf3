import { createContext, use } from 'react';

import { createTheme, DEFAULT_THEME_OPTIONS, type Theme } from './createTheme';

/** The default value serves the error screen, which renders without the store. */
export const ThemeContext = createContext<Theme>(
  createTheme(DEFAULT_THEME_OPTIONS, { colorScheme: 'dark', fontScale: 1, paletteColor: null }),
);

export function useTheme(): Theme {
  return use(ThemeContext);
}
