import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayer } from '../hooks/useLayer';
import { LAYER_SPRING } from '../theme/motion';

const ACTIVATION_DISTANCE = 10;
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 700;

/** A downward drag that writes its distance to `offset`, and closes the layer when it is long or fast. */
export function useDragToClose(offset: SharedValue<number>, isEnabled = true) {
  const { requestClose } = useLayer();
  return useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .activeOffsetY(ACTIVATION_DISTANCE)
        .onUpdate((event) => {
          offset.set(Math.max(0, event.translationY));
        })
        .onEnd((event, isCompleted) => {
          const isClosing = event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY;
          if (isCompleted && isClosing) scheduleOnRN(requestClose);
          // Also when closing, because a layer with unsaved changes stays open.
          offset.set(withSpring(0, LAYER_SPRING));
        }),
    [isEnabled, offset, requestClose],
  );
}
