import type { WidgetHost } from '../services/WidgetHost';
import { NativeWidgetHost } from '../specs/NativeWidgetHost';
import { callNative } from './callNative';

export const widgetHost: WidgetHost = {
  allocateWidgetId: () => callNative(() => NativeWidgetHost.allocateWidgetId()),
  releaseWidgetId: (widgetId) => callNative(() => NativeWidgetHost.releaseWidgetId(widgetId)),
  listAllocatedWidgetIds: () => callNative(() => NativeWidgetHost.listAllocatedWidgetIds()),
  pickWidget: (widgetId) => callNative(() => NativeWidgetHost.pickWidget(widgetId)),
  getBoundProvider: (widgetId) => callNative(() => NativeWidgetHost.getBoundProvider(widgetId)),
  listProviders: () => callNative(() => NativeWidgetHost.listProviders()),
  bindWidget: (widgetId, { profileId, componentName }) =>
    callNative(() => NativeWidgetHost.bindWidget(widgetId, profileId, componentName)),
  configureWidget: (widgetId) => callNative(() => NativeWidgetHost.configureWidget(widgetId)),
  setListening: (isListening) => callNative(() => NativeWidgetHost.setListening(isListening)),
};
