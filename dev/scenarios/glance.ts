import { selectToday } from '../../src/features/system/systemSlice';
import { MAX_TODO_LENGTH } from '../../src/features/todos/todo';
import { selectTodoGroups } from '../../src/features/todos/todosSlice';
import { addTodo, deleteTodo } from '../../src/features/todos/todosThunks';
import { fromFreshInstall, fromSampleData } from './defineScenario';
import {
  disconnectListener,
  postLongNotifications,
  revokeNotificationAccess,
} from './notifications';
import type { ScenarioContext, Scenarios } from './ScenarioContext';

const QUICK_GLANCE = { name: 'quickGlance' } as const;
const LONG_TODO_TEXT =
  'Ask the landlord about the boiler service, the spare key and the parking permit before the weekend';

const getFirstTodo = ({ getState }: ScenarioContext) => selectTodoGroups(getState()).today[0]!;

export const GLANCE_SCENARIOS: Scenarios = {
  glance: fromSampleData(QUICK_GLANCE),
  'glance-empty': fromFreshInstall(QUICK_GLANCE),
  'glance-no-access': fromSampleData(revokeNotificationAccess, QUICK_GLANCE),
  'glance-connecting': fromFreshInstall(disconnectListener, QUICK_GLANCE),
  'glance-long-text': fromFreshInstall(
    postLongNotifications,
    ({ dispatch, getState }) =>
      dispatch(addTodo({ text: LONG_TODO_TEXT, dueDate: selectToday(getState()) })),
    QUICK_GLANCE,
  ),
  'glance-composing': fromSampleData(QUICK_GLANCE, ({ fillInput }) =>
    fillInput('Add a to-do', 'Buy stamps'),
  ),
  'glance-too-long': fromSampleData(QUICK_GLANCE, ({ fillInput }) =>
    fillInput('Add a to-do', LONG_TODO_TEXT.padEnd(MAX_TODO_LENGTH + 1, '!')),
  ),
  'glance-edit': fromSampleData(QUICK_GLANCE, (context) =>
    context.openRoute({ name: 'todoEditor', todoId: getFirstTodo(context).id }),
  ),
  'glance-undo': fromSampleData(QUICK_GLANCE, (context) =>
    context.dispatch(deleteTodo(getFirstTodo(context))),
  ),
};
