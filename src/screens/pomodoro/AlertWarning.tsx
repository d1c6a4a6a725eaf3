import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { selectIsGranted } from '../../features/permissions/permissionsSlice';
import { selectSettings } from '../../features/settings/settingsSelectors';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootState } from '../../store/types';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/scales';

function selectMissingPermission(state: RootState) {
  if (!selectSettings(state).hasRequestedTimerPermissions) return undefined;
  return (['postNotifications', 'exactAlarms'] as const).find(
    (name) => !selectIsGranted(state, name),
  );
}

/** Says that alerts will be silent or late, and leads to the permission that fixes it. */
export function AlertWarning() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const permission = useAppSelector(selectMissingPermission);
  if (!permission) return null;

  return (
    <SpringPressable
      onPress={() => openRoute({ name: 'permission', permission })}
      style={styles.warning}
    >
      <Icon icon={CircleAlert} size={16} color="warning" />
      <AppText size={14} color="warning" maxScale={1.2} style={styles.text}>
        {t(`pomodoro.warnings.${permission}`)}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  warning: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
