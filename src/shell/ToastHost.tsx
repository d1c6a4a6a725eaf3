import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { selectToast, type Toast } from '../features/toast/toastSlice';
import { undoTodoDeletion } from '../features/todos/todosThunks';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useEntrance } from '../hooks/useEntrance';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/scales';
import { useTheme } from '../theme/ThemeContext';

/** Clears the to-do input, which is at the bottom of the only screen that offers Undo. */
const UNDO_BOTTOM_OFFSET = 84;

function ToastCapsule({ toast: { message, deletedTodo } }: { toast: Toast }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const progress = useEntrance();
  useAnnouncement(message);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.9 + 0.1 * progress.get() }],
  }));
  // Undo is within reach of the thumb. A plain message stays clear of the keypad and the buttons.
  const position = deletedTodo
    ? [styles.interactive, { bottom: insets.bottom + UNDO_BOTTOM_OFFSET }]
    : [styles.passive, { top: insets.top + SPACING.sm }];

  return (
    <View style={[styles.container, position]}>
      <Animated.View
        style={[
          styles.capsule,
          { backgroundColor: colors.card, borderColor: colors.track },
          entranceStyle,
        ]}
      >
        <AppText variant="row" size={15} style={styles.message}>
          {message}
        </AppText>
        {deletedTodo && (
          <Button
            variant="link"
            label={t('common.undo')}
            onPress={() => void dispatch(undoTodoDeletion(deletedTodo))}
          />
        )}
      </Animated.View>
    </View>
  );
}

export function ToastHost() {
  const toast = useAppSelector(selectToast);
  return toast && <ToastCapsule key={toast.message} toast={toast} />;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center' },
  interactive: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  capsule: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: 20,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.25)',
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
});
