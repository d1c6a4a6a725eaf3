import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { InlineMessage } from '../../components/InlineMessage';
import { ScreenScrollView } from '../../components/ScreenContent';
import { Stack } from '../../components/Stack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { PermissionName } from '../../services/Permissions';
import { RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';
import { PERMISSION_ICONS } from './permissionIcons';
import { selectIsGranted } from './permissionsSlice';
import { requestPermission } from './permissionsThunks';
import { RestrictedSettingsLink } from './RestrictedSettingsLink';

/** Android blocks these for a sideloaded app until the user allows restricted settings. */
const RESTRICTED_PERMISSIONS: PermissionName[] = ['notificationAccess', 'accessibility'];

interface PermissionExplainerProps {
  name: PermissionName;
  doneLabel: string;
  /** Called when the user moves on, whether or not the permission was granted. */
  onDone: () => void;
}

/** Says why a permission is needed, asks for it, and shows the result. It is also the accessibility disclosure. */
export function PermissionExplainer({ name, doneLabel, onDone }: PermissionExplainerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const isGranted = useAppSelector((state) => selectIsGranted(state, name));
  const [wasRequested, setWasRequested] = useState(false);
  const { isCompact } = useWindowLayout();
  const hasLargeText = useHasLargeText();
  const isDense = isCompact || hasLargeText;
  const title = t(`permissions.${name}.title`);
  useAnnouncement(title);

  const handleRequest = async () => {
    await dispatch(requestPermission(name));
    setWasRequested(true);
  };

  return (
    // The buttons scroll too, so that on a short window the reason is read before they are reached.
    <ScreenScrollView>
      <View style={styles.content}>
        {!isDense && (
          // The circle's fill is the colour of the screen's glow, so it needs an edge.
          <View style={[styles.iconRing, { borderColor: colors.accent }]}>
            <IconCircle icon={PERMISSION_ICONS[name]} tone="accent" size={72} />
          </View>
        )}
        <AppText role="heading" variant={isDense ? 'title' : 'hero'} style={styles.title}>
          {title}
        </AppText>
        <AppText size={16}>{t(`permissions.${name}.reason`)}</AppText>
        <AppText color="secondaryText">{t(`permissions.${name}.detail`)}</AppText>
      </View>
      {isGranted ? (
        <Stack gap="lg">
          <InlineMessage tone="success" text={t(`permissions.${name}.granted`)} />
          <Button label={doneLabel} onPress={onDone} />
        </Stack>
      ) : (
        <Stack gap="xs">
          {wasRequested && <InlineMessage tone="warning" text={t(`permissions.${name}.denied`)} />}
          <Stack top="sm">
            <Button label={t(`permissions.${name}.action`)} onPress={() => void handleRequest()} />
          </Stack>
          <View style={styles.links}>
            <Button variant="quiet" label={t('common.notNow')} onPress={onDone} />
            {wasRequested && RESTRICTED_PERMISSIONS.includes(name) && <RestrictedSettingsLink />}
          </View>
        </Stack>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  iconRing: { alignSelf: 'flex-start', borderWidth: 1, borderRadius: RADIUS.full },
  title: { marginTop: SPACING.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
