import { useMemo, useState } from 'react';

import { isCompleted, type Todo } from '../../features/todos/todo';
import { selectTodoGroups } from '../../features/todos/todosSlice';
import { useAppSelector } from '../../hooks/useAppStore';

function createRows(groupName: 'today' | 'upcoming', todos: Todo[], trailingIds: Set<string>) {
  const orderedTodos = [
    ...todos.filter(({ id }) => !trailingIds.has(id)),
    ...todos.filter(({ id }) => trailingIds.has(id)),
  ];
  return orderedTodos.map((todo, index) => ({ groupName, todo, index, count: todos.length }));
}

/**
 * The rows of Today, then those of Upcoming. Each group ends with the to-dos that were completed
 * when the screen opened, so that ticking one never moves its row from under the finger.
 */
export function useTodoRows() {
  const { today, upcoming } = useAppSelector(selectTodoGroups);
  const [initiallyCompletedIds] = useState(
    () => new Set([...today, ...upcoming].filter(isCompleted).map(({ id }) => id)),
  );
  return useMemo(
    () => [
      ...createRows('today', today, initiallyCompletedIds),
      ...createRows('upcoming', upcoming, initiallyCompletedIds),
    ],
    [today, upcoming, initiallyCompletedIds],
  );
}
