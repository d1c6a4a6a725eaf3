import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { openLauncherAppInfo } from '../../features/permissions/permissionsThunks';
import { useAppDispatch } from '../../hooks/useAppStore';

const STEPS = ['tryOnce', 'allow', 'tryAgain'] as const;

export function RestrictedSettingsSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmationSheet
      title={t('permissions.restricted.title')}
      message={t('permissions.restricted.message')}
      confirmLabel={t('permissions.restricted.action')}
      onConfirm={() => void dispatch(openLauncherAppInfo())}
    >
      <Stack top="md" gap="xs">
        {STEPS.map((step, index) => (
          <ListRow
            key={step}
            isFlush
            leading={
              <View style={styles.number}>
                <Badge label={String(index + 1)} />
              </View>
            }
            title={t(`permissions.restricted.${step}`)}
          />
        ))}
      </Stack>
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 32, alignItems: 'center' },
});
