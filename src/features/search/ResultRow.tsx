import Pin from 'lucide-react-native/icons/pin';
import { memo, useDeferredValue } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AccentSpan, AppText, getTextStyle } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useEntrance } from '../../hooks/useEntrance';
import { useServices } from '../../hooks/useServices';
import { createStyleCache } from '../../theme/createStyleCache';
import type { Theme } from '../../theme/createTheme';
import { LONG_PRESS_DELAY_MS, PRESSED_SCALE } from '../../theme/motion';
import { RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';
import { LABEL_FONT_SIZES } from '../../theme/typography';
import { getItemDetail, getItemSpokenLabel } from '../library/getItemDetail';
import { ItemIcon, ROW_ICON_SIZE } from '../library/ItemIcon';
import type { LibraryItem } from '../library/libraryItem';
import type { ItemHandlers } from '../library/useItemHandlers';
import type { LabelSegment } from './highlight';

const MIN_ROW_HEIGHT = 50;

const getCachedStyle = createStyleCache<ViewStyle>();

function getLabelOptions({ labelSize }: Theme) {
  return { variant: 'large', size: LABEL_FONT_SIZES[labelSize].result } as const;
}

export function getResultRowHeight(theme: Theme): number {
  return Math.max(MIN_ROW_HEIGHT, getTextStyle(theme, getLabelOptions(theme)).lineHeight ?? 0);
}

/** Mounted only under a finger, so that the rows that a key press creates have no animation to set up. */
function PressHighlight() {
  const { colors } = useTheme();
  const progress = useEntrance();
  const springStyle = useAnimatedStyle(() => ({
    transform: [{ scale: PRESSED_SCALE + (1 - PRESSED_SCALE) * progress.get() }],
  }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.highlight,
        { backgroundColor: colors.highlight },
        springStyle,
      ]}
    />
  );
}

/** Mounts one render after its row. An image loads asynchronously anyway, and is half of a row's cost. */
const DeferredIcon = memo(function DeferredIcon({ item }: { item: LibraryItem }) {
  const isRowCommitted = useDeferredValue(true, false);
  return isRowCommitted ? <ItemIcon item={item} /> : <View style={styles.iconSpace} />;
});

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
  const theme = useTheme();
  const { haptics } = useServices();
  const detail = getItemDetail(item);
  const style = [
    styles.row,
    getCachedStyle(theme, String(isFirst), () => ({
      height: getResultRowHeight(theme),
      backgroundColor: isFirst ? theme.colors.highlight : undefined,
    })),
  ];
  const content = (
    <>
      <DeferredIcon item={item} />
      <AppText
        {...getLabelOptions(theme)}
        // With a white accent, only dimming the other letters sets the matched ones apart.
        color={theme.isMonochrome ? 'secondaryText' : 'text'}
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

  const handleLongPress = () => {
    haptics.playEffect('longPress');
    handlers.onLongPress?.(item);
  };

  return (
    <Pressable
      testID="result"
      role="button"
      aria-label={getItemSpokenLabel(item)}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={() => handlers.onPress(item)}
      onLongPress={handleLongPress}
      style={style}
    >
      {({ pressed }) => (
        <>
          {pressed && <PressHighlight />}
          {content}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: 10,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  highlight: { borderRadius: RADIUS.button },
  iconSpace: { width: ROW_ICON_SIZE },
  label: { flex: 1 },
});
