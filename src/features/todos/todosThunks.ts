import { i18n } from '../../i18n/i18n';
import type { LocalDate } from '../../services/DatePicker';
import type { AsyncThunk } from '../../store/types';
import { logError } from '../../utils/logError';
import { commitChange, type Change } from '../storage/commitChange';
import { selectToday } from '../system/systemSlice';
import { toastDismissed, toastShown } from '../toast/toastSlice';
import { getNextCreatedAt, type Todo } from './todo';
import { selectTodo, selectTodos, todoDeleted, todoSaved } from './todosSlice';
import { deleteExpiredTodos, deleteTodoRow, upsertTodo } from './todosSql';

type TodoFields = Pick<Todo, 'text' | 'dueDate'>;

function createSaveChange(todo: Todo): Change {
  return { statements: [upsertTodo(todo)], action: todoSaved(todo) };
}

export const addTodo =
  (fields: TodoFields): AsyncThunk<boolean> =>
  (dispatch, _getState, { clock, security }) =>
    dispatch(
      commitChange((state) => {
        const createdAt = getNextCreatedAt(selectTodos(state), clock.getNowMs());
        const todo = { id: security.createUuid(), ...fields, completedOn: null, createdAt };
        return {
          statements: [deleteExpiredTodos(selectToday(state)), upsertTodo(todo)],
          action: todoSaved(todo),
        };
      }),
    );

export const editTodo = (todoId: string, fields: TodoFields) =>
  commitChange((state) => {
    const todo = selectTodo(state, todoId);
    return todo ? createSaveChange({ ...todo, ...fields }) : null;
  });

export const toggleTodo = (todoId: string) =>
  commitChange((state) => {
    const todo = selectTodo(state, todoId);
    if (!todo) return null;
    return createSaveChange({ ...todo, completedOn: todo.completedOn ? null : selectToday(state) });
  });

export const deleteTodo =
  (todo: Todo): AsyncThunk =>
  async (dispatch) => {
    const change = { statements: [deleteTodoRow(todo.id)], action: todoDeleted(todo.id) };
    if (await dispatch(commitChange(() => change))) {
      dispatch(toastShown({ message: i18n.t('todos.deleted'), deletedTodo: todo }));
    }
  };

export const undoTodoDeletion =
  (todo: Todo): AsyncThunk =>
  async (dispatch) => {
    dispatch(toastDismissed());
    await dispatch(commitChange(() => createSaveChange(todo)));
  };

/** Resolves null when the user cancels. */
export const pickDueDate =
  (currentDate: LocalDate): AsyncThunk<LocalDate | null> =>
  async (dispatch, getState, { datePicker }) => {
    const today = selectToday(getState());
    try {
      return await datePicker.pickDate(currentDate < today ? today : currentDate, today);
    } catch (error) {
      logError('Picking a date', error);
      dispatch(toastShown({ message: i18n.t('todos.datePickerFailed') }));
      return null;
    }
  };
