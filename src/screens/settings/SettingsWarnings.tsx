import CircleAlert from 'lucide-react-native/icons/circle-alert';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { selectIsGranted } from '../../features/permissions/permissionsSlice';
import { requestPermission } from '../../features/permissions/permissionsThunks';
import { selectStorageIssues } from '../../features/storage/storageSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/scales';

export function SettingsWarnings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openRoute = useOpenRoute();
  const isDefaultHome = useAppSelector((state) => selectIsGranted(state, 'defaultHome'));
  const [storageIssue] = useAppSelector(selectStorageIssues);
  if (isDefaultHome && !storageIssue) return null;

  return (
    <View style={styles.warnings}>
      <Card>
        {storageIssue !== undefined && (
          <ListRow
            icon={CircleAlert}
            color="warning"
            title={t(`storageIssues.${storageIssue}.title`)}
            subtitle={t('storageIssues.seeDetails')}
            hasChevron
            onPress={() => openRoute({ name: 'storageIssues' })}
          />
        )}
        {!isDefaultHome && (
          <ListRow
            icon={House}
            color="warning"
            title={t('settings.notDefaultHome')}
            subtitle={t('permissions.defaultHome.action')}
            hasChevron
            onPress={() => void dispatch(requestPermission('defaultHome'))}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { marginBottom: SPACING.md },
});
