import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { SelfClosingLayer } from '../../components/SelfClosingLayer';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { MAX_TODO_LENGTH } from '../../features/todos/todo';
import { selectTodo } from '../../features/todos/todosSlice';
import { deleteTodo, editTodo } from '../../features/todos/todosThunks';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLayer } from '../../hooks/useLayer';
import type { LocalDate } from '../../services/DatePicker';
import { DueDateButton } from './DueDateButton';

export function TodoEditorSheet({ todoId }: { todoId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { close } = useLayer();
  const todo = useAppSelector((state) => selectTodo(state, todoId));
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  if (!todo) return <SelfClosingLayer />;

  const dueDate = pickedDate ?? todo.dueDate;
  const handleSubmit = async (text: string) => {
    if (await dispatch(editTodo(todoId, { text, dueDate }))) close();
  };

  return (
    <TextPromptSheet
      title={t('todos.edit')}
      fieldLabel={t('todos.field')}
      initialText={todo.text}
      maxLength={MAX_TODO_LENGTH}
      hasOtherChanges={dueDate !== todo.dueDate}
      onSubmit={handleSubmit}
    >
      <View style={styles.options}>
        <DueDateButton dueDate={dueDate} onChange={setPickedDate} />
        <IconButton
          variant="danger"
          icon={Trash2}
          label={t('todos.delete')}
          onPress={() => void dispatch(deleteTodo(todo))}
        />
      </View>
    </TextPromptSheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', justifyContent: 'space-between' },
});
