import LinearGradient from 'react-native-linear-gradient';

import type { GradientViewProps, NativeViews, WidgetViewProps } from '../services/NativeViews';
import NinekeyWidgetView from '../specs/NinekeyWidgetViewNativeComponent';

function GradientView(props: GradientViewProps) {
  return <LinearGradient {...props} />;
}

function WidgetView(props: WidgetViewProps) {
  return <NinekeyWidgetView {...props} />;
}

export const nativeViews: NativeViews = { GradientView, WidgetView };
