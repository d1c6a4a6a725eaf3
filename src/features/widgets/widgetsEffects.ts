import { createAppSelector } from '../../store/createAppSelector';
import type { EffectScope } from '../../store/createEffectScope';
import type { RootState } from '../../store/types';
import { logError, runDetached } from '../../utils/logError';
import { selectAppEntries } from '../apps/appsSelectors';
import { selectIsRouteOpen } from '../navigation/navigationSlice';
import { selectIsForeground } from '../system/systemSlice';
import { listWidgets } from './widgetLayout';
import { selectIsAddingWidget, selectStacks } from './widgetsSelectors';
import { bindingChecked } from './widgetsSlice';

const selectIsWidgetCenterVisible = (state: RootState) =>
  selectIsForeground(state) && selectIsRouteOpen(state, 'widgetCenter');

// The app entries are an input because an uninstall can remove a provider.
const selectWidgetsToCheck = createAppSelector(
  [selectIsWidgetCenterVisible, selectStacks, selectAppEntries],
  (isVisible, stacks) => (isVisible ? listWidgets(stacks) : null),
);

/** Releases ids that an interrupted addition or removal left allocated. */
async function releaseOrphanedIds({ getState, services }: EffectScope): Promise<void> {
  const { database, widgetHost } = services;
  // Without the stored slots, every id would look orphaned.
  if (!database.isOpen) return;
  const allocatedIds = await widgetHost.listAllocatedWidgetIds();
  if (selectIsAddingWidget(getState())) return;

  const storedIds = listWidgets(selectStacks(getState())).map((widget) => widget.systemWidgetId);
  const orphanedIds = allocatedIds.filter((id) => !storedIds.includes(id));
  await Promise.all(orphanedIds.map((id) => widgetHost.releaseWidgetId(id)));
}

export function startWidgets(scope: EffectScope): void {
  const { dispatch, services, observe } = scope;
  const { widgetHost } = services;

  const checkBinding = async (widgetId: number) => {
    const provider = await widgetHost.getBoundProvider(widgetId).catch((error: unknown) => {
      logError('Checking a widget', error);
      return null;
    });
    dispatch(bindingChecked({ widgetId, isBound: provider !== null }));
  };

  runDetached('Releasing orphaned widget ids', releaseOrphanedIds(scope));
  observe(selectIsWidgetCenterVisible, (isVisible) =>
    runDetached('Setting widget updates', widgetHost.setListening(isVisible)),
  );
  observe(selectWidgetsToCheck, (widgets) =>
    widgets?.forEach(({ systemWidgetId }) => void checkBinding(systemWidgetId)),
  );
}
