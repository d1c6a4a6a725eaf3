import type { icons } from 'lucide';

export type GlyphName = keyof typeof icons;

export interface IconDesign {
  glyph: GlyphName;
  /** The background, without which the icon is a monochrome layer. */
  color?: string;
  hasWorkBadge?: boolean;
}

/** The address at which `dev/iconServer.mts` draws `design`. Each `name` is a separate file, as on a phone. */
export function createIconUri(name: string, { glyph, color, hasWorkBadge }: IconDesign): string {
  const query = new URLSearchParams({ glyph });
  if (color) query.set('color', color);
  if (hasWorkBadge) query.set('hasWorkBadge', 'true');
  return `/icons/${encodeURIComponent(name)}.png?${query.toString()}`;
}
