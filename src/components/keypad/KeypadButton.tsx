import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useServices } from '../../hooks/useServices';
import { setAlpha } from '../../theme/colorMath';
import { LONG_PRESS_DELAY_MS, PRESS_SPRING, PRESSED_SCALE } from '../../theme/motion';
import { RADIUS } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';

export const KEY_GAP = 6;

interface KeypadButtonProps {
  label: string;
  isDisabled: boolean;
  /** Memoised. Called on touch-down. */
  onPress: () => void;
  /** Memoised, with the name of its TalkBack action. */
  longPress?: { label: string; onLongPress: () => void };
  children: ReactNode;
}

/**
 * One key. It uses a gesture handler because React Native's responder system serves one finger at
 * a time, and would drop a key that is pressed before the previous one is released.
 */
export function KeypadButton({
  label,
  isDisabled,
  onPress,
  longPress,
  children,
}: KeypadButtonProps) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const pressProgress = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - pressProgress.get() * (1 - PRESSED_SCALE) }],
  }));
  const tintStyle = useAnimatedStyle(() => ({ opacity: Math.max(0, pressProgress.get()) }));

  const gesture = useMemo(
    () =>
      Gesture.LongPress()
        .enabled(!isDisabled)
        .runOnJS(true)
        .minDuration(LONG_PRESS_DELAY_MS)
        // Unlike `onBegin`, this also fires for a second finger on the same key.
        .onTouchesDown(() => {
          haptics.playEffect('keyPress');
          pressProgress.set(1);
          onPress();
        })
        .onStart(() => {
          if (!longPress) return;
          longPress.onLongPress();
          haptics.playEffect('longPress');
        })
        .onFinalize(() => pressProgress.set(withSpring(0, PRESS_SPRING))),
    [haptics, isDisabled, longPress, onPress, pressProgress],
  );

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    if (isDisabled) return;
    if (nativeEvent.actionName === 'longpress') longPress?.onLongPress();
    else onPress();
  };

  return (
    <GestureDetector gesture={gesture}>
      {/* The touch area includes the gap, so that a touch between two keys is not lost. */}
      <View
        accessible
        role="button"
        aria-label={label}
        aria-disabled={isDisabled}
        accessibilityActions={[
          { name: 'activate' },
          ...(longPress ? [{ name: 'longpress', label: longPress.label }] : []),
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        collapsable={false}
        style={styles.touchArea}
      >
        <Animated.View style={[styles.face, scaleStyle]}>
          {children}
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: setAlpha(colors.accent, 0.22) },
              tintStyle,
            ]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { flex: 1, padding: KEY_GAP / 2 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.button,
  },
});
