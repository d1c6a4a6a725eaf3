import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScaledWindowSize } from '../hooks/useScaledWindowSize';
import { SPACING } from '../theme/scales';
import { AppText } from './AppText';
import { IconCircle, type IconTone } from './IconCircle';
import { Spinner } from './Spinner';

/** A window height at font scale 1. Below it, the icon would push the message out of view. */
const MIN_HEIGHT_FOR_ICON = 400;

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: IconTone;
  title?: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  const hasRoomForIcon = useScaledWindowSize().height >= MIN_HEIGHT_FOR_ICON;
  return (
    <View style={[styles.container, !hasRoomForIcon && styles.dense]}>
      {hasRoomForIcon && (
        <View style={styles.icon}>
          <IconCircle icon={icon} tone={tone} />
        </View>
      )}
      {title ? (
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
      ) : null}
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
      {children}
    </View>
  );
}

export function LoadingState({ message }: { message: string }) {
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Spinner size="large" />
      </View>
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
  dense: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
  icon: { marginBottom: SPACING.md },
});
