/** Opaque colours, as `#rrggbb`. */
export interface Palette {
  background: string;
  sheet: string;
  card: string;
  control: string;
  border: string;
  floating: string;
  text: string;
  secondaryText: string;
  accent: string;
  onAccent: string;
  danger: string;
  warning: string;
}

export const DARK_PALETTE: Palette = {
  background: '#000000',
  sheet: '#0d0d0d',
  card: '#131313',
  control: '#1a1a1a',
  border: '#2a2a2a',
  floating: '#0a0a0a',
  text: '#ffffff',
  secondaryText: '#a3a3a3',
  accent: '#2ed373',
  onAccent: '#04210f',
  danger: '#ff6b5e',
  warning: '#ffb454',
};

export const LIGHT_PALETTE: Palette = {
  background: '#f4f5f3',
  sheet: '#fafbf9',
  card: '#ffffff',
  control: '#eaece9',
  border: '#d9dcd8',
  floating: '#ffffff',
  text: '#101211',
  secondaryText: '#5c615e',
  accent: '#0b7a3d',
  onAccent: '#ffffff',
  danger: '#c0281c',
  warning: '#8a5300',
};

export const MONOCHROME_PALETTE: Palette = {
  ...DARK_PALETTE,
  accent: '#ffffff',
  onAccent: '#000000',
  danger: '#ffffff',
  warning: '#d4d4d4',
};
