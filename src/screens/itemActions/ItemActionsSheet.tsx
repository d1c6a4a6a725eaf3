import { useTranslation } from 'react-i18next';

import { AccentedText } from '../../components/AccentedText';
import { BottomSheet } from '../../components/BottomSheet';
import { SelfClosingLayer } from '../../components/SelfClosingLayer';
import { SheetHeader } from '../../components/SheetHeader';
import { ItemIcon } from '../../features/library/ItemIcon';
import { selectVisibleItem } from '../../features/library/librarySelectors';
import { selectShortestDigits } from '../../features/search/searchSelectors';
import { useAppSelector } from '../../hooks/useAppStore';
import { formatDigits } from '../../utils/formatDigits';
import { AppActions } from './AppActions';
import { EditActions } from './EditActions';
import { PinSlots } from './PinSlots';

function DigitsHint({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const shortest = useAppSelector((state) => selectShortestDigits(state, itemId));
  const digits = formatDigits(shortest.digits);
  const text = t(shortest.isFirst ? 'itemActions.typeToRankFirst' : 'itemActions.typeToFind', {
    digits,
  });
  return <AccentedText variant="detail" maxScale={1.5} text={text} accent={digits} />;
}

export function ItemActionsSheet({ itemId }: { itemId: string }) {
  const item = useAppSelector((state) => selectVisibleItem(state, itemId));
  if (!item) return <SelfClosingLayer />;

  return (
    <BottomSheet
      label={item.label}
      header={
        <SheetHeader
          title={item.label}
          subtitle={<DigitsHint itemId={itemId} />}
          leading={<ItemIcon item={item} size={52} />}
        />
      }
    >
      <PinSlots itemId={itemId} />
      {item.kind === 'app' ? <AppActions app={item.app} /> : <EditActions item={item} />}
    </BottomSheet>
  );
}
