import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DragHandle } from '../../components/DragHandle';
import { ListRow } from '../../components/ListRow';
import { ScreenList } from '../../components/ScreenContent';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SectionHeader } from '../../components/SectionHeader';
import { SpringPressable } from '../../components/SpringPressable';
import { useDragToClose } from '../../components/useDragToClose';
import { selectKeyboardHeight } from '../../features/system/systemSlice';
import { isCompleted } from '../../features/todos/todo';
import { selectTodoGroups } from '../../features/todos/todosSlice';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLayer } from '../../hooks/useLayer';
import { MIN_TOUCH_SIZE } from '../../theme/scales';
import { RecentNotifications } from './RecentNotifications';
import { TodoComposer } from './TodoComposer';
import { TodoRow } from './TodoRow';
import { useGlanceHeading } from './useGlanceHeading';
import { useScrollToNewTodo } from './useScrollToNewTodo';
import { useTodoRows } from './useTodoRows';

function TodayHeader() {
  const { t } = useTranslation();
  const { today } = useAppSelector(selectTodoGroups);
  const doneCount = today.filter(isCompleted).length;

  return (
    <>
      <SectionHeader
        title={t('todos.today')}
        trailing={
          today.length > 0 && (
            <AppText size={14} color="secondaryText">
              {t('todos.progress', { doneCount, totalCount: today.length })}
            </AppText>
          )
        }
      />
      {today.length === 0 && (
        <Card>
          <ListRow color="secondaryText" title={t('todos.empty')} />
        </Card>
      )}
    </>
  );
}

export function QuickGlanceScreen() {
  const { t } = useTranslation();
  const { isTop, requestClose } = useLayer();
  // Above the keyboard, the notifications would push a newly added to-do out of view.
  const isComposing = useAppSelector((state) => isTop && selectKeyboardHeight(state) > 0);
  const heading = useGlanceHeading();
  const rows = useTodoRows();
  const scrollProps = useScrollToNewTodo(rows);
  const dragOffset = useSharedValue(0);
  const drag = useDragToClose(dragOffset);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  return (
    <Animated.View style={[styles.screen, dragStyle]}>
      <ScreenFrame footer={<TodoComposer />}>
        <GestureDetector gesture={drag}>
          <Animated.View collapsable={false}>
            <SpringPressable
              aria-label={t('common.close')}
              onPress={requestClose}
              style={styles.handle}
            >
              <DragHandle />
            </SpringPressable>
          </Animated.View>
        </GestureDetector>
        <ScreenList
          {...heading}
          {...scrollProps}
          header={
            <>
              {!isComposing && <RecentNotifications />}
              <TodayHeader />
            </>
          }
          data={rows}
          keyExtractor={({ todo }) => todo.id}
          renderItem={({ item: { groupName, ...row } }) => (
            <>
              {groupName === 'upcoming' && row.index === 0 && (
                <SectionHeader title={t('todos.upcoming')} />
              )}
              <TodoRow {...row} />
            </>
          )}
        />
      </ScreenFrame>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  handle: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
