import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { SpringPressable } from '../../components/SpringPressable';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';
import { LABEL_FONT_SIZES } from '../../theme/typography';
import { getItemSpokenLabel } from './getItemDetail';
import { ItemIcon } from './ItemIcon';
import type { LibraryItem } from './libraryItem';
import { useItemHandlers } from './useItemHandlers';

/** A pinned item, or an app in an open folder. It is a quarter of its row wide. */
export function ItemTile({ item }: { item: LibraryItem }) {
  const { labelSize } = useTheme();
  const { isCompact } = useWindowLayout();
  const { onPress, onLongPress } = useItemHandlers();
  return (
    <SpringPressable
      aria-label={getItemSpokenLabel(item)}
      pressedScale={0.9}
      onPress={() => onPress(item)}
      onLongPress={() => onLongPress(item)}
      style={styles.tile}
    >
      <ItemIcon item={item} size={48} />
      <AppText
        variant="detail"
        size={LABEL_FONT_SIZES[labelSize].pin}
        maxScale={isCompact ? 1.1 : 1.3}
        align="center"
        numberOfLines={1}
        style={styles.label}
      >
        {item.label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '25%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: 2,
  },
  label: { alignSelf: 'stretch' },
});
