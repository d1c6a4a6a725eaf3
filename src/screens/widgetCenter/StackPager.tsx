import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import { InertView } from '../../components/InertView';
import { SpringPressable } from '../../components/SpringPressable';
import { PRESET_HEIGHTS, type WidgetStack } from '../../features/widgets/widgetLayout';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { LAYER_SPRING } from '../../theme/motion';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';
import { WidgetPage } from './WidgetPage';

const PAN_THRESHOLD = 12;
/** The release velocity is projected this far ahead, so that a short fling changes the page. */
const SNAP_MOMENTUM_SEC = 0.15;
/** It must stay within the first and last page, or the `nearest` snap mode cancels it. */
const PAGE_ANIMATION = { type: 'spring', ...LAYER_SPRING } as const;

/** Leaves vertical drags to the list, and to a widget's own scrolling content. */
function restrictToHorizontal(gesture: CarouselPanGesture): void {
  gesture.config.touchAction = 'pan-y';
  gesture
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD]);
}

function PagedWidgets({ stack: { widgets, heightPreset } }: { stack: WidgetStack }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { contentWidth } = useWindowLayout();
  const carouselRef = useRef<CarouselRef>(null);
  const [pageIndex, setPageIndex] = useState(0);

  const showNextPage = () =>
    carouselRef.current?.scrollTo({ index: (pageIndex + 1) % widgets.length, animated: true });

  return (
    <>
      <View style={styles.viewport}>
        <Carousel
          ref={carouselRef}
          data={widgets}
          keyExtractor={({ id }) => id}
          // A looped page is a second view of the same id, and only the newest view gets updates.
          loop={false}
          // The default mode undoes a drag of any length if the finger stops before it lifts.
          snapMode="nearest"
          snapMomentum={SNAP_MOMENTUM_SEC}
          overscrollEnabled={false}
          animation={PAGE_ANIMATION}
          onConfigurePanGesture={restrictToHorizontal}
          onSnapToItem={setPageIndex}
          renderItem={({ item }) => <WidgetPage widget={item} />}
          style={{ width: contentWidth - 2 * SPACING.lg, height: PRESET_HEIGHTS[heightPreset] }}
        />
      </View>
      <SpringPressable
        aria-label={t('widgets.page', { pageNumber: pageIndex + 1, pageCount: widgets.length })}
        accessibilityHint={t('widgets.nextPage')}
        onPress={showNextPage}
        style={styles.dots}
      >
        {widgets.map(({ id }, index) => (
          <View
            key={id}
            style={[
              styles.dot,
              { backgroundColor: index === pageIndex ? colors.accent : colors.track },
            ]}
          />
        ))}
      </SpringPressable>
    </>
  );
}

interface StackPagerProps {
  stack: WidgetStack;
  isInteractive: boolean;
}

export function StackPager({ stack, isInteractive }: StackPagerProps) {
  const [firstWidget, secondWidget] = stack.widgets;
  return (
    <InertView isInert={!isInteractive}>
      {secondWidget ? (
        // The key resets the page when the stack gains or loses a widget.
        <PagedWidgets key={stack.widgets.length} stack={stack} />
      ) : (
        <View
          style={[
            styles.viewport,
            styles.singlePage,
            { height: PRESET_HEIGHTS[stack.heightPreset] },
          ]}
        >
          {firstWidget && <WidgetPage widget={firstWidget} />}
        </View>
      )}
    </InertView>
  );
}

const styles = StyleSheet.create({
  singlePage: { marginBottom: SPACING.md },
  viewport: { overflow: 'hidden', borderRadius: RADIUS.sheet },
  // The touch target reaches over the widget's bottom edge, which keeps the gap between stacks small.
  dots: {
    minWidth: 2 * MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginTop: -SPACING.md,
    paddingTop: SPACING.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.full },
});
