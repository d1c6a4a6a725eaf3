import Pin from 'lucide-react-native/icons/pin';
import { StyleSheet, View } from 'react-native';

import { AccentSpan, AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';
import { LABEL_FONT_SIZES } from '../../theme/typography';
import { getItemDetail, getItemSpokenLabel } from '../library/getItemDetail';
import { ItemIcon } from '../library/ItemIcon';
import type { LibraryItem } from '../library/libraryItem';
import type { ItemHandlers } from '../library/useItemHandlers';
import type { LabelSegment } from './highlight';

interface ResultRowProps {
  item: LibraryItem;
  segments: readonly LabelSegment[];
  isPinned: boolean;
  /** The result that OK opens. */
  isFirst: boolean;
  /** Without them the row is a preview, and cannot be pressed. */
  handlers?: ItemHandlers;
}

export function ResultRow({ item, segments, isPinned, isFirst, handlers }: ResultRowProps) {
  const { colors, isMonochrome, labelSize } = useTheme();
  const detail = getItemDetail(item);
  const style = [styles.row, isFirst && { backgroundColor: colors.highlight }];
  const content = (
    <>
      <ItemIcon item={item} />
      <AppText
        variant="large"
        // With a white accent, only dimming the other letters sets the matched ones apart.
        color={isMonochrome ? 'secondaryText' : 'text'}
        size={LABEL_FONT_SIZES[labelSize].result}
        numberOfLines={1}
        style={styles.label}
      >
        {segments.map(({ text, isMatch }, index) =>
          isMatch ? <AccentSpan key={index}>{text}</AccentSpan> : text,
        )}
      </AppText>
      {detail ? (
        <AppText variant="detail" color="secondaryText" maxScale={1.3}>
          {detail}
        </AppText>
      ) : null}
      {isPinned && <Icon icon={Pin} size={16} color="secondaryText" />}
    </>
  );

  if (!handlers) return <View style={style}>{content}</View>;
  return (
    <SpringPressable
      testID="result"
      aria-label={getItemSpokenLabel(item)}
      pressedScale={0.97}
      onPress={() => handlers.onPress(item)}
      onLongPress={() => handlers.onLongPress?.(item)}
      style={style}
    >
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: 10,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  label: { flex: 1 },
});
