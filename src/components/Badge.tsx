import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
}

export function Badge({ label, icon }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.accentSurface }]}>
      {icon && <Icon icon={icon} size={13} color="accent" />}
      <AppText variant="section" size={12} color="accent" maxScale={1.3}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
});
