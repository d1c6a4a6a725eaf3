import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import type { LyricLine } from '../../features/media/parseLrc';
import { useLyricIndex } from '../../features/media/useLyricIndex';
import { useEntrance } from '../../hooks/useEntrance';
import { useServices } from '../../hooks/useServices';
import type { MediaSession } from '../../services/MediaSessions';
import { setAlpha } from '../../theme/colorMath';
import { SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';

const PREVIOUS_LINE_COUNT = 1;
/** One more than fits, so that a new line enters below the edge. */
const RENDERED_LINE_COUNT = 8;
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
      {lines.slice(firstIndex, firstIndex + RENDERED_LINE_COUNT).map(({ text }, offset) => {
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

interface LyricLinesProps {
  lines: readonly LyricLine[];
  session: MediaSession;
}

/** Fills its parent, and fades out towards the bottom edge. */
export function LyricLines({ lines, session }: LyricLinesProps) {
  const { colors } = useTheme();
  const { GradientView } = useServices().views;
  const currentIndex = useLyricIndex(lines, session);
  return (
    <View style={[StyleSheet.absoluteFill, styles.viewport]}>
      <LineWindow key={currentIndex} lines={lines} currentIndex={currentIndex} />
      <GradientView
        colors={[setAlpha(colors.sheet, 0), setAlpha(colors.sheet, 0.8), colors.sheet]}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', paddingHorizontal: SPACING.xs },
  lines: { gap: SPACING.lg },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '28%' },
});
