import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import type { PremiumOption } from '../../features/navigation/routes';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { selectIsPremium } from '../../features/premium/entitlementSlice';
import { selectSettings } from '../../features/settings/settingsSelectors';
import { settingsChanged } from '../../features/settings/settingsSlice';
import { selectAppearance } from '../../features/system/systemSlice';
import { useScrollToEndOnKeyboard } from '../../features/system/useScrollToEndOnKeyboard';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createTheme, type ThemeOptions } from '../../theme/createTheme';
import { ThemeContext } from '../../theme/ThemeContext';
import { LABEL_SIZES } from '../../theme/typography';
import { FontPicker } from './FontPicker';
import { HomePreview } from './HomePreview';
import { KeypadColorPicker } from './KeypadColorPicker';

/** With Premium a choice applies at once. Without it, only the preview changes until the user buys. */
export function PremiumOptionScreen({ option }: { option: PremiumOption }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openRoute = useOpenRoute();
  const isPremium = useAppSelector(selectIsPremium);
  const settings = useAppSelector(selectSettings);
  const appearance = useAppSelector(selectAppearance);
  const hasLargeText = useHasLargeText();
  const scrollViewRef = useScrollToEndOnKeyboard();
  const [draft, setDraft] = useState<Partial<ThemeOptions>>(
    option === 'monochrome' ? { theme: 'monochrome' } : {},
  );
  const options = useMemo(() => ({ ...settings, ...draft }), [draft, settings]);
  const previewTheme = useMemo(() => createTheme(options, appearance), [appearance, options]);

  // Storing a draft before the purchase would replace the free theme even if the user cancels.
  useEffect(() => {
    if (isPremium) dispatch(settingsChanged(draft));
  }, [dispatch, draft, isPremium]);

  return (
    <Screen
      footer={
        !isPremium && (
          <Button
            icon={hasLargeText ? undefined : Sparkles}
            label={t('premium.unlock')}
            onPress={() => openRoute({ name: 'paywall' })}
          />
        )
      }
    >
      <ScreenScrollView
        ref={scrollViewRef}
        title={t(`settings.options.${option}`)}
        subtitle={isPremium ? undefined : t('premium.previewHint')}
      >
        <Stack gap="lg">
          <ThemeContext value={previewTheme}>
            <HomePreview
              hasResults={option !== 'keypadColor'}
              hasKeypad={option === 'keypadColor' || option === 'monochrome'}
            />
          </ThemeContext>
          {option === 'font' && (
            <FontPicker font={options.font} onChange={(font) => setDraft({ font })} />
          )}
          {option === 'keypadColor' && (
            <KeypadColorPicker
              color={options.keypadColor}
              onChange={(keypadColor) => setDraft({ keypadColor })}
            />
          )}
          {option === 'labelSize' && (
            <SegmentedControl
              label={t('settings.options.labelSize')}
              segments={LABEL_SIZES.map((value) => ({ value, label: t(`common.sizes.${value}`) }))}
              value={options.labelSize}
              onChange={(labelSize) => setDraft({ labelSize })}
            />
          )}
        </Stack>
      </ScreenScrollView>
    </Screen>
  );
}
