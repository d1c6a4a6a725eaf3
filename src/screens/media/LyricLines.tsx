import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import type { LyricLine } from '../../features/media/parseLrc';
import { useLyricIndex } from '../../features/media/useLyricIndex';
import { useEntrance } from '../../hooks/useEntrance';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { MediaSession } from '../../services/MediaSessions';
import { SPACING } from '../../theme/scales';

const PREVIOUS_LINE_COUNT = 1;
const VISIBLE_LINE_COUNT = 7;
const LINE_PITCH = 44;
const INSTRUMENTAL_MARK = '♪';

interface LineWindowProps {
  lines: readonly LyricLine[];
  currentIndex: number;
}

/** The lines around the current one. It is mounted anew for each line, and slides up by one. */
function LineWindow({ lines, currentIndex }: LineWindowProps) {
  const firstIndex = Math.max(0, currentIndex - PREVIOUS_LINE_COUNT);
  const distance = firstIndex > 0 ? LINE_PITCH : 0;
  const progress = useEntrance();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));

  return (
    <Animated.View style={[styles.lines, slideStyle]}>
      {lines.slice(firstIndex, firstIndex + VISIBLE_LINE_COUNT).map(({ text }, offset) => {
        const isCurrent = firstIndex + offset === currentIndex;
        return (
          <AppText
            key={offset}
            testID={isCurrent ? 'current-lyric' : undefined}
            variant="heading"
            weight={isCurrent ? 'SemiBold' : 'Regular'}
            color={isCurrent ? 'accent' : 'secondaryText'}
            maxScale={1.2}
          >
            {text || INSTRUMENTAL_MARK}
          </AppText>
        );
      })}
    </Animated.View>
  );
}

export function LyricLines({
  lines,
  session,
}: {
  lines: readonly LyricLine[];
  session: MediaSession;
}) {
  const { isCompact } = useWindowLayout();
  const currentIndex = useLyricIndex(lines, session);
  const height = (isCompact ? VISIBLE_LINE_COUNT - 2 : VISIBLE_LINE_COUNT) * LINE_PITCH;
  return (
    <View style={[styles.viewport, { height }]}>
      <LineWindow key={currentIndex} lines={lines} currentIndex={currentIndex} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', marginTop: SPACING.md, paddingHorizontal: SPACING.xs },
  lines: { gap: SPACING.lg },
});
