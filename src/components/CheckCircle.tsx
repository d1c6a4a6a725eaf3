import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';

/** The mark of a checkbox or radio button. The enclosing control carries the role and state. */
export function CheckCircle({ isChecked }: { isChecked: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        isChecked
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { borderColor: colors.outline },
      ]}
    >
      {isChecked && <Icon icon={Check} size={15} color="onAccent" strokeWidth={2.6} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.full,
  },
});
