import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenScrollView } from '../../components/ScreenContent';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SelfClosingLayer } from '../../components/SelfClosingLayer';
import { SECOND_MS } from '../../constants/time';
import { getAppName, type AppEntry } from '../../features/apps/appEntry';
import { selectAppEntry } from '../../features/apps/appsSelectors';
import { launchApp } from '../../features/library/launchThunks';
import { selectUsage } from '../../features/library/librarySelectors';
import { selectSettings } from '../../features/settings/settingsSelectors';
import { selectNowMs } from '../../features/system/systemSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCountdown } from '../../hooks/useCountdown';
import { useLayer } from '../../hooks/useLayer';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/scales';
import { roundElapsedTime } from '../../utils/elapsedTime';

/** Becomes enabled when the delay has passed. The app never opens by itself. */
function OpenButton({ app }: { app: AppEntry }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const [endMs] = useState(
    () => clock.getMonotonicTime().elapsedMs + app.launchDelaySec * SECOND_MS,
  );
  const seconds = useCountdown(
    useCallback(() => endMs - clock.getMonotonicTime().elapsedMs, [clock, endMs]),
  );

  return (
    <Button
      variant="secondary"
      label={seconds > 0 ? t('launchDelay.openIn', { seconds }) : t('launchDelay.open')}
      isDisabled={seconds > 0}
      onPress={() => void dispatch(launchApp(app))}
    />
  );
}

function useLastLaunchText(appId: string): string {
  const { t } = useTranslation();
  const nowMs = useAppSelector(selectNowMs);
  // With learning off, the stored time is not that of the last launch.
  const usage = useAppSelector((state) =>
    selectSettings(state).learning ? selectUsage(state, appId) : undefined,
  );
  if (!usage) return t('launchDelay.noHistory');
  const { unit, count } = roundElapsedTime(nowMs - usage.lastLaunchedAt);
  return t(`launchDelay.lastOpened.${unit}`, { count });
}

export function LaunchCountdownScreen({ appId }: { appId: string }) {
  const { t } = useTranslation();
  const { close } = useLayer();
  // Not the visible list: the vault opens this screen for hidden apps, and closes it when it locks.
  const app = useAppSelector((state) => selectAppEntry(state, appId));
  const lastLaunchText = useLastLaunchText(appId);
  if (!app) return <SelfClosingLayer />;

  return (
    <ScreenFrame
      hasGlow
      footer={
        <>
          <Button label={t('common.notNow')} onPress={close} />
          <OpenButton app={app} />
        </>
      }
    >
      <ScreenScrollView>
        <View style={styles.content}>
          <AppIcon source={app} size={72} />
          <AppText
            role="heading"
            variant="title"
            align="center"
            numberOfLines={3}
            style={styles.title}
          >
            {t('launchDelay.question', { name: getAppName(app) })}
          </AppText>
          <AppText color="secondaryText" align="center">
            {lastLaunchText}
          </AppText>
        </View>
      </ScreenScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  title: { marginTop: SPACING.lg },
});
