import { useRef } from 'react';
import type { FlatList } from 'react-native';

import { listWidgets, type WidgetStack } from '../../features/widgets/widgetLayout';

/** Scrolls to a widget that was added in a new stack, since that is below all the others. */
export function useScrollToNewStack(stacks: readonly WidgetStack[]) {
  const listRef = useRef<FlatList<WidgetStack>>(null);
  const stackCount = stacks.length;
  const widgetCount = listWidgets(stacks).length;
  const laidOutCounts = useRef({ stackCount, widgetCount });

  const handleContentSizeChange = (_width: number, contentHeight: number) => {
    const previous = laidOutCounts.current;
    laidOutCounts.current = { stackCount, widgetCount };
    if (stackCount > previous.stackCount && widgetCount > previous.widgetCount) {
      listRef.current?.scrollToOffset({ offset: contentHeight });
    }
  };

  return [listRef, handleContentSizeChange] as const;
}
