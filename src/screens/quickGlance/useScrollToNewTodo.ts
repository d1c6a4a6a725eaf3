import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

import type { Todo } from '../../features/todos/todo';
import { startTimer } from '../../utils/startTimer';

/** The list has no offset for a row until the row's layout event, and reports no such event. */
const LAYOUT_DELAY_MS = 150;

/** Props for a list of `rows`, which scroll it to the to-do that was added last. */
export function useScrollToNewTodo<Row extends { todo: Todo }>(rows: readonly Row[]) {
  const listRef = useRef<FlatList<Row>>(null);
  const lastCreatedAt = rows.reduce((timeMs, { todo }) => Math.max(timeMs, todo.createdAt), 0);
  const index = rows.findIndex(({ todo }) => todo.createdAt === lastCreatedAt);
  const shownCreatedAt = useRef(lastCreatedAt);

  useEffect(() => {
    if (lastCreatedAt <= shownCreatedAt.current) return undefined;
    return startTimer(LAYOUT_DELAY_MS, () => {
      shownCreatedAt.current = lastCreatedAt;
      listRef.current?.scrollToIndex({ index, viewPosition: 1 });
    });
  }, [index, lastCreatedAt]);

  return {
    ref: listRef,
    // The row is beyond the last one that has been measured.
    onScrollToIndexFailed: () => listRef.current?.scrollToEnd(),
  };
}
