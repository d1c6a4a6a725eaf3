import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';

interface CardSegmentProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row's part of a card, so that a virtualised list can look like a `Card`. */
export function CardSegment({ index, count, children }: CardSegmentProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.card, borderColor: colors.divider },
        index === 0 ? styles.first : styles.divided,
        index === count - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

/** A rounded group of rows with dividers between them. */
export function Card({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSegment index={index} count={rows.length}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  divided: { borderTopWidth: 1 },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
