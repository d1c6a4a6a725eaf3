import { icons } from 'lucide';
import sharp from 'sharp';
import type { Connect, Plugin } from 'vite';
import { z } from 'zod';

import type { GlyphName, IconDesign } from './phone/appIcons';

const ICON_SIZE = 48;
const IMAGE_SIZE_PX = 192;
const GLYPH_SIZE = 24;
const WORK_BADGE_COLOR = '#1a63d8';

const designSchema = z.object({
  glyph: z.enum(Object.keys(icons) as GlyphName[]),
  color: z
    .string()
    .regex(/^#[\da-f]{6}$/i)
    .optional(),
  hasWorkBadge: z.stringbool().optional(),
});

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

/** A square, full-bleed icon: the launcher applies the mask. */
function drawIcon({ glyph, color = 'none', hasWorkBadge }: IconDesign): string {
  const background = `<rect width="${ICON_SIZE}" height="${ICON_SIZE}" fill="${color}"/>`;
  const badge = hasWorkBadge
    ? `<circle cx="36" cy="36" r="8.5" fill="${WORK_BADGE_COLOR}" stroke="#fff"/>` +
      drawGlyph('Briefcase', 36, 10)
    : '';
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}" ` +
    `viewBox="0 0 ${ICON_SIZE} ${ICON_SIZE}">` +
    `${background}${drawGlyph(glyph, ICON_SIZE / 2, 26)}${badge}</svg>`
  );
}

function renderPng(requestUrl: string): Promise<Buffer> {
  const { searchParams } = new URL(requestUrl, 'http://localhost');
  const design = designSchema.parse(Object.fromEntries(searchParams));
  return sharp(Buffer.from(drawIcon(design)))
    .png()
    .toBuffer();
}

function addIconRoute({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use('/icons', (request, response, next) => {
    renderPng(request.url ?? '').then((png) => {
      response.writeHead(200, { 'Content-Type': 'image/png', 'Cache-Control': 'max-age=3600' });
      response.end(png);
    }, next);
  });
}

/**
 * Serves the simulated phone's icons as PNG files, which is what `IconCache.kt` gives the app.
 * Chromium builds a document for each SVG image, which would double the time of a key press.
 */
export function createIconServer(): Plugin {
  return { name: 'icons', configureServer: addIconRoute, configurePreviewServer: addIconRoute };
}
