import Bell from 'lucide-react-native/icons/bell';
import Folder from 'lucide-react-native/icons/folder';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SpringPressable } from '../../components/SpringPressable';
import { routeReplaced } from '../../features/navigation/navigationSlice';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';

const TILES = [
  { name: 'pomodoro', icon: Timer },
  { name: 'quickGlance', icon: ListChecks },
  { name: 'notificationCenter', icon: Bell },
  { name: 'widgetCenter', icon: LayoutGrid },
] as const;

const ROWS = [
  { name: 'allApps', icon: List },
  { name: 'shortcuts', icon: Zap },
  { name: 'folders', icon: Folder },
  { name: 'settings', icon: Settings },
] as const;

/** At font scale 1. Below it, a tile is narrower than its label, and every entry is a row. */
const MIN_WIDTH_FOR_TILES = 290;

export function MenuSheet() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasTiles = useScaledWindowSize().contentWidth >= MIN_WIDTH_FOR_TILES;
  const dispatch = useAppDispatch();

  return (
    <BottomSheet label={t('keypad.menu')}>
      {hasTiles && (
        <View style={styles.tiles}>
          {TILES.map(({ name, icon }) => (
            <SpringPressable
              key={name}
              onPress={() => dispatch(routeReplaced({ name }))}
              style={[styles.tile, { backgroundColor: colors.control }]}
            >
              <Icon icon={icon} size={24} color="accent" />
              <AppText variant="row" numberOfLines={1}>
                {t(`menu.${name}`)}
              </AppText>
            </SpringPressable>
          ))}
        </View>
      )}
      {(hasTiles ? ROWS : [...TILES, ...ROWS]).map(({ name, icon }) => (
        <ListRow
          key={name}
          isFlush
          icon={icon}
          title={t(`menu.${name}`)}
          onPress={() => dispatch(routeReplaced({ name }))}
        />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginBottom: SPACING.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 92,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADIUS.button,
  },
});
