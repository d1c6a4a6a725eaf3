import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { selectSettings } from '../../features/settings/settingsSelectors';
import { settingsChanged } from '../../features/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';

/** States the vault's limit, until the user dismisses it. */
export function VaultNotice() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const isDismissed = useAppSelector((state) => selectSettings(state).hasSeenVaultNotice);
  if (isDismissed) return null;

  return (
    <View style={[styles.notice, { backgroundColor: colors.accentSurface }]}>
      <AppText size={14} style={styles.text}>
        {t('vault.notice')}
      </AppText>
      <Button
        variant="link"
        label={t('common.gotIt')}
        onPress={() => dispatch(settingsChanged({ hasSeenVaultNotice: true }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
