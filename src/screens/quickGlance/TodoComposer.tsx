import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppTextInput } from '../../components/AppTextInput';
import { IconButton } from '../../components/IconButton';
import { InlineMessage } from '../../components/InlineMessage';
import { selectToday } from '../../features/system/systemSlice';
import { MAX_TODO_LENGTH } from '../../features/todos/todo';
import { addTodo } from '../../features/todos/todosThunks';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { getTextErrorMessage } from '../../i18n/textErrors';
import type { LocalDate } from '../../services/DatePicker';
import { RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';
import { DueDateButton } from './DueDateButton';

/** At font scale 1. Below it, the label of the default date would leave no room for the text. */
const MIN_WIDTH_FOR_DATE_LABEL = 280;

export function TodoComposer() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useScaledWindowSize().contentWidth < MIN_WIDTH_FOR_DATE_LABEL;
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [text, setText] = useState('');
  // Null follows the current day, also across midnight.
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isBlank = text.trim() === '';
  const errorMessage = getTextErrorMessage(text, MAX_TODO_LENGTH);
  useDiscardGuard(!isBlank);

  const handleChange = (newText: string) => {
    setText(newText);
    setWasSubmitted(false);
  };

  const handleSubmit = async () => {
    setWasSubmitted(errorMessage !== undefined);
    if (errorMessage) return;
    // Cleared first, so that a second tap adds nothing and the next to-do can be typed at once.
    setText('');
    const isSaved = await dispatch(addTodo({ text: text.trim(), dueDate: pickedDate ?? today }));
    if (isSaved) setPickedDate(null);
    else setText((newText) => (newText === '' ? text : `${text} ${newText}`));
  };

  return (
    <>
      {errorMessage && (wasSubmitted || !isBlank) ? (
        <InlineMessage tone="error" text={errorMessage} />
      ) : null}
      <View
        style={[styles.composer, { backgroundColor: colors.control, borderColor: colors.border }]}
      >
        <AppTextInput
          aria-label={t('todos.add')}
          placeholder={t('todos.add')}
          value={text}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={handleChange}
          onSubmitEditing={() => void handleSubmit()}
        />
        <DueDateButton
          dueDate={pickedDate ?? today}
          isIconOnly={isNarrow && pickedDate === null}
          onChange={setPickedDate}
        />
        <IconButton
          variant="accent"
          icon={ArrowUp}
          label={t('todos.submit')}
          onPress={() => void handleSubmit()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  composer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingLeft: 20,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
});
