import { icons } from 'lucide';

export type GlyphName = keyof typeof icons;

const ICON_SIZE = 48;
const GLYPH_SIZE = 24;
const WORK_BADGE_COLOR = '#1a63d8';

function drawGlyph(glyph: GlyphName, center: number, size: number): string {
  const elements = icons[glyph].map(([tag, attributes]) => {
    const pairs = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
    return `<${tag} ${pairs.join(' ')}/>`;
  });
  const offset = center - size / 2;
  return (
    `<g transform="translate(${offset} ${offset}) scale(${size / GLYPH_SIZE})" fill="none" ` +
    `stroke="#fff" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">` +
    `${elements.join('')}</g>`
  );
}

function createSvgUri(content: string): string {
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="192" height="192" ` +
    `viewBox="0 0 ${ICON_SIZE} ${ICON_SIZE}">${content}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** A square, full-bleed icon: the launcher applies the mask. */
export function createIconUri(glyph: GlyphName, color: string, hasWorkBadge = false): string {
  const background = `<rect width="${ICON_SIZE}" height="${ICON_SIZE}" fill="${color}"/>`;
  const badge = hasWorkBadge
    ? `<circle cx="36" cy="36" r="8.5" fill="${WORK_BADGE_COLOR}" stroke="#fff"/>` +
      drawGlyph('Briefcase', 36, 10)
    : '';
  return createSvgUri(background + drawGlyph(glyph, ICON_SIZE / 2, 26) + badge);
}

export function createMonochromeIconUri(glyph: GlyphName): string {
  return createSvgUri(drawGlyph(glyph, ICON_SIZE / 2, 26));
}
