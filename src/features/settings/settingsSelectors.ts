import { createAppSelector } from '../../store/createAppSelector';
import type { RootState } from '../../store/types';
import { createTheme } from '../../theme/createTheme';
import { selectIsPremium } from '../premium/entitlementSlice';
import { selectAppearance } from '../system/systemSlice';
import { DEFAULT_SETTINGS, type Settings } from './settingsSchema';

/** What the user chose, including Premium options that are not in effect. */
export const selectStoredSettings = (state: RootState) => state.settings;

/** The settings in effect under the current entitlement. */
export const selectSettings = createAppSelector(
  [selectStoredSettings, selectIsPremium],
  (settings, isPremium): Settings =>
    isPremium
      ? settings
      : {
          ...settings,
          theme: settings.theme === 'monochrome' ? DEFAULT_SETTINGS.theme : settings.theme,
          font: DEFAULT_SETTINGS.font,
          keypadColor: DEFAULT_SETTINGS.keypadColor,
          labelSize: DEFAULT_SETTINGS.labelSize,
        },
);

// Each option is its own input, so that a change of another setting renders nothing again.
export const selectTheme = createAppSelector(
  [
    (state) => selectSettings(state).theme,
    (state) => selectSettings(state).dynamicColor,
    (state) => selectSettings(state).font,
    (state) => selectSettings(state).keypadColor,
    (state) => selectSettings(state).labelSize,
    selectAppearance,
  ],
  (theme, dynamicColor, font, keypadColor, labelSize, appearance) =>
    createTheme({ theme, dynamicColor, font, keypadColor, labelSize }, appearance),
);
