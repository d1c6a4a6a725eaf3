type Rgb = [red: number, green: number, blue: number];

function parseRgb(color: string): Rgb {
  const value = parseInt(color.slice(1, 7), 16);
  return [(value >> 16) & 0xff, (value >> 8) & 0xff, value & 0xff];
}

function formatHexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** `color` is `#rrggbb`, and `alpha` is 0 to 1. */
export function setAlpha(color: string, alpha: number): string {
  return color + formatHexByte(alpha * 255);
}

/** Blends `overlay` into `base`. `amount` is 0 to 1. */
export function mixColors(base: string, overlay: string, amount: number): string {
  const overlayChannels = parseRgb(overlay);
  const channels = parseRgb(base).map(
    (channel, index) => channel + ((overlayChannels[index] ?? channel) - channel) * amount,
  );
  return `#${channels.map(formatHexByte).join('')}`;
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  const [red, green, blue] = parseRgb(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** The WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Black or white, whichever has more contrast on `background`. */
export function getContrastingColor(background: string): '#000000' | '#ffffff' {
  return getContrastRatio(background, '#000000') > getContrastRatio(background, '#ffffff')
    ? '#000000'
    : '#ffffff';
}
