import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { InlineMessage } from '../../components/InlineMessage';
import { ScreenScrollView } from '../../components/ScreenContent';
import { Stack } from '../../components/Stack';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { PermissionName } from '../../services/Permissions';
import { SPACING } from '../../theme/scales';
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
  const dispatch = useAppDispatch();
  const isGranted = useAppSelector((state) => selectIsGranted(state, name));
  const [wasRequested, setWasRequested] = useState(false);

  const handleRequest = async () => {
    await dispatch(requestPermission(name));
    setWasRequested(true);
  };

  return (
    <>
      <ScreenScrollView>
        <View style={styles.content}>
          <IconCircle icon={PERMISSION_ICONS[name]} tone="accent" size={72} />
          <AppText role="heading" variant="hero" style={styles.title}>
            {t(`permissions.${name}.title`)}
          </AppText>
          <AppText size={16}>{t(`permissions.${name}.reason`)}</AppText>
          <AppText color="secondaryText">{t(`permissions.${name}.detail`)}</AppText>
        </View>
      </ScreenScrollView>
      <View style={styles.footer}>
        {isGranted ? (
          <Stack gap="lg">
            <InlineMessage tone="success" text={t(`permissions.${name}.granted`)} />
            <Button label={doneLabel} onPress={onDone} />
          </Stack>
        ) : (
          <Stack gap="xs">
            {wasRequested && (
              <InlineMessage tone="warning" text={t(`permissions.${name}.denied`)} />
            )}
            <Stack top="sm">
              <Button
                label={t(`permissions.${name}.action`)}
                onPress={() => void handleRequest()}
              />
            </Stack>
            <View style={styles.links}>
              <Button variant="quiet" label={t('common.notNow')} onPress={onDone} />
              {wasRequested && RESTRICTED_PERMISSIONS.includes(name) && <RestrictedSettingsLink />}
            </View>
          </Stack>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xs },
  title: { marginTop: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
