import { ListRow, type ListRowProps } from '../../components/ListRow';
import { getItemDetail, getItemSpokenLabel } from '../library/getItemDetail';
import { ItemIcon } from '../library/ItemIcon';
import { createAppLibraryItem } from '../library/libraryItem';
import type { AppEntry } from './appEntry';

interface AppRowProps extends Omit<ListRowProps, 'title'> {
  app: AppEntry;
}

export function AppRow({ app, subtitle, ...rowProps }: AppRowProps) {
  const item = createAppLibraryItem(app);
  return (
    <ListRow
      aria-label={getItemSpokenLabel(item)}
      title={item.label}
      subtitle={subtitle ?? getItemDetail(item)}
      maxLines={1}
      leading={<ItemIcon item={item} />}
      {...rowProps}
    />
  );
}
