import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useServices } from '../hooks/useServices';
import { LONG_PRESS_DELAY_MS, PRESS_SPRING, PRESSED_SCALE } from '../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface SpringPressableProps extends Omit<PressableProps, 'style' | 'onLongPress'> {
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
  onLongPress?: () => void;
}

/** The base of every tappable control: it shrinks on a spring while pressed. */
export function SpringPressable({
  style,
  pressedScale = PRESSED_SCALE,
  onLongPress,
  ...pressableProps
}: SpringPressableProps) {
  const { haptics } = useServices();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const handleLongPress = () => {
    haptics.playEffect('longPress');
    onLongPress?.();
  };

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={onLongPress && handleLongPress}
      onPressIn={() => scale.set(withSpring(pressedScale, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[style, scaleStyle]}
    />
  );
}
