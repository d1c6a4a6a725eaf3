import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

interface Segment<Value> {
  value: Value;
  label: string;
  /** Read by TalkBack in place of an abbreviated `label`. */
  spokenLabel?: string;
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  /** Read by TalkBack. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  /** Limits the segments in a row, where wrapping would leave one segment alone. */
  maxColumnCount?: number;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  maxColumnCount,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.accentSurface, borderColor: colors.accent };
  // Under 100% in total, so that rounding cannot wrap a row's last segment. `flexGrow` fills the row.
  const columnStyle = maxColumnCount ? ({ minWidth: `${99 / maxColumnCount}%` } as const) : null;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.control }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'text' : 'secondaryText';
        return (
          <SpringPressable
            key={segment.value}
            role="radio"
            aria-label={segment.spokenLabel ?? segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, columnStyle]}
          >
            <View style={[styles.face, isSelected && selectedStyle]}>
              {segment.icon && <Icon icon={segment.icon} size={16} color={color} />}
              <AppText variant="row" size={15} color={color} maxScale={1.3}>
                {segment.label}
              </AppText>
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
  },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.input,
  },
});
