import type { Unsubscribe } from '../../services/Unsubscribe';
import { createAppSelector } from '../../store/createAppSelector';
import type { EffectScope } from '../../store/createEffectScope';
import { removeDuplicates } from '../../utils/collections';
import { logError } from '../../utils/logError';
import { subscribeToResult } from '../../utils/subscribeToResult';
import { selectAppEntries } from '../apps/appsSelectors';
import { selectIsGranted } from '../permissions/permissionsSlice';
import { selectHasHiddenPackages } from '../vault/vaultSlice';
import type { Shortcut, ShortcutType } from './shortcut';
import { selectShortcuts } from './shortcutsSelectors';
import { linksResolved, photosResolved } from './shortcutsSlice';

const NO_TARGETS: string[] = [];

function getTargets(shortcuts: readonly Shortcut[], type: ShortcutType): string[] {
  const shortcutsOfType = shortcuts.filter((shortcut) => shortcut.type === type);
  return removeDuplicates(shortcutsOfType.map(({ target }) => target));
}

// Handlers decide only whether a shortcut is hidden. The app entries are an input because an
// install or an update can change them.
const selectChatLinks = createAppSelector(
  [selectShortcuts, selectHasHiddenPackages, selectAppEntries],
  (shortcuts, hasHiddenPackages) =>
    hasHiddenPackages ? getTargets(shortcuts, 'chat') : NO_TARGETS,
);

const selectPhoneNumbers = createAppSelector(
  [selectShortcuts, (state) => selectIsGranted(state, 'contacts')],
  (shortcuts, canReadContacts) => (canReadContacts ? getTargets(shortcuts, 'call') : NO_TARGETS),
);

/**
 * Looks up every target, and omits those whose look-up resolves null or rejects. The returned
 * function drops the result if it has not arrived yet.
 */
function resolveTargets<Value>(
  targets: readonly string[],
  findValue: (target: string) => Promise<Value | null>,
  onResolved: (valuesByTarget: Record<string, Value>) => void,
): Unsubscribe {
  const valuesByTarget: Record<string, Value> = {};
  const resolveTarget = async (target: string) => {
    try {
      const value = await findValue(target);
      if (value !== null) valuesByTarget[target] = value;
    } catch (error) {
      logError('Resolving a shortcut target', error);
    }
  };

  return subscribeToResult(Promise.all(targets.map(resolveTarget)), () =>
    onResolved(valuesByTarget),
  );
}

export function startShortcuts({ dispatch, services, observeState }: EffectScope): void {
  observeState(selectChatLinks, (links) =>
    resolveTargets(
      links,
      (link) => services.links.findHandlers(link),
      (handlers) => dispatch(linksResolved(handlers)),
    ),
  );
  observeState(selectPhoneNumbers, (phoneNumbers) =>
    resolveTargets(
      phoneNumbers,
      (phoneNumber) => services.contacts.findPhotoUri(phoneNumber),
      (photoUris) => dispatch(photosResolved(photoUris)),
    ),
  );
}
