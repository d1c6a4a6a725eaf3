import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/scales';
import { AppText } from './AppText';

interface SheetHeaderProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function SheetHeader({ title, subtitle, leading, trailing }: SheetHeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="secondaryText" maxScale={1.5} numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  text: { flex: 1 },
});
