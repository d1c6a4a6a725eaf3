import { memo } from 'react';

import { CardSegment } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { CodeBadge, formatLabelCode } from './CodeBadge';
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
  // With large text, the name needs the badge's width.
  const isCodeInSubtitle = useHasLargeText();
  const details = [
    isCodeInSubtitle && formatLabelCode(item.label),
    subtitle ?? getItemDetail(item),
  ];
  return (
    <CardSegment index={index} count={count}>
      <ListRow
        aria-label={getItemSpokenLabel(item)}
        title={item.label}
        subtitle={details.filter(Boolean).join(' · ')}
        maxLines={1}
        leading={<ItemIcon item={item} />}
        trailing={!isCodeInSubtitle && <CodeBadge label={item.label} />}
        onPress={() => onPress(item)}
        onLongPress={onLongPress && (() => onLongPress(item))}
      />
    </CardSegment>
  );
});
