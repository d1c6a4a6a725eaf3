import { TurboModuleRegistry, type TurboModule } from 'react-native';

type WidgetProvider = {
  profileId: number;
  packageName: string;
  componentName: string;
  label: string;
  minHeightDp: number;
  hasConfiguration: boolean;
};

export interface Spec extends TurboModule {
  allocateWidgetId(): Promise<number>;
  releaseWidgetId(widgetId: number): Promise<void>;
  listAllocatedWidgetIds(): Promise<number[]>;
  pickWidget(widgetId: number): Promise<boolean>;
  getBoundProvider(widgetId: number): Promise<WidgetProvider | null>;
  listProviders(): Promise<WidgetProvider[]>;
  bindWidget(widgetId: number, profileId: number, componentName: string): Promise<boolean>;
  configureWidget(widgetId: number): Promise<boolean>;
  setListening(isListening: boolean): Promise<void>;
}

export const NativeWidgetHost = TurboModuleRegistry.getEnforcing<Spec>('NinekeyWidgetHost');
