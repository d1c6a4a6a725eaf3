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
import { getAppName } from '../../features/apps/appEntry';
import { selectAppEntry } from '../../features/apps/appsSelectors';
import { launchApp, launchShortcut } from '../../features/library/launchThunks';
import { selectUsage } from '../../features/library/librarySelectors';
import { sendNotificationIntent } from '../../features/notifications/notificationsThunks';
import { selectSettings } from '../../features/settings/settingsSelectors';
import type { Shortcut } from '../../features/shortcuts/shortcut';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCountdown } from '../../hooks/useCountdown';
import { useLayer } from '../../hooks/useLayer';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/scales';
import { roundElapsedTime } from '../../utils/elapsedTime';

/** Becomes enabled when the delay has passed. The app never opens by itself. */
function OpenButton({ delaySec, onPress }: { delaySec: number; onPress: () => void }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [endMs] = useState(() => clock.getMonotonicTime().elapsedMs + delaySec * SECOND_MS);
  const seconds = useCountdown(
    useCallback(() => endMs - clock.getMonotonicTime().elapsedMs, [clock, endMs]),
  );

  return (
    <Button
      variant="secondary"
      label={seconds > 0 ? t('launchDelay.openIn', { seconds }) : t('launchDelay.open')}
      isDisabled={seconds > 0}
      onPress={onPress}
    />
  );
}

function useLastLaunchText(appId: string): string {
  const { t } = useTranslation();
  const { clock } = useServices();
  // The store's time is up to a minute old.
  const [openedAt] = useState(() => clock.getNowMs());
  // With learning off, the stored time is not that of the last launch.
  const usage = useAppSelector((state) =>
    selectSettings(state).learning ? selectUsage(state, appId) : undefined,
  );
  if (!usage) return t('launchDelay.noHistory');
  const { unit, count } = roundElapsedTime(openedAt - usage.lastLaunchedAt);
  return t(`launchDelay.lastOpened.${unit}`, { count });
}

interface LaunchCountdownScreenProps {
  appId: string;
  /** When set, Open opens this notification of the app. */
  notificationKey?: string;
  /** When set, Open opens this chat shortcut. */
  shortcut?: Shortcut;
}

export function LaunchCountdownScreen({
  appId,
  notificationKey,
  shortcut,
}: LaunchCountdownScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { close } = useLayer();
  // Not the visible list: the vault opens this screen for hidden apps, and closes it when it locks.
  const app = useAppSelector((state) => selectAppEntry(state, appId));
  const lastLaunchText = useLastLaunchText(appId);
  const question = app ? t('launchDelay.question', { name: getAppName(app) }) : null;
  useAnnouncement(question);
  if (!app) return <SelfClosingLayer />;

  const handleOpen = () => {
    // Closed first, so that a second tap cannot launch and count the app again.
    close();
    if (notificationKey) void dispatch(sendNotificationIntent(notificationKey));
    else void dispatch(shortcut ? launchShortcut(shortcut) : launchApp(app));
  };

  return (
    <ScreenFrame
      hasGlow
      footer={
        <>
          <Button label={t('common.notNow')} onPress={close} />
          <OpenButton delaySec={app.launchDelaySec} onPress={handleOpen} />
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
            {question}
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
