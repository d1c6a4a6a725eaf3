import { useTranslation } from 'react-i18next';

import { AppIcon } from '../../components/AppIcon';
import { BottomSheet } from '../../components/BottomSheet';
import { RadioRow } from '../../components/RadioRow';
import { SelfClosingLayer } from '../../components/SelfClosingLayer';
import { SheetHeader } from '../../components/SheetHeader';
import { getAppName, LAUNCH_DELAYS_SEC, type LaunchDelaySec } from '../../features/apps/appEntry';
import { updateAppPreferences } from '../../features/apps/appsThunks';
import { selectVisibleApp } from '../../features/library/librarySelectors';
import { toastShown } from '../../features/toast/toastSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLayer } from '../../hooks/useLayer';

export function LaunchDelaySheet({ appId }: { appId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { close } = useLayer();
  const app = useAppSelector((state) => selectVisibleApp(state, appId));
  if (!app) return <SelfClosingLayer />;

  const saveDelay = async (launchDelaySec: LaunchDelaySec) => {
    if (!(await dispatch(updateAppPreferences(appId, { launchDelaySec })))) return;
    const message = t(launchDelaySec === 0 ? 'launchDelay.removed' : 'launchDelay.saved', {
      name: getAppName(app),
      seconds: launchDelaySec,
    });
    dispatch(toastShown({ message }));
    close();
  };

  return (
    <BottomSheet
      label={t('launchDelay.title')}
      header={
        <SheetHeader
          title={t('launchDelay.title')}
          subtitle={t('launchDelay.hint', { name: getAppName(app) })}
          leading={<AppIcon source={app} size={52} />}
        />
      }
    >
      {LAUNCH_DELAYS_SEC.map((seconds) => (
        <RadioRow
          key={seconds}
          isFlush
          title={seconds === 0 ? t('common.off') : t('launchDelay.seconds', { seconds })}
          isChecked={seconds === app.launchDelaySec}
          onPress={() => void saveDelay(seconds)}
        />
      ))}
    </BottomSheet>
  );
}
