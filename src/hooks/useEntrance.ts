import { useEffect } from 'react';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';

import { LAYER_SPRING } from '../theme/motion';

/** Springs from 0 to 1 on mount. */
export function useEntrance(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withSpring(1, LAYER_SPRING));
  }, [progress]);
  return progress;
}
