import { useEffect, type ReactNode } from 'react';

import { useServices } from '../hooks/useServices';
import type { Theme } from '../theme/createTheme';
import { ThemeContext } from '../theme/ThemeContext';

/** Applies `theme` to `children` and to the icons of the system bars. */
export function ThemeProvider({ theme, children }: { theme: Theme; children: ReactNode }) {
  const { launcherWindow } = useServices();
  useEffect(() => {
    launcherWindow.setSystemBarIcons(theme.isDark ? 'light' : 'dark');
  }, [launcherWindow, theme.isDark]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
