import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { EXIT_DURATION_MS, LAYER_SPRING } from '../theme/motion';
import { SPACING } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';

const ACTIVATION_DISTANCE = 14;
const REMOVE_DISTANCE = 96;
/** A row that is still mounted after this delay was not removed, and slides back. */
const RETURN_DELAY_MS = 700;

interface SwipeToRemoveProps {
  icon: LucideIcon;
  isEnabled?: boolean;
  onRemove: () => void;
  children: ReactNode;
}

/** A card row that a swipe in either direction removes. The row must offer a TalkBack action too. */
export function SwipeToRemove({ icon, isEnabled = true, onRemove, children }: SwipeToRemoveProps) {
  const { colors } = useTheme();
  const { contentWidth } = useWindowLayout();
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const underlayStyle = useAnimatedStyle(() => ({ opacity: offset.get() === 0 ? 0 : 1 }));

  const swipe = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => {
      offset.set(event.translationX);
    })
    .onEnd((event, isCompleted) => {
      if (!isCompleted || Math.abs(event.translationX) < REMOVE_DISTANCE) {
        offset.set(withSpring(0, LAYER_SPRING));
        return;
      }
      offset.set(
        withSequence(
          withTiming(Math.sign(event.translationX) * contentWidth, { duration: EXIT_DURATION_MS }),
          withDelay(RETURN_DELAY_MS, withSpring(0, LAYER_SPRING)),
        ),
      );
      scheduleOnRN(onRemove);
    });

  return (
    <View>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.underlay,
          { backgroundColor: colors.dangerSurface },
          underlayStyle,
        ]}
      >
        <Icon icon={icon} color="danger" />
        <Icon icon={icon} color="danger" />
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: colors.card }, rowStyle]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xl,
  },
});
