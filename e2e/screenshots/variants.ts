import { DISPLAY_SIZES, type DisplaySize } from '../../dev/phone/display';
import type { PreviewQuery } from '../support/previewPage';

export interface Variant {
  size: DisplaySize;
  query: PreviewQuery;
}

const { phone, small, tablet } = DISPLAY_SIZES;

export const VARIANTS: Record<string, Variant> = {
  dark: { size: phone, query: { theme: 'dark' } },
  light: { size: phone, query: { theme: 'light' } },
  monochrome: { size: phone, query: { theme: 'monochrome' } },
  small: { size: small, query: {} },
  tablet: { size: tablet, query: {} },
  'tablet-landscape': { size: { width: tablet.height, height: tablet.width }, query: {} },
  landscape: { size: { width: phone.height, height: phone.width }, query: {} },
  'font-2': { size: phone, query: { fontScale: '2' } },
  'small-font-2': { size: small, query: { fontScale: '2' } },
  keyboard: { size: phone, query: { softKeyboard: '' } },
  'long-labels': { size: phone, query: { labels: 'long' } },
  'rtl-labels': { size: phone, query: { labels: 'rtl' } },
  // Each wallpaper is paired with the theme whose text it contrasts with least.
  'white-wallpaper': { size: phone, query: { wallpaper: 'white', theme: 'dark' } },
  'black-wallpaper': { size: phone, query: { wallpaper: 'black', theme: 'light' } },
};
