import { createAppSelector } from '../../store/createAppSelector';
import type { EffectScope } from '../../store/createEffectScope';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { logError } from '../../utils/logError';
import { selectAppEntries } from '../apps/appsSelectors';
import { selectIsGranted } from '../permissions/permissionsSlice';
import type { Shortcut, ShortcutType } from './shortcut';
import { selectShortcuts } from './shortcutsSelectors';
import { linksResolved, photosResolved } from './shortcutsSlice';

function getTargets(shortcuts: readonly Shortcut[], type: ShortcutType): string[] {
  return shortcuts.filter((shortcut) => shortcut.type === type).map(({ target }) => target);
}

// The app entries are an input because an install or an update can change a link's handlers.
const selectChatLinks = createAppSelector([selectShortcuts, selectAppEntries], (shortcuts) =>
  getTargets(shortcuts, 'chat'),
);

const selectPhoneNumbers = createAppSelector(
  [selectShortcuts, (state) => selectIsGranted(state, 'contacts')],
  (shortcuts, canReadContacts) => (canReadContacts ? getTargets(shortcuts, 'call') : []),
);

/** Looks up every target. The returned function drops the result if it has not arrived yet. */
function resolveTargets<Value>(
  targets: readonly string[],
  lookUp: (target: string) => Promise<Value>,
  onResolved: (valuesByTarget: Record<string, Value>) => void,
): Unsubscribe {
  let isCancelled = false;
  Promise.all(targets.map(async (target) => [target, await lookUp(target)] as const)).then(
    (entries) => {
      if (!isCancelled) onResolved(Object.fromEntries(entries));
    },
    (error: unknown) => logError('Resolving shortcut targets', error),
  );
  return () => {
    isCancelled = true;
  };
}

export function startShortcuts({ dispatch, services, observe }: EffectScope): void {
  observe(selectChatLinks, (links) =>
    resolveTargets(
      links,
      (link) => services.links.findHandlers(link),
      (handlers) => dispatch(linksResolved(handlers)),
    ),
  );
  observe(selectPhoneNumbers, (phoneNumbers) =>
    resolveTargets(
      phoneNumbers,
      (phoneNumber) => services.contacts.findPhotoUri(phoneNumber),
      (photoUris) => dispatch(photosResolved(photoUris)),
    ),
  );
}
