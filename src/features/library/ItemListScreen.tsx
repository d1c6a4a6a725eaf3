import type { LucideIcon } from 'lucide-react-native';
import { useCallback } from 'react';

import { AddButton } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenContent';
import type { Route } from '../navigation/routes';
import { useOpenRoute } from '../navigation/useOpenRoute';
import { getEditRoute } from './getEditRoute';
import { ItemRow } from './ItemRow';
import type { LibraryItem } from './libraryItem';
import { useItemHandlers } from './useItemHandlers';

interface ItemListScreenProps<Item> {
  title: string;
  items: readonly Item[];
  getSubtitle?: (item: Item) => string;
  emptyIcon: LucideIcon;
  emptyMessage: string;
  addLabel: string;
  addRoute: Route;
}

/** The list of shortcuts or of folders. A tap edits the item. */
export function ItemListScreen<Item extends LibraryItem>({
  title,
  items,
  getSubtitle,
  emptyIcon,
  emptyMessage,
  addLabel,
  addRoute,
}: ItemListScreenProps<Item>) {
  const openRoute = useOpenRoute();
  const { onLongPress } = useItemHandlers();
  const handlePress = useCallback(
    (item: LibraryItem) => openRoute(getEditRoute(item)),
    [openRoute],
  );

  return (
    <Screen footer={<AddButton label={addLabel} onPress={() => openRoute(addRoute)} />}>
      <ScreenList
        title={title}
        data={items}
        ListEmptyComponent={<EmptyState icon={emptyIcon} message={emptyMessage} />}
        renderItem={({ item, index }) => (
          <ItemRow
            item={item}
            subtitle={getSubtitle?.(item)}
            index={index}
            count={items.length}
            onPress={handlePress}
            onLongPress={onLongPress}
          />
        )}
      />
    </Screen>
  );
}
