import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccentedText } from '../../components/AccentedText';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Keypad } from '../../components/keypad/Keypad';
import { selectVisibleApps } from '../../features/apps/appsSelectors';
import { NoMatch } from '../../features/search/NoMatch';
import { SearchResults } from '../../features/search/SearchResults';
import {
  searchLibrary,
  selectSearchIndex,
  selectSearchOptions,
} from '../../features/search/searchSelectors';
import { MAX_INPUT_LENGTH } from '../../features/search/searchSlice';
import { getT9Code } from '../../features/search/t9';
import { useAppSelector } from '../../hooks/useAppStore';
import { useHardwareKeys } from '../../hooks/useHardwareKeys';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { KeypadKey } from '../../services/LauncherWindow';
import type { RootState } from '../../store/types';
import { SPACING } from '../../theme/scales';
import { formatCodePreview } from '../../utils/formatDigits';

/** An app that this phone has, so that the suggested digits find something. */
function selectExampleLabel(state: RootState): string | undefined {
  const apps = selectVisibleApps(state);
  return (apps.find(({ packageName }) => packageName.includes('calculator')) ?? apps[0])?.label;
}

function Introduction() {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const name = useAppSelector(selectExampleLabel);
  const digits = name ? formatCodePreview(getT9Code(name)) : '';

  return (
    <View style={[styles.introduction, !isCompact && styles.spacious]}>
      <AppText role="heading" variant="hero" size={isCompact ? 28 : undefined} maxScale={1}>
        {t('onboarding.title')}
      </AppText>
      <AccentedText
        maxScale={1.3}
        numberOfLines={3}
        text={name ? t('onboarding.example', { digits, name }) : t('onboarding.hint')}
        accent={digits}
      />
    </View>
  );
}

/** Searches the phone's real apps, and opens none: OK moves on. */
export function KeypadStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const [digits, setDigits] = useState('');
  const index = useAppSelector(selectSearchIndex);
  const options = useAppSelector(selectSearchOptions);
  const hasInput = digits !== '';

  const handleClear = useCallback(() => setDigits(''), []);
  const handleKeyPress = useCallback(
    (key: KeypadKey) => {
      if (key === 'ok') onDone();
      else if (key === 'backspace') setDigits((current) => current.slice(0, -1));
      else setDigits((current) => (current + key).slice(0, MAX_INPUT_LENGTH));
    },
    [onDone],
  );
  useHardwareKeys(handleKeyPress);

  return (
    <>
      {!(isCompact && hasInput) && <Introduction />}
      <View style={styles.demo}>
        {hasInput && (
          <SearchResults
            digits={digits}
            results={searchLibrary(index, digits, options).slice(0, 3)}
            noMatch={<NoMatch digits={digits} hint={t('home.noMatchHint')} />}
          />
        )}
        <Keypad
          actionKey={hasInput ? 'ok' : 'inactiveOk'}
          hasInput={hasInput}
          onKeyPress={handleKeyPress}
          onClear={handleClear}
        />
      </View>
      <View style={styles.footer}>
        <Button label={t('onboarding.continue')} onPress={onDone} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.md, paddingHorizontal: 20 },
  spacious: { marginTop: 'auto', paddingTop: SPACING.lg },
  // The limit keeps the introduction near the keypad on a tablet.
  demo: { flex: 1, maxHeight: 600, justifyContent: 'flex-end', paddingHorizontal: SPACING.md },
  footer: { padding: SPACING.lg, paddingBottom: SPACING.sm },
});
