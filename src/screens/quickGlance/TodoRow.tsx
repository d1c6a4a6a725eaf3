import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/Card';
import { CheckCircle } from '../../components/CheckCircle';
import { SpringPressable } from '../../components/SpringPressable';
import { SwipeToRemove } from '../../components/SwipeToRemove';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { selectToday } from '../../features/system/systemSlice';
import { isCompleted, type Todo } from '../../features/todos/todo';
import { deleteTodo, toggleTodo } from '../../features/todos/todosThunks';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/scales';
import { useDueDateText } from './useDueDateText';

interface TodoRowProps {
  todo: Todo;
  index: number;
  count: number;
}

export const TodoRow = memo(function TodoRow({ todo, index, count }: TodoRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openRoute = useOpenRoute();
  const today = useAppSelector(selectToday);
  const dueDateText = useDueDateText(todo.dueDate);
  const isDone = isCompleted(todo);
  const handleDelete = () => void dispatch(deleteTodo(todo));

  return (
    <CardSegment index={index} count={count}>
      <SwipeToRemove icon={Trash2} onRemove={handleDelete}>
        <View style={styles.row}>
          <SpringPressable
            role="checkbox"
            aria-label={todo.text}
            aria-checked={isDone}
            pressedScale={0.85}
            onPress={() => void dispatch(toggleTodo(todo.id))}
            style={styles.checkbox}
          >
            <CheckCircle isChecked={isDone} />
          </SpringPressable>
          <SpringPressable
            accessibilityHint={t('todos.edit')}
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={handleDelete}
            pressedScale={0.98}
            onPress={() => openRoute({ name: 'todoEditor', todoId: todo.id })}
            style={styles.body}
          >
            <AppText
              variant="row"
              color={isDone ? 'secondaryText' : 'text'}
              style={[styles.text, isDone && styles.done]}
            >
              {todo.text}
            </AppText>
            {todo.dueDate !== today && (
              <AppText
                variant="detail"
                maxScale={1.3}
                color={todo.dueDate < today && !isDone ? 'warning' : 'secondaryText'}
              >
                {dueDateText}
              </AppText>
            )}
          </SpringPressable>
        </View>
      </SwipeToRemove>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row' },
  checkbox: { width: 54, alignItems: 'center', justifyContent: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.lg,
  },
  text: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
});
