import { createAppSelector } from '../../store/createAppSelector';
import type { RootState } from '../../store/types';
import { sortByLabel } from '../library/sortByLabel';
import { selectIsPremium } from '../premium/entitlementSlice';
import { selectIsPackageHidden } from '../vault/vaultSlice';
import { filterWidgets, FREE_WIDGET_LIMIT, listWidgets, type WidgetSlot } from './widgetLayout';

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

export type WidgetStatus = 'live' | 'loading' | 'missing' | 'locked';

export function selectWidgetStatus(state: RootState, widget: WidgetSlot): WidgetStatus {
  const isBound = state.widgets.isBoundByWidgetId[widget.systemWidgetId];
  if (isBound === false) return 'missing';
  const index = selectVisibleWidgets(state).findIndex(({ id }) => id === widget.id);
  if (index >= FREE_WIDGET_LIMIT && !selectIsPremium(state)) return 'locked';
  return isBound ? 'live' : 'loading';
}

export const selectVisibleProviders = createAppSelector(
  [(state) => state.widgets.providers, selectIsPackageHidden],
  (providers, isPackageHidden) =>
    sortByLabel(
      providers.filter((provider) => !isPackageHidden(provider)),
      ({ label }) => label,
    ),
);
