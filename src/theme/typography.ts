export const FONT_NAMES = ['outfit', 'inter', 'spaceGrotesk', 'jetBrainsMono', 'pixelify'] as const;
export type FontName = (typeof FONT_NAMES)[number];

export const LABEL_SIZES = ['S', 'M', 'L'] as const;
export type LabelSize = (typeof LABEL_SIZES)[number];

export type FontWeight = 'Regular' | 'Medium' | 'SemiBold';

/** `digitWidth` is the advance of the widest digit in em, for fitting a clock to its box. */
export const FONTS: Record<FontName, { filePrefix: string; digitWidth: number }> = {
  outfit: { filePrefix: 'Outfit', digitWidth: 0.62 },
  inter: { filePrefix: 'Inter', digitWidth: 0.66 },
  spaceGrotesk: { filePrefix: 'SpaceGrotesk', digitWidth: 0.64 },
  jetBrainsMono: { filePrefix: 'JetBrainsMono', digitWidth: 0.68 },
  pixelify: { filePrefix: 'PixelifySans', digitWidth: 0.62 },
};

/** Android resolves a bundled font by file name, so each weight is its own family. */
export function getFontFamily(font: FontName, weight: FontWeight): string {
  return `${FONTS[font].filePrefix}-${weight}`;
}

export const LABEL_FONT_SIZES: Record<LabelSize, { result: number; pin: number }> = {
  S: { result: 16, pin: 12 },
  M: { result: 18, pin: 13 },
  L: { result: 21, pin: 15 },
};

interface TextVariantStyle {
  size: number;
  weight: FontWeight;
  /** Line height in em. */
  leading: number;
  /** Letter spacing in em. */
  tracking: number;
  /** The most that the system's font scale enlarges this text. Large text needs less. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  clock: { size: 108, weight: 'SemiBold', leading: 1.12, tracking: -0.03, maxScale: 1 },
  hero: { size: 36, weight: 'SemiBold', leading: 1.12, tracking: -0.02, maxScale: 1.2 },
  title: { size: 30, weight: 'SemiBold', leading: 1.25, tracking: -0.02, maxScale: 1.3 },
  heading: { size: 22, weight: 'SemiBold', leading: 1.28, tracking: -0.01, maxScale: 1.5 },
  large: { size: 18, weight: 'Regular', leading: 1.34, tracking: 0, maxScale: 2 },
  button: { size: 16, weight: 'SemiBold', leading: 1.3, tracking: 0, maxScale: 1.6 },
  row: { size: 16, weight: 'Medium', leading: 1.3, tracking: 0, maxScale: 2 },
  body: { size: 15, weight: 'Regular', leading: 1.4, tracking: 0, maxScale: 2 },
  section: { size: 14, weight: 'SemiBold', leading: 1.3, tracking: 0, maxScale: 2 },
  overline: { size: 14, weight: 'SemiBold', leading: 1.3, tracking: 0.24, maxScale: 1.2 },
  detail: { size: 13, weight: 'Regular', leading: 1.36, tracking: 0, maxScale: 2 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
