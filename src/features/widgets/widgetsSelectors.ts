import { createAppSelector } from '../../store/createAppSelector';
import type { RootState } from '../../store/types';
import { sortByLabel } from '../library/sortByLabel';
import { selectIsPremium } from '../premium/entitlementSlice';
import { selectIsPackageHidden } from '../vault/vaultSlice';
import { filterWidgets, FREE_WIDGET_LIMIT, listWidgets, type WidgetSlot } from './widgetLayout';
import type { BindingStatus } from './widgetsSlice';

/** Every stack, with the widgets of hidden apps. */
export const selectStacks = (state: RootState) => state.widgets.stacks;
export const selectIsAddingWidget = (state: RootState) => state.widgets.isAdding;

export const selectVisibleStacks = createAppSelector(
  [selectStacks, selectIsPackageHidden],
  (stacks, isPackageHidden) => filterWidgets(stacks, (widget) => !isPackageHidden(widget)),
);

/** The free limit counts these. Counting a hidden app's widget would reveal that it exists. */
export const selectVisibleWidgets = createAppSelector([selectVisibleStacks], listWidgets);

export const selectCanAddWidget = (state: RootState) =>
  selectIsPremium(state) || selectVisibleWidgets(state).length < FREE_WIDGET_LIMIT;

type WidgetStatus = BindingStatus | 'loading' | 'locked';

function selectIsWidgetLocked(state: RootState, widget: WidgetSlot): boolean {
  if (selectIsPremium(state)) return false;
  const freeWidgets = selectVisibleWidgets(state).slice(0, FREE_WIDGET_LIMIT);
  return !freeWidgets.some(({ id }) => id === widget.id);
}

export function selectWidgetStatus(state: RootState, widget: WidgetSlot): WidgetStatus {
  const status = state.widgets.bindingStatuses[widget.systemWidgetId] ?? 'loading';
  // Premium would not bring back a missing widget, so that one is not offered for unlocking.
  return status !== 'missing' && selectIsWidgetLocked(state, widget) ? 'locked' : status;
}

export const selectVisibleProviders = createAppSelector(
  [(state) => state.widgets.providers, selectIsPackageHidden],
  (providers, isPackageHidden) =>
    sortByLabel(
      providers.filter((provider) => !isPackageHidden(provider)),
      ({ label }) => label,
    ),
);
