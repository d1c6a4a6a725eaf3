import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '../theme/scales';

interface StackProps {
  children: ReactNode;
  gap?: keyof typeof SPACING;
  /** Space above the first child. */
  top?: keyof typeof SPACING;
}

/** A column with even spacing. */
export function Stack({ children, gap = 'sm', top }: StackProps) {
  return <View style={{ gap: SPACING[gap], marginTop: top && SPACING[top] }}>{children}</View>;
}
