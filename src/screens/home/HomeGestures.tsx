import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { openFromHome } from '../../features/navigation/navigationThunks';
import { lockScreen } from '../../features/system/systemThunks';
import { useAppDispatch } from '../../hooks/useAppStore';
import { getSwipeRoute } from './getSwipeRoute';

const SWIPE_ACTIVATION_DISTANCE = 16;
const DOUBLE_TAP_MAX_DISTANCE = 64;
/** Longer than a pin's long press, so that the pin wins where both apply. */
const MENU_PRESS_DURATION_MS = 550;

/** The area above the keypad, where a swipe opens a screen. */
export function HomeSwipes({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('home-swipe')
        .runOnJS(true)
        .minDistance(SWIPE_ACTIVATION_DISTANCE)
        .onEnd((event, isCompleted) => {
          const route = isCompleted ? getSwipeRoute(event) : null;
          if (route) dispatch(openFromHome(route));
        }),
    [dispatch],
  );

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.swipeArea}>
        {children}
      </View>
    </GestureDetector>
  );
}

/** Lies behind Home's controls, so it receives only the touches that miss them. */
export function EmptySpace() {
  const dispatch = useAppDispatch();
  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Tap()
          .withTestId('home-double-tap')
          .runOnJS(true)
          .numberOfTaps(2)
          .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
          .onStart(() => dispatch(lockScreen())),
        Gesture.LongPress()
          .withTestId('home-long-press')
          .runOnJS(true)
          .minDuration(MENU_PRESS_DURATION_MS)
          .onStart(() => dispatch(openFromHome({ name: 'menu' }))),
      ),
    [dispatch],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View testID="home-empty-space" collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  swipeArea: { flex: 1 },
});
