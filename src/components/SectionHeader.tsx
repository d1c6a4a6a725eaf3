import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/scales';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** Follows a one-line `title` as separate text, so a long or right-to-left one cannot displace it. */
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function SectionHeader({ title, suffix, leading, trailing }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="section"
          color="secondaryText"
          numberOfLines={suffix === undefined ? 2 : 1}
          style={styles.title}
        >
          {title}
        </AppText>
        {suffix ? (
          <AppText variant="section" color="secondaryText" maxScale={1.4} style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
      </View>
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
  text: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  title: { flexShrink: 1 },
  suffix: { flexShrink: 0 },
});
