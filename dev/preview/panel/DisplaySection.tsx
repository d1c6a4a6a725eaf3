import { useState } from 'react';

import { DISPLAY_SIZES } from '../../phone/display';
import { LABEL_SET_NAMES, LABEL_SETS, type LabelSetName } from '../../phone/samples/labelSets';
import type { DisplaySettings } from '../DisplaySettings';
import { WALLPAPER_NAMES, type QueryOptions } from '../queryOptions';
import { Choice, Readout, Section, Toggle, type PhoneSectionProps } from './controls';

const SIZE_NAMES = Object.keys(DISPLAY_SIZES) as DisplaySettings['sizeName'][];
const NO_PALETTE = 'none';
const PALETTE_NAMES: Record<string, string> = {
  '#3a7f8c': 'Teal',
  '#6750a4': 'Violet',
  '#b3541e': 'Rust',
  [NO_PALETTE]: 'None (Android 11)',
};
const LABEL_SET_TITLES = { normal: 'Normal', long: 'Very long', rtl: 'Right to left' };

interface DisplaySectionProps extends PhoneSectionProps {
  options: QueryOptions;
  display: DisplaySettings;
  onChange: (update: Partial<DisplaySettings>) => void;
}

export function DisplaySection({ phone, options, display, onChange }: DisplaySectionProps) {
  const [labelSetName, setLabelSetName] = useState(options.labels ?? 'normal');
  const appearance = phone.appearance.getAppearance();
  const flags = phone.window.getFlags();
  const activeFlags = [
    flags.isSecure && 'secure',
    flags.keepsScreenOn && 'screen on',
    flags.isLandscapeAllowed && 'landscape',
  ].filter(Boolean);

  function handleLabelSetChange(name: LabelSetName): void {
    setLabelSetName(name);
    phone.apps.relabelApps(LABEL_SETS[name]);
  }

  return (
    <Section title="Display" glyph="SunMoon">
      <Choice
        label="Colour scheme"
        value={appearance.colorScheme}
        choices={['dark', 'light']}
        onChange={(colorScheme) => phone.appearance.setAppearance({ colorScheme })}
      />
      <Choice
        label="System palette"
        value={appearance.paletteColor ?? NO_PALETTE}
        choices={Object.keys(PALETTE_NAMES)}
        formatChoice={(color) => PALETTE_NAMES[color] ?? color}
        onChange={(color) =>
          phone.appearance.setAppearance({ paletteColor: color === NO_PALETTE ? null : color })
        }
      />
      <Choice
        label="Font scale"
        value={appearance.fontScale}
        choices={[0.85, 1, 1.3, 1.5, 2]}
        onChange={(fontScale) => phone.appearance.setAppearance({ fontScale })}
      />
      <Choice
        label="Wallpaper"
        value={display.wallpaper}
        choices={WALLPAPER_NAMES}
        onChange={(wallpaper) => onChange({ wallpaper })}
      />
      <Choice
        label="App labels"
        value={labelSetName}
        choices={LABEL_SET_NAMES}
        formatChoice={(name) => LABEL_SET_TITLES[name]}
        onChange={handleLabelSetChange}
      />
      <Choice
        label="Size"
        value={display.sizeName}
        choices={SIZE_NAMES}
        formatChoice={(name) => `${DISPLAY_SIZES[name].width} × ${DISPLAY_SIZES[name].height}`}
        onChange={(sizeName) => onChange({ sizeName })}
      />
      <Toggle
        label="Rotate, where the screen allows it"
        value={display.isRotated}
        onChange={(isRotated) => onChange({ isRotated })}
      />
      <Toggle
        label="Soft keyboard in text fields"
        value={display.hasSoftKeyboard}
        onChange={(hasSoftKeyboard) => onChange({ hasSoftKeyboard })}
      />
      <Readout label="Window flags" value={activeFlags.join(', ') || 'none'} />
    </Section>
  );
}
