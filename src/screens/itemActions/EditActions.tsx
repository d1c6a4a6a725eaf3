import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { getEditRoute } from '../../features/library/getEditRoute';
import type { LibraryItem } from '../../features/library/libraryItem';
import { routeReplaced } from '../../features/navigation/navigationSlice';
import { useAppDispatch } from '../../hooks/useAppStore';

/** The actions of a shortcut or a folder. */
export function EditActions({ item }: { item: LibraryItem }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <>
      <ListRow
        isFlush
        icon={Pencil}
        title={t('common.edit')}
        onPress={() => dispatch(routeReplaced(getEditRoute(item)))}
      />
      <ListRow
        isFlush
        icon={Trash2}
        color="danger"
        title={t('common.delete')}
        onPress={() => dispatch(routeReplaced({ name: 'deleteItem', itemId: item.id }))}
      />
    </>
  );
}
