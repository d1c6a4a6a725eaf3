import type { AsyncThunk } from '../../store/types';
import { runDetached } from '../../utils/logError';
import { commitChange } from '../storage/commitChange';
import { extractWidget, filterWidgets, type WidgetSlot, type WidgetStack } from './widgetLayout';
import { selectStacks } from './widgetsSelectors';
import { stacksChanged } from './widgetsSlice';
import { replaceWidgetStacks } from './widgetsSql';

/** Applies a function of `widgetLayout.ts` to the stored stacks. */
export const editStacks = (getNextStacks: (stacks: WidgetStack[]) => WidgetStack[]) =>
  commitChange((state) => {
    const stacks = getNextStacks(selectStacks(state));
    return { statements: replaceWidgetStacks(stacks), action: stacksChanged(stacks) };
  });

export const unstackWidget =
  (widgetId: string): AsyncThunk<boolean> =>
  (dispatch, _getState, { security }) =>
    dispatch(editStacks((stacks) => extractWidget(stacks, widgetId, security.createUuid())));

export const removeWidget =
  (widget: WidgetSlot): AsyncThunk =>
  async (dispatch, _getState, { widgetHost }) => {
    if (
      await dispatch(editStacks((stacks) => filterWidgets(stacks, ({ id }) => id !== widget.id)))
    ) {
      runDetached('Releasing a widget id', widgetHost.releaseWidgetId(widget.systemWidgetId));
    }
  };
