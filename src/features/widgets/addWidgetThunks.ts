import { i18n } from '../../i18n/i18n';
import { getErrorCode, ServiceError } from '../../services/ServiceError';
import type { WidgetHost, WidgetProvider } from '../../services/WidgetHost';
import type { AsyncThunk } from '../../store/types';
import { logError } from '../../utils/logError';
import { routeOpened } from '../navigation/navigationSlice';
import { showToastOnFailure } from '../toast/toastThunks';
import { selectIsPackageHidden } from '../vault/vaultSlice';
import { appendWidgets, chooseHeightPreset } from './widgetLayout';
import { selectCanAddWidget, selectIsAddingWidget } from './widgetsSelectors';
import { additionEnded, additionStarted, providersListed } from './widgetsSlice';
import { editStacks, releaseWidgetId } from './widgetsThunks';

/** Binds `widgetId` and resolves its provider, or null if the user did not complete the step. */
type BindStep = (widgetId: number) => Promise<WidgetProvider | null>;

/** Resolves true if the widget was stored. */
const configureAndStoreWidget =
  (widgetId: number, provider: WidgetProvider, stackId: string | null): AsyncThunk<boolean> =>
  async (dispatch, getState, { security, widgetHost }) => {
    if (selectIsPackageHidden(getState())(provider)) {
      throw new ServiceError('NOT_FOUND', 'The picked provider is not visible');
    }
    if (provider.hasConfiguration && !(await widgetHost.configureWidget(widgetId))) return false;

    const { componentName, profileId, packageName, label, minHeightDp } = provider;
    const id = security.createUuid();
    const newStack = {
      id: stackId ?? security.createUuid(),
      heightPreset: chooseHeightPreset(minHeightDp),
      widgets: [
        { id, systemWidgetId: widgetId, provider: componentName, profileId, packageName, label },
      ],
    };
    return dispatch(editStacks((stacks) => appendWidgets(stacks, newStack)));
  };

/** Allocates an id, and releases it again unless the widget ends up stored. */
const allocateAndStoreWidget =
  (bind: BindStep, stackId: string | null): AsyncThunk =>
  async (dispatch, _getState, { widgetHost }) => {
    const widgetId = await widgetHost.allocateWidgetId();
    let isStored = false;
    try {
      const provider = await bind(widgetId);
      if (provider) isStored = await dispatch(configureAndStoreWidget(widgetId, provider, stackId));
    } finally {
      if (!isStored) dispatch(releaseWidgetId(widgetId));
    }
  };

const runAddition =
  (bind: BindStep, stackId: string | null): AsyncThunk =>
  async (dispatch, getState) => {
    if (selectIsAddingWidget(getState())) return;
    if (!selectCanAddWidget(getState())) {
      dispatch(routeOpened({ name: 'paywall' }));
      return;
    }
    dispatch(additionStarted());
    const addition = dispatch(allocateAndStoreWidget(bind, stackId));
    await dispatch(showToastOnFailure(addition, i18n.t('widgets.addFailed')));
    dispatch(additionEnded());
  };

async function pickWidgetWithSystem(widgetHost: WidgetHost, widgetId: number) {
  try {
    if (!(await widgetHost.pickWidget(widgetId))) return 'cancelled';
  } catch (error) {
    if (getErrorCode(error) !== 'NOT_FOUND') throw error;
    logError('Opening the system widget picker', error);
    return 'unbound';
  }
  return (await widgetHost.getBoundProvider(widgetId)) ?? 'unbound';
}

/** Opens the system picker. A null `stackId` puts the widget in a new stack. */
export const addWidget =
  (stackId: string | null): AsyncThunk =>
  (dispatch, _getState, { widgetHost }) => {
    const bind: BindStep = async (widgetId) => {
      const result = await pickWidgetWithSystem(widgetHost, widgetId);
      if (result === 'cancelled') return null;
      if (result !== 'unbound') return result;
      // An unbound id does not tell which widget was picked, so the launcher has to ask.
      dispatch(providersListed(await widgetHost.listProviders()));
      dispatch(routeOpened({ name: 'widgetProviderPicker', stackId }));
      return null;
    };
    return dispatch(runAddition(bind, stackId));
  };

/** Adds a widget chosen in the launcher's own picker. */
export const addWidgetOfProvider =
  (provider: WidgetProvider, stackId: string | null): AsyncThunk =>
  (dispatch, _getState, { widgetHost }) => {
    const bind: BindStep = async (widgetId) =>
      (await widgetHost.bindWidget(widgetId, provider)) ? provider : null;
    return dispatch(runAddition(bind, stackId));
  };
