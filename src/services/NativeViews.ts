import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface GradientViewProps {
  colors: string[];
  /** In unit coordinates. The default direction is top to bottom. */
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface WidgetViewProps {
  /** A bound widget id. The view reports its own size to the provider. */
  widgetId: number;
  style?: StyleProp<ViewStyle>;
}

export interface NativeViews {
  GradientView: ComponentType<GradientViewProps>;
  WidgetView: ComponentType<WidgetViewProps>;
}
