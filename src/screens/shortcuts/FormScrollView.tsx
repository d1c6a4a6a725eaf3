import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';

import { ScreenScrollView } from '../../components/ScreenContent';

/** Scrolls the given field to the top of the enclosing form, as far as the content allows. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

export function FormScrollView({ title, children }: { title: string; children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const contentOffsetY = useRef(0);

  const scrollToField = useCallback((field: View) => {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: contentOffsetY.current + y }),
    );
  }, []);

  return (
    <ScreenScrollView ref={scrollViewRef} title={title}>
      <View
        ref={contentRef}
        collapsable={false}
        onLayout={({ nativeEvent }) => (contentOffsetY.current = nativeEvent.layout.y)}
      >
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </ScreenScrollView>
  );
}
