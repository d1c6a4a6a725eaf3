import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectKeyboardHeight } from './systemSlice';

/** Returns the ref for a scroll view whose last field the soft keyboard would cover. */
export function useScrollToEndOnKeyboard(isEnabled = true) {
  const keyboardHeight = useAppSelector(selectKeyboardHeight);
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (!isEnabled || keyboardHeight === 0) return undefined;
    // The frame lets the view shrink first.
    const frameId = requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
    return () => cancelAnimationFrame(frameId);
  }, [isEnabled, keyboardHeight]);

  return scrollViewRef;
}
