import { createAppSelector } from '../../store/createAppSelector';
import type { EffectScope } from '../../store/createEffectScope';
import { runDetached } from '../../utils/logError';
import { selectAppEntries } from '../apps/appsSelectors';
import { selectLayers, selectTopScreenKey } from '../navigation/navigationSlice';
import { selectIsForeground } from '../system/systemSlice';
import { listWidgets } from './widgetLayout';
import { selectIsAddingWidget, selectStacks } from './widgetsSelectors';
import { checkWidgetBinding, releaseWidgetId } from './widgetsThunks';

const selectIsWidgetCenterVisible = createAppSelector(
  [selectIsForeground, selectLayers, selectTopScreenKey],
  (isForeground, layers, topScreenKey) =>
    isForeground &&
    layers.some(({ key, route }) => key === topScreenKey && route.name === 'widgetCenter'),
);

// The app entries are an input because an uninstall can remove a provider.
const selectWidgetsToCheck = createAppSelector(
  [selectIsWidgetCenterVisible, selectStacks, selectAppEntries],
  (isVisible, stacks) => (isVisible ? listWidgets(stacks) : null),
);

/** Releases ids that an interrupted addition or removal left allocated. */
async function releaseOrphanedIds({ dispatch, getState, services }: EffectScope): Promise<void> {
  const { database, widgetHost } = services;
  // Without the stored slots, every id would look orphaned.
  if (!database.isOpen) return;
  const allocatedIds = await widgetHost.listAllocatedWidgetIds();
  if (selectIsAddingWidget(getState())) return;

  const storedIds = listWidgets(selectStacks(getState())).map((widget) => widget.systemWidgetId);
  const orphanedIds = allocatedIds.filter((id) => !storedIds.includes(id));
  orphanedIds.forEach((id) => dispatch(releaseWidgetId(id)));
}

export function startWidgets(scope: EffectScope): void {
  const { dispatch, services, observeState } = scope;
  const { widgetHost } = services;

  runDetached('Releasing orphaned widget ids', releaseOrphanedIds(scope));
  observeState(selectIsWidgetCenterVisible, (isVisible) =>
    runDetached('Setting widget updates', widgetHost.setListening(isVisible)),
  );
  observeState(selectWidgetsToCheck, (widgets) =>
    widgets?.forEach((widget) => void dispatch(checkWidgetBinding(widget))),
  );
}
