import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame } from '../../components/ScreenFrame';
import { selectIsFocusRunning } from '../../features/pomodoro/pomodoroSlice';
import { quickOpenDisarmed } from '../../features/search/searchSlice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/scales';
import { FocusCard } from './FocusCard';
import { HomeKeypad } from './HomeKeypad';
import { HomeScrim } from './HomeScrim';
import { IdleLayer } from './IdleLayer';
import { SearchLayer } from './SearchLayer';

/** Reads no input itself, so a key press renders only the parts that depend on it. */
export const HomeScreen = memo(function HomeScreen() {
  const dispatch = useAppDispatch();
  const isFocusRunning = useAppSelector(selectIsFocusRunning);

  return (
    <>
      <HomeScrim />
      <ScreenFrame isTransparent>
        <View
          testID="home-content"
          onTouchStart={() => dispatch(quickOpenDisarmed())}
          style={styles.content}
        >
          <IdleLayer />
          <SearchLayer />
        </View>
        <View style={styles.dock}>{isFocusRunning ? <FocusCard /> : <HomeKeypad />}</View>
      </ScreenFrame>
    </>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1 },
  dock: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
