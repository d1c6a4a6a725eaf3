import type { Unsubscribe } from './Unsubscribe';

export interface AppearanceSnapshot {
  colorScheme: 'light' | 'dark';
  fontScale: number;
  /** `#rrggbb` from the system palette, or null below Android 12. */
  paletteColor: string | null;
}

export interface SystemAppearance {
  getSnapshot(): AppearanceSnapshot;
  subscribe(listener: () => void): Unsubscribe;
}
