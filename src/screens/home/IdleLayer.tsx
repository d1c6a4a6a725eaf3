import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { InertView } from '../../components/InertView';
import { selectHasInput } from '../../features/search/searchSelectors';
import { useAppSelector } from '../../hooks/useAppStore';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { SPACING } from '../../theme/scales';
import { EmptySpace, HomeSwipes } from './HomeGestures';
import { LargeClock } from './LargeClock';
import { MediaCapsule } from './MediaCapsule';
import { PinnedRow } from './PinnedRow';
import { StatusChip } from './StatusChip';
import { TimerChip } from './TimerChip';
import { useDeferredHasInput } from './useDeferredHasInput';

const IdleContent = memo(function IdleContent() {
  const [clockArea, handleClockAreaLayout] = useMeasuredSize();
  return (
    <HomeSwipes>
      <View onLayout={handleClockAreaLayout} style={styles.clockArea}>
        <EmptySpace />
        <LargeClock availableHeight={clockArea?.height ?? null} />
        <View style={styles.chips}>
          <TimerChip />
          <View style={styles.statusChip}>
            <StatusChip />
          </View>
        </View>
      </View>
      <View style={styles.bottomArea}>
        <MediaCapsule />
        <PinnedRow />
      </View>
    </HomeSwipes>
  );
});

/** Home with an empty input. It stays mounted while typing, so the first key has less to do. */
export function IdleLayer() {
  const hasInput = useAppSelector(selectHasInput);
  const isInert = useDeferredHasInput();
  return (
    <InertView isInert={isInert} style={[StyleSheet.absoluteFill, hasInput && styles.hidden]}>
      <IdleContent />
    </InertView>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  clockArea: {
    flex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    paddingHorizontal: SPACING.lg,
  },
  chips: { maxWidth: '100%', flexDirection: 'row', pointerEvents: 'box-none' },
  statusChip: { flexShrink: 1 },
  bottomArea: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
