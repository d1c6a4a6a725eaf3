import type { NativeViews, WidgetViewProps } from '../../src/services/NativeViews';
import type { SampleWidget } from './samples/widgets';
import { GradientView } from './views/GradientView';
import { SampleWidgetView } from './views/SampleWidgetView';

export function createFakeNativeViews(
  getBoundWidget: (widgetId: number) => SampleWidget | null,
): NativeViews {
  function WidgetView({ widgetId, style }: WidgetViewProps) {
    return <SampleWidgetView widget={getBoundWidget(widgetId)} style={style} />;
  }

  return { GradientView, WidgetView };
}
