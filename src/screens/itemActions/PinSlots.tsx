import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { SectionHeader } from '../../components/SectionHeader';
import { SpringPressable } from '../../components/SpringPressable';
import { ItemIcon } from '../../features/library/ItemIcon';
import { pinItem } from '../../features/library/libraryChanges';
import type { LibraryItem } from '../../features/library/libraryItem';
import { selectPinnedItems } from '../../features/library/librarySelectors';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { ICON_RADIUS_RATIO, RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';

const SLOT_SIZE = 50;
const RING_GAP = 4;

export function PinSlots({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const pinnedItems = useAppSelector(selectPinnedItems);
  const isPinned = pinnedItems.some((item) => item?.id === itemId);

  const getSlotLabel = (item: LibraryItem | null, slotNumber: number) => {
    if (!item) return t('itemActions.pinToSlot', { slotNumber });
    if (item.id === itemId) return t('itemActions.unpinFromSlot', { slotNumber });
    return t('itemActions.replaceInSlot', { slotNumber, name: item.label });
  };

  return (
    <>
      <SectionHeader
        title={t('itemActions.pinTitle')}
        // A sheet grows upwards, so a control below the slots would move them from under the finger.
        trailing={
          isPinned && (
            <Button
              variant="link"
              label={t('itemActions.unpin')}
              onPress={() => void dispatch(pinItem(itemId, null))}
            />
          )
        }
      />
      <View style={[styles.slots, { backgroundColor: colors.card }]}>
        {pinnedItems.map((item, slot) => {
          const isCurrent = item?.id === itemId;
          return (
            <SpringPressable
              key={slot}
              aria-label={getSlotLabel(item, slot + 1)}
              pressedScale={0.9}
              onPress={() => void dispatch(pinItem(itemId, isCurrent ? null : slot))}
              style={[styles.ring, isCurrent && { borderColor: colors.accent }]}
            >
              {item ? (
                <ItemIcon item={item} size={SLOT_SIZE} />
              ) : (
                <View style={[styles.emptySlot, { borderColor: colors.accent }]}>
                  <Icon icon={Plus} size={20} color="accent" />
                </View>
              )}
            </SpringPressable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  slots: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  ring: {
    padding: RING_GAP / 2,
    borderWidth: RING_GAP / 2,
    borderColor: 'transparent',
    borderRadius: SLOT_SIZE * ICON_RADIUS_RATIO + RING_GAP,
  },
  emptySlot: {
    width: SLOT_SIZE,
    height: SLOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: SLOT_SIZE * ICON_RADIUS_RATIO,
  },
});
