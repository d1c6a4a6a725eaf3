import { argbFromHex, Hct, hexFromArgb, TonalPalette } from '@material/material-color-utilities';

import type { Palette } from './palettes';

const SURFACE_CHROMA = 6;

/**
 * Gives `base` the hue of the system palette. Each colour keeps its tone (perceived lightness),
 * so every contrast ratio of `base` is preserved.
 */
export function createDynamicPalette(base: Palette, systemColor: string): Palette {
  const { hue, chroma } = Hct.fromInt(argbFromHex(systemColor));
  const accentTones = TonalPalette.fromHueAndChroma(hue, chroma);
  const surfaceTones = TonalPalette.fromHueAndChroma(hue, Math.min(chroma, SURFACE_CHROMA));
  const tintColor = (tones: TonalPalette, color: string) =>
    hexFromArgb(tones.tone(Hct.fromInt(argbFromHex(color)).tone));

  return {
    ...base,
    background: tintColor(surfaceTones, base.background),
    sheet: tintColor(surfaceTones, base.sheet),
    card: tintColor(surfaceTones, base.card),
    control: tintColor(surfaceTones, base.control),
    border: tintColor(surfaceTones, base.border),
    floating: tintColor(surfaceTones, base.floating),
    accent: tintColor(accentTones, base.accent),
    onAccent: tintColor(accentTones, base.onAccent),
  };
}
