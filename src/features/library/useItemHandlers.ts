import { useMemo } from 'react';

import { useAppDispatch } from '../../hooks/useAppStore';
import { routeOpened } from '../navigation/navigationSlice';
import { openItem } from './launchThunks';
import type { LibraryItem } from './libraryItem';

export interface ItemHandlers {
  onPress: (item: LibraryItem) => void;
  onLongPress?: (item: LibraryItem) => void;
}

/** A tap opens the item, and a long press opens its actions. */
export function useItemHandlers(): Required<ItemHandlers> {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      onPress: (item) => void dispatch(openItem(item)),
      onLongPress: (item) => void dispatch(routeOpened({ name: 'itemActions', itemId: item.id })),
    }),
    [dispatch],
  );
}
