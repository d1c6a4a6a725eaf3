import { ServiceError } from '../../src/services/ServiceError';
import type { WidgetHost, WidgetProvider } from '../../src/services/WidgetHost';
import { getMainActivity, toPackageRef, type PackageManager } from './packageManager';
import type { PhoneContext } from './PhoneContext';
import { SAMPLE_WIDGETS, type SampleWidget } from './samples/widgets';
import { isConfirmed, type SystemDialogs } from './systemDialogs';

/** `leavesUnbound` and `unavailable` are how the system picker fails on some phones. */
export const WIDGET_PICKER_MODES = ['binds', 'leavesUnbound', 'unavailable'] as const;
export type WidgetPickerMode = (typeof WIDGET_PICKER_MODES)[number];

interface WidgetHostState {
  /** The label of each id's provider, or null while the id is unbound. */
  bindings: Record<number, string | null>;
  nextWidgetId: number;
  pickerMode: WidgetPickerMode;
}

export function createFakeWidgetHost(
  context: PhoneContext,
  packages: PackageManager,
  dialogs: SystemDialogs,
) {
  const state = context.createState<WidgetHostState>('widgets', {
    bindings: {},
    nextWidgetId: 1,
    pickerMode: 'binds',
  });
  let isListening = false;

  function listAvailableWidgets() {
    const available = packages.listAvailablePackages();
    return SAMPLE_WIDGETS.flatMap((widget) => {
      const installed = available.find(({ name }) => name === widget.appName);
      if (!installed) return [];
      const provider: WidgetProvider = {
        ...toPackageRef(installed),
        componentName: `${installed.packageName}/.${widget.className}`,
        label: widget.label,
        minHeightDp: widget.minHeightDp,
        hasConfiguration: widget.hasConfiguration,
      };
      return [{ widget, provider, app: getMainActivity(installed) }];
    });
  }

  function findBinding(widgetId: number) {
    return listAvailableWidgets().find(({ widget }) => widget.label === state.bindings[widgetId]);
  }

  function assertAllocated(widgetId: number): void {
    if (!(widgetId in state.bindings)) {
      throw new ServiceError('NOT_FOUND', `Widget id ${widgetId} is not allocated`);
    }
  }

  const service: WidgetHost = {
    async allocateWidgetId() {
      state.bindings[state.nextWidgetId] = null;
      return state.nextWidgetId++;
    },

    async releaseWidgetId(widgetId) {
      delete state.bindings[widgetId];
    },

    listAllocatedWidgetIds: async () => controls.listAllocatedWidgetIds(),

    async pickWidget(widgetId) {
      assertAllocated(widgetId);
      if (state.pickerMode === 'unavailable') {
        throw new ServiceError('NOT_FOUND', 'No activity handles ACTION_APPWIDGET_PICK');
      }
      const options = listAvailableWidgets().map(({ widget: { label }, app }) => ({
        answer: label,
        label,
        detail: app.label,
        iconUri: app.iconUri,
      }));
      return dialogs.showDialog(
        { kind: 'widgetPicker', layout: 'page', title: 'Choose widget', options },
        (label) => {
          if (state.pickerMode === 'binds') state.bindings[widgetId] = label;
          return label !== null;
        },
      );
    },

    getBoundProvider: async (widgetId) => findBinding(widgetId)?.provider ?? null,
    listProviders: async () => listAvailableWidgets().map(({ provider }) => provider),

    async bindWidget(widgetId, { label }) {
      assertAllocated(widgetId);
      const isBound = await dialogs.showDialog(
        {
          kind: 'widgetBind',
          layout: 'dialog',
          title: 'Create widget and allow access?',
          message: `Ninekey can access all the data that ${label} displays.`,
          options: [{ answer: 'confirm', label: 'Create' }],
        },
        isConfirmed,
      );
      if (isBound) state.bindings[widgetId] = label;
      return isBound;
    },

    async configureWidget(widgetId) {
      const provider = findBinding(widgetId)?.provider;
      if (!provider?.hasConfiguration) {
        throw new ServiceError('NOT_FOUND', `Widget id ${widgetId} has no configuration activity`);
      }
      return dialogs.showDialog(
        {
          kind: 'widgetConfiguration',
          layout: 'page',
          title: provider.label,
          message: 'Set up this widget.',
          options: [{ answer: 'confirm', label: 'Save' }],
        },
        isConfirmed,
      );
    },

    async setListening(nextIsListening) {
      isListening = nextIsListening;
    },
  };

  // The system deletes the ids that are bound to an uninstalled package's providers.
  packages.subscribe((event) => {
    if (event.type !== 'packageRemoved') return;
    const installedNames = packages.controls.listPackages().map(({ name }) => name);
    for (const widgetId of controls.listAllocatedWidgetIds()) {
      const widget = SAMPLE_WIDGETS.find(({ label }) => label === state.bindings[widgetId]);
      if (widget && !installedNames.includes(widget.appName)) delete state.bindings[widgetId];
    }
  });

  const controls = {
    listAllocatedWidgetIds: () => Object.keys(state.bindings).map(Number),
    getBoundWidget: (widgetId: number): SampleWidget | null =>
      findBinding(widgetId)?.widget ?? null,
    isListening: () => isListening,
    getPickerMode: () => state.pickerMode,
    setPickerMode: (pickerMode: WidgetPickerMode) => context.updateState(state, { pickerMode }),
  };

  return { service, controls };
}
