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

export function isCompleted({ completedOn }: Todo): boolean {
  return completedOn !== null;
}

/** Dates as `YYYY-MM-DD` and ids both compare by code unit. */
function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function compareTodos(first: Todo, second: Todo): number {
  return (
    compareStrings(first.dueDate, second.dueDate) ||
    first.createdAt - second.createdAt ||
    compareStrings(first.id, second.id)
  );
}

/**
 * Today holds what is due today, what is overdue and unfinished, and what was finished today.
 * Each list is ordered by due date, then by creation.
 */
export function groupTodos(todos: readonly Todo[], today: LocalDate) {
  const sortedTodos = [...todos].sort(compareTodos);
  return {
    today: sortedTodos.filter(
      ({ dueDate, completedOn }) =>
        dueDate === today || (dueDate < today && (completedOn === null || completedOn >= today)),
    ),
    upcoming: sortedTodos.filter(({ dueDate }) => dueDate > today),
  };
}

/** Later than every `createdAt` in `todos`, also within one millisecond or with the clock set back. */
export function getNextCreatedAt(todos: readonly Todo[], nowMs: number): number {
  return todos.reduce((timeMs, { createdAt }) => Math.max(timeMs, createdAt + 1), nowMs);
}
