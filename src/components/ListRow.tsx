import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/createTheme';
import { SPACING } from '../theme/scales';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

export interface ListRowProps extends Omit<SpringPressableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  color?: ColorName;
  /** Truncates the title and the subtitle. For text that is not the app's own. */
  maxLines?: number;
  /** Removes most of the horizontal padding, for a row outside a card. */
  isFlush?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  hasChevron = false,
  color = 'text',
  maxLines,
  isFlush = false,
  ...pressableProps
}: ListRowProps) {
  const style = [styles.row, isFlush && styles.flush];
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <View style={styles.text}>
        <AppText variant="row" color={color} numberOfLines={maxLines}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="secondaryText" numberOfLines={maxLines}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText
          variant="detail"
          color="secondaryText"
          align="right"
          maxScale={1.4}
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="secondaryText" />}
    </>
  );

  if (!pressableProps.onPress)
    return (
      <View testID={pressableProps.testID} style={style}>
        {content}
      </View>
    );
  return (
    <SpringPressable pressedScale={0.98} {...pressableProps} style={style}>
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 9,
  },
  flush: { minHeight: 50, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs },
  text: { flex: 1 },
  value: { maxWidth: '40%' },
});
