import type { AppThunk, AsyncThunk } from '../../store/types';
import { logError, runDetached } from '../../utils/logError';
import { commitChange } from '../storage/commitChange';
import { extractWidget, filterWidgets, type WidgetSlot, type WidgetStack } from './widgetLayout';
import { selectStacks } from './widgetsSelectors';
import { bindingChecked, stacksChanged } from './widgetsSlice';
import { replaceWidgetStacks } from './widgetsSql';

/** Applies a function of `widgetLayout.ts` to the stored stacks. */
export const editStacks = (getNextStacks: (stacks: WidgetStack[]) => WidgetStack[]) =>
  commitChange((state) => {
    const stacks = getNextStacks(selectStacks(state));
    return { statements: replaceWidgetStacks(stacks), action: stacksChanged(stacks) };
  });

export const unstackWidget =
  (slotId: string): AsyncThunk<boolean> =>
  (dispatch, _getState, { security }) =>
    dispatch(editStacks((stacks) => extractWidget(stacks, slotId, security.createUuid())));

/** An id whose release fails is an orphan, and the next start releases it. */
export const releaseWidgetId =
  (widgetId: number): AppThunk =>
  (_dispatch, _getState, { widgetHost }) =>
    runDetached('Releasing a widget id', widgetHost.releaseWidgetId(widgetId));

export const removeWidget =
  (widget: WidgetSlot): AsyncThunk =>
  async (dispatch) => {
    const isRemoved = await dispatch(
      editStacks((stacks) => filterWidgets(stacks, ({ id }) => id !== widget.id)),
    );
    if (isRemoved) dispatch(releaseWidgetId(widget.systemWidgetId));
  };

export const checkWidgetBinding =
  ({ systemWidgetId: widgetId }: WidgetSlot): AsyncThunk =>
  async (dispatch, _getState, { widgetHost }) => {
    try {
      const provider = await widgetHost.getBoundProvider(widgetId);
      dispatch(bindingChecked({ widgetId, status: provider ? 'live' : 'missing' }));
    } catch (error) {
      logError('Checking a widget', error);
      dispatch(bindingChecked({ widgetId, status: 'failed' }));
    }
  };
