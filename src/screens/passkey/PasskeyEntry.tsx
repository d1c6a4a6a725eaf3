import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { Keypad } from '../../components/keypad/Keypad';
import { ScreenScrollView } from '../../components/ScreenContent';
import { MIN_PASSKEY_LENGTH } from '../../features/vault/vaultConfig';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHardwareKeys } from '../../hooks/useHardwareKeys';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { SPACING } from '../../theme/scales';
import { PasskeyDots } from './PasskeyDots';
import { usePasskeyInput } from './usePasskeyInput';

interface PasskeyEntryProps {
  title: string;
  message: ReactNode;
  isError: boolean;
  isLockedOut?: boolean;
  /** Links above the keypad. */
  actions?: ReactNode;
  /** Receives 4 to 8 digits. Keys are ignored until it resolves. */
  onSubmit: (passkey: string) => Promise<void>;
}

export function PasskeyEntry({
  title,
  message,
  isError,
  isLockedOut = false,
  actions,
  onSubmit,
}: PasskeyEntryProps) {
  const { isCompact } = useWindowLayout();
  const { digitCount, handleKeyPress, handleClear } = usePasskeyInput(onSubmit, isLockedOut);
  useHardwareKeys(handleKeyPress);
  useAnnouncement(title);

  return (
    <>
      <ScreenScrollView>
        <View style={[styles.prompt, !isCompact && styles.spacious]}>
          {!isCompact && (
            <View style={styles.icon}>
              <IconCircle icon={Lock} tone={isLockedOut ? 'danger' : 'accent'} />
            </View>
          )}

          <AppText role="heading" variant="heading" size={26} maxScale={1.1} align="center">
            {title}
          </AppText>

          {/* Android drops the live region of a flattened view. A countdown is not announced. */}
          <View aria-live={isLockedOut ? undefined : 'polite'} collapsable={false}>
            <AppText color={isError ? 'danger' : 'secondaryText'} maxScale={1.3} align="center">
              {message}
            </AppText>
          </View>
          <PasskeyDots digitCount={digitCount} />
        </View>
        <View style={styles.actions}>{actions}</View>
      </ScreenScrollView>
      <View style={styles.dock}>
        <Keypad
          actionKey={digitCount >= MIN_PASSKEY_LENGTH ? 'ok' : 'inactiveOk'}
          hasInput={digitCount > 0}
          hasLetters={false}
          isDisabled={isLockedOut}
          onKeyPress={handleKeyPress}
          onClear={handleClear}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
  // The limit keeps the dots near the keypad on a tablet.
  spacious: { maxHeight: 440, marginTop: 'auto', paddingTop: SPACING.xl },
  icon: { marginBottom: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    marginBottom: -SPACING.lg,
  },
  dock: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
