import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useEntrance } from '../hooks/useEntrance';
import { useLayer } from '../hooks/useLayer';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';
import { DragHandle } from './DragHandle';
import { useDragToClose } from './useDragToClose';

const ENTRANCE_DISTANCE = 420;

interface BottomSheetProps {
  /** Read by TalkBack. */
  label: string;
  /** Stays above the content, and drags the sheet. */
  header?: ReactNode;
  children: ReactNode;
  /** True when `children` is a list that scrolls by itself. */
  hasOwnScrolling?: boolean;
}

export function BottomSheet({
  label,
  header,
  children,
  hasOwnScrolling = false,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { requestClose } = useLayer();
  const [viewport, handleViewportLayout] = useMeasuredSize();
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = viewport !== null && contentHeight > viewport.height + 1;
  useAnnouncement(label);

  const entrance = useEntrance();
  const dragOffset = useSharedValue(0);
  const headerDrag = useDragToClose(dragOffset);
  const contentDrag = useDragToClose(dragOffset, !isOverflowing);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: entrance.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entrance.get()) * ENTRANCE_DISTANCE + dragOffset.get() }],
  }));

  return (
    <View style={styles.container}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      />
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={requestClose}
        style={[styles.dismissArea, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
      />
      <Animated.View
        role="dialog"
        aria-label={label}
        style={[
          styles.panel,
          { backgroundColor: colors.sheet, borderColor: colors.border },
          { paddingBottom: insets.bottom },
          panelStyle,
        ]}
      >
        <GestureDetector gesture={headerDrag}>
          <View collapsable={false} style={styles.header}>
            <DragHandle />
            {header}
          </View>
        </GestureDetector>
        {hasOwnScrolling ? (
          children
        ) : (
          <ScrollView
            scrollEnabled={isOverflowing}
            keyboardShouldPersistTaps="handled"
            onLayout={handleViewportLayout}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            <GestureDetector gesture={contentDrag} touchAction={isOverflowing ? 'pan-y' : 'none'}>
              <View collapsable={false} style={styles.content}>
                {children}
              </View>
            </GestureDetector>
          </ScrollView>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { paddingHorizontal: 20 },
  content: { paddingHorizontal: 20, paddingBottom: SPACING.md },
});
