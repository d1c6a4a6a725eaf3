import type { LocalDate } from '../../services/DatePicker';

export const MAX_TODO_LENGTH = 120;

export interface Todo {
  id: string;
  text: string;
  dueDate: LocalDate;
  /** The day it was ticked, or null while it is not done. */
  completedOn: LocalDate | null;
  createdAt: number;
}

/**
 * Today holds what is due today, what is overdue and unfinished, and what was finished today.
 * Each list is ordered by due date, then by creation.
 */
export function groupTodos(todos: readonly Todo[], today: LocalDate) {
  const sortedTodos = [...todos].sort(
    (first, second) =>
      Date.parse(first.dueDate) - Date.parse(second.dueDate) || first.createdAt - second.createdAt,
  );
  return {
    today: sortedTodos.filter(
      ({ dueDate, completedOn }) =>
        dueDate === today || (dueDate < today && (completedOn === null || completedOn >= today)),
    ),
    upcoming: sortedTodos.filter(({ dueDate }) => dueDate > today),
  };
}
