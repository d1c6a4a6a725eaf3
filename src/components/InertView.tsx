import { StyleSheet, View, type ViewProps } from 'react-native';

interface InertViewProps extends ViewProps {
  isInert: boolean;
}

/** Keeps its children mounted, but out of reach of touch, focus and TalkBack while `isInert`. */
export function InertView({ isInert, style, ...viewProps }: InertViewProps) {
  // React Native's types lack `inert`, which is what removes keyboard focus in a browser.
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
