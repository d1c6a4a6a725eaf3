import type { PackageRef } from './AppCatalog';

export interface WidgetProvider extends PackageRef {
  /** Flattened component name. */
  componentName: string;
  label: string;
  minHeightDp: number;
  hasConfiguration: boolean;
}

/** Each step that opens a system screen resolves false when the user cancels it. */
export interface WidgetHost {
  allocateWidgetId(): Promise<number>;
  releaseWidgetId(widgetId: number): Promise<void>;
  listAllocatedWidgetIds(): Promise<number[]>;
  /**
   * Opens the system picker, and rejects with `NOT_FOUND` when it cannot start. On some phones it
   * resolves true and leaves `widgetId` unbound.
   */
  pickWidget(widgetId: number): Promise<boolean>;
  /** Resolves null when `widgetId` is unbound, or its provider is uninstalled. */
  getBoundProvider(widgetId: number): Promise<WidgetProvider | null>;
  listProviders(): Promise<WidgetProvider[]>;
  /** Binds silently where allowed, and through the system's consent dialog otherwise. */
  bindWidget(widgetId: number, provider: WidgetProvider): Promise<boolean>;
  /** Only for a provider with `hasConfiguration`. Rejects when its screen cannot be opened. */
  configureWidget(widgetId: number): Promise<boolean>;
  /** Widget views receive updates only while this is true. */
  setListening(isListening: boolean): Promise<void>;
}
