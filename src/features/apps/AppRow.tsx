import { ListRow, type ListRowProps } from '../../components/ListRow';
import { getItemDetail } from '../library/getItemDetail';
import { ItemIcon } from '../library/ItemIcon';
import { createAppLibraryItem } from '../library/libraryItem';
import type { AppEntry } from './appEntry';

interface AppRowProps extends Omit<ListRowProps, 'title'> {
  app: AppEntry;
}

export function AppRow({ app, subtitle, ...rowProps }: AppRowProps) {
  const item = createAppLibraryItem(app);
  const details = [getItemDetail(item), subtitle].filter(Boolean);
  return (
    <ListRow
      aria-label={[item.label, ...details].join(', ')}
      title={item.label}
      subtitle={details.join(' · ')}
      maxLines={1}
      leading={<ItemIcon item={item} />}
      {...rowProps}
    />
  );
}
