import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { selectIsPremium } from '../../features/premium/entitlementSlice';
import { selectSettings } from '../../features/settings/settingsSelectors';
import { settingsChanged } from '../../features/settings/settingsSlice';
import { selectAppearance } from '../../features/system/systemSlice';
import { openWallpaperSettings } from '../../features/system/systemThunks';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { THEME_NAMES, type ThemeName } from '../../theme/createTheme';
import { SPACING } from '../../theme/scales';

export function AppearanceSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openRoute = useOpenRoute();
  const settings = useAppSelector(selectSettings);
  const isPremium = useAppSelector(selectIsPremium);
  const hasSystemPalette = useAppSelector(selectAppearance).paletteColor !== null;
  const hasLargeText = useHasLargeText();
  const isLocked = (theme: ThemeName) => theme === 'monochrome' && !isPremium;

  const handleThemeChange = (theme: ThemeName) => {
    if (isLocked(theme)) openRoute({ name: 'premiumOption', option: 'monochrome' });
    else dispatch(settingsChanged({ theme }));
  };

  const getDynamicColorHint = () => {
    if (!hasSystemPalette) return t('settings.dynamicColorUnavailable');
    if (settings.theme === 'monochrome') return t('settings.dynamicColorInMonochrome');
    return t('settings.dynamicColorHint');
  };

  const getDetailProps = (value: string) => {
    // A value or badge beside a large title leaves the title too little width.
    if (hasLargeText) return { subtitle: isPremium ? value : t('premium.name') };
    return isPremium
      ? { value }
      : { trailing: <Badge icon={Sparkles} label={t('premium.name')} /> };
  };

  const premiumOptions = [
    { option: 'font', value: t(`settings.fonts.${settings.font}`) },
    {
      option: 'keypadColor',
      value: settings.keypadColor?.toUpperCase() ?? t('settings.colors.default'),
    },
    { option: 'labelSize', value: t(`common.sizes.${settings.labelSize}`) },
  ] as const;

  return (
    <>
      <SectionHeader title={t('settings.appearance')} />
      <Card>
        <View style={styles.themes}>
          <SegmentedControl
            label={t('settings.theme')}
            segments={THEME_NAMES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
              icon: isLocked(value) ? Sparkles : undefined,
            }))}
            value={settings.theme}
            maxColumnCount={hasLargeText ? 2 : undefined}
            onChange={handleThemeChange}
          />
        </View>
        <ListRow
          title={t('settings.wallpaper')}
          hasChevron
          onPress={() => void dispatch(openWallpaperSettings())}
        />
        <SwitchRow
          title={t('settings.dynamicColor')}
          subtitle={getDynamicColorHint()}
          disabled={!hasSystemPalette}
          isOn={settings.dynamicColor && hasSystemPalette}
          onChange={(dynamicColor) => dispatch(settingsChanged({ dynamicColor }))}
        />
        {premiumOptions.map(({ option, value }) => (
          <ListRow
            key={option}
            title={t(`settings.options.${option}`)}
            {...getDetailProps(value)}
            hasChevron
            onPress={() => openRoute({ name: 'premiumOption', option })}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  themes: { padding: SPACING.md },
});
