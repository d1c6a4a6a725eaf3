import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/scales';

interface RowWithActionProps {
  children: ReactNode;
  action: ReactNode;
}

/** Puts a second control beside a row and not inside it, so that TalkBack reaches both. */
export function RowWithAction({ children, action }: RowWithActionProps) {
  return (
    <View style={styles.container}>
      <View style={styles.row}>{children}</View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  row: { flex: 1 },
});
