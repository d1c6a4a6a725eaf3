import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';

import { routeOpened } from '../../features/navigation/navigationSlice';
import { selectIsGranted } from '../../features/permissions/permissionsSlice';
import { lockScreen } from '../../features/system/systemThunks';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';

const ROUTE_ACTIONS = ['quickGlance', 'notificationCenter', 'widgetCenter', 'menu'] as const;

/** Home's gestures as TalkBack actions, since TalkBack takes swipes and double taps for itself. */
export function useGestureActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canLock = useAppSelector((state) => selectIsGranted(state, 'accessibility'));
  const actionNames = canLock ? [...ROUTE_ACTIONS, 'lockScreen' as const] : ROUTE_ACTIONS;

  return {
    accessibilityActions: actionNames.map((name) => ({ name, label: t(`home.actions.${name}`) })),
    onAccessibilityAction: ({ nativeEvent: { actionName } }: AccessibilityActionEvent) => {
      const name = ROUTE_ACTIONS.find((candidate) => candidate === actionName);
      if (name) dispatch(routeOpened({ name }));
      else if (actionName === 'lockScreen') dispatch(lockScreen());
    },
  };
}
