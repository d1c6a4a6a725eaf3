import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { IconCircle, type IconTone } from './IconCircle';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: IconTone;
  title?: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <IconCircle icon={icon} tone={tone} />
      </View>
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
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} style={styles.icon} />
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
  icon: { marginBottom: SPACING.md },
});
