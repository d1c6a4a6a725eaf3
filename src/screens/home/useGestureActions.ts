import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';

import { routeOpened } from '../../features/navigation/navigationSlice';
import { lockScreen } from '../../features/system/systemThunks';
import { useAppDispatch } from '../../hooks/useAppStore';

const ROUTE_ACTIONS = ['quickGlance', 'notificationCenter', 'widgetCenter', 'menu'] as const;

/** Home's gestures as TalkBack actions, since TalkBack takes swipes and double taps for itself. */
export function useGestureActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return {
    accessibilityActions: [...ROUTE_ACTIONS, 'lockScreen' as const].map((name) => ({
      name,
      label: t(`home.actions.${name}`),
    })),
    onAccessibilityAction: ({ nativeEvent: { actionName } }: AccessibilityActionEvent) => {
      const name = ROUTE_ACTIONS.find((candidate) => candidate === actionName);
      if (name) dispatch(routeOpened({ name }));
      else if (actionName === 'lockScreen') dispatch(lockScreen());
    },
  };
}
