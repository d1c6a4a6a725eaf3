import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/scales';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function SectionHeader({ title, leading, trailing }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <AppText
        role="heading"
        variant="section"
        color="secondaryText"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
});
