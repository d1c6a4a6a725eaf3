import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { pickDueDate } from '../../features/todos/todosThunks';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { LocalDate } from '../../services/DatePicker';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';
import { useDueDateText } from './useDueDateText';

interface DueDateButtonProps {
  dueDate: LocalDate;
  isIconOnly?: boolean;
  onChange: (dueDate: LocalDate) => void;
}

export function DueDateButton({ dueDate, isIconOnly = false, onChange }: DueDateButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const text = useDueDateText(dueDate);

  const handlePress = async () => {
    const pickedDate = await dispatch(pickDueDate(dueDate));
    if (pickedDate) onChange(pickedDate);
  };

  return (
    <SpringPressable
      aria-label={t('todos.dueDate', { date: text })}
      onPress={() => void handlePress()}
      style={styles.touchArea}
    >
      <View style={[styles.capsule, { backgroundColor: colors.border }]}>
        <Icon icon={Calendar} size={15} />
        {!isIconOnly && (
          <AppText variant="row" size={14} maxScale={1.1}>
            {text}
          </AppText>
        )}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  capsule: {
    height: 36,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
  },
});
