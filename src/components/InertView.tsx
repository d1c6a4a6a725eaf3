import { StyleSheet, View, type ViewProps } from 'react-native';

interface InertViewProps extends ViewProps {
  isInert: boolean;
}

/** Keeps its children mounted, but out of reach of touch, focus and TalkBack while `isInert`. */
export function InertView({ isInert, style, ...viewProps }: InertViewProps) {
  // Keyboard focus is removed by FocusFilterLayout.kt on Android, and by `inert` in a browser.
  const inertProps = { 'aria-hidden': isInert, inert: isInert };
  return (
    <View
      {...viewProps}
      {...inertProps}
      collapsable={false}
      style={[style, isInert ? styles.inert : styles.active]}
    />
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  active: { pointerEvents: 'box-none' },
});
