import type { Route } from '../navigation/routes';
import type { LibraryItem } from './libraryItem';

/** `item` is a shortcut or a folder. */
export function getEditRoute({ kind, id }: LibraryItem): Route {
  return kind === 'folder'
    ? { name: 'folderEditor', folderId: id }
    : { name: 'shortcutForm', shortcutId: id };
}
