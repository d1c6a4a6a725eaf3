import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { FloatingSurface } from '../../components/FloatingSurface';
import { SpringPressable } from '../../components/SpringPressable';
import type { ColorName } from '../../theme/createTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/scales';

interface ChipProps {
  label: string;
  color?: ColorName;
  leading: ReactNode;
  onPress: () => void;
}

export function Chip({ label, color, leading, onPress }: ChipProps) {
  return (
    <SpringPressable aria-label={label} onPress={onPress} style={styles.touchArea}>
      <FloatingSurface style={styles.chip}>
        {leading}
        <AppText
          variant="row"
          size={14}
          color={color}
          maxScale={1.3}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </FloatingSurface>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
});
