import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';
import { Glow } from './Glow';

export interface ScreenFrameProps {
  children: ReactNode;
  /** Stays below the content, and above the soft keyboard. */
  footer?: ReactNode;
  hasGlow?: boolean;
  isTransparent?: boolean;
  isFullWidth?: boolean;
}

/** A screen's background, with its content in a column inside the safe area. */
export function ScreenFrame({
  children,
  footer,
  hasGlow = false,
  isTransparent = false,
  isFullWidth = false,
}: ScreenFrameProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.frame, !isTransparent && { backgroundColor: colors.background }]}>
      {hasGlow && <Glow />}
      <View
        style={[
          styles.column,
          !isFullWidth && styles.limitedWidth,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  limitedWidth: { maxWidth: MAX_CONTENT_WIDTH },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
