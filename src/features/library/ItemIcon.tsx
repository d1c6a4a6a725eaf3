import Folder from 'lucide-react-native/icons/folder';

import { AppIcon, GlyphTile } from '../../components/AppIcon';
import { SHORTCUT_ICONS } from '../shortcuts/shortcutIcons';
import type { LibraryItem } from './libraryItem';

export const ROW_ICON_SIZE = 36;

export function ItemIcon({ item, size = ROW_ICON_SIZE }: { item: LibraryItem; size?: number }) {
  switch (item.kind) {
    case 'app':
      return <AppIcon source={item.app} size={size} />;
    case 'folder':
      return <GlyphTile icon={Folder} size={size} />;
    case 'shortcut':
      return (
        <AppIcon
          source={{ iconUri: item.photoUri, monochromeIconUri: null }}
          fallbackIcon={SHORTCUT_ICONS[item.shortcut.type]}
          size={size}
        />
      );
  }
}
