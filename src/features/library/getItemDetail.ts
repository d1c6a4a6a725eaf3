import { i18n } from '../../i18n/i18n';
import { PERSONAL_PROFILE_ID } from '../../services/AppCatalog';
import type { LibraryItem } from './libraryItem';

/** What distinguishes the item from a plain app: "Call", "5 apps", "Work". */
export function getItemDetail(item: LibraryItem): string | undefined {
  switch (item.kind) {
    case 'app':
      return item.app.profileId === PERSONAL_PROFILE_ID ? undefined : i18n.t('home.workProfile');
    case 'folder':
      return i18n.t('common.appCount', { count: item.appCount });
    case 'shortcut':
      return i18n.t(`shortcuts.types.${item.shortcut.type}`);
  }
}

/** The name that TalkBack reads. */
export function getItemSpokenLabel(item: LibraryItem): string {
  const detail = getItemDetail(item);
  return detail ? `${item.label}, ${detail}` : item.label;
}
