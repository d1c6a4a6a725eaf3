import { memo } from 'react';

import { CardSegment } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { CodeBadge } from './CodeBadge';
import { getItemDetail, getItemSpokenLabel } from './getItemDetail';
import { ItemIcon } from './ItemIcon';
import type { LibraryItem } from './libraryItem';
import type { ItemHandlers } from './useItemHandlers';

interface ItemRowProps extends ItemHandlers {
  item: LibraryItem;
  index: number;
  count: number;
  subtitle?: string;
}

/** One item of a card list, with its first digits. */
export const ItemRow = memo(function ItemRow({
  item,
  index,
  count,
  subtitle,
  onPress,
  onLongPress,
}: ItemRowProps) {
  return (
    <CardSegment index={index} count={count}>
      <ListRow
        aria-label={getItemSpokenLabel(item)}
        title={item.label}
        subtitle={subtitle ?? getItemDetail(item)}
        maxLines={1}
        leading={<ItemIcon item={item} />}
        trailing={<CodeBadge label={item.label} />}
        onPress={() => onPress(item)}
        onLongPress={onLongPress && (() => onLongPress(item))}
      />
    </CardSegment>
  );
});
