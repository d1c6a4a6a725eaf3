import { getNextCreatedAt, groupTodos, type Todo } from './todo';

const YESTERDAY = '2026-12-31';
const TODAY = '2027-01-01';
const TOMORROW = '2027-01-02';

function createTodo(fields: Partial<Todo>): Todo {
  return { id: 'id', text: 'Text', dueDate: TODAY, completedOn: null, createdAt: 0, ...fields };
}

const getTodayIds = (todos: Todo[]) => groupTodos(todos, TODAY).today.map(({ id }) => id);

describe('groupTodos', () => {
  test.each([
    [TODAY, null, 'today'],
    [TODAY, YESTERDAY, 'today'],
    [YESTERDAY, null, 'today'],
    [YESTERDAY, TODAY, 'today'],
    [YESTERDAY, TOMORROW, 'today'],
    [TOMORROW, null, 'upcoming'],
    [TOMORROW, TODAY, 'upcoming'],
  ])('due %s and completed on %s is listed under %s', (dueDate, completedOn, listName) => {
    const todo = createTodo({ dueDate, completedOn });
    expect(groupTodos([todo], TODAY)).toEqual({ today: [], upcoming: [], [listName]: [todo] });
  });

  test('a to-do that was due and completed before today is not listed', () => {
    const todo = createTodo({ dueDate: YESTERDAY, completedOn: YESTERDAY });
    expect(groupTodos([todo], TODAY)).toEqual({ today: [], upcoming: [] });
  });

  test('orders by due date, then by creation, done or not', () => {
    const todos = [
      createTodo({ id: 'newer', createdAt: 2 }),
      createTodo({ id: 'older', createdAt: 1, completedOn: TODAY }),
      createTodo({ id: 'overdue', createdAt: 3, dueDate: YESTERDAY }),
    ];
    expect(getTodayIds(todos)).toEqual(['overdue', 'older', 'newer']);
  });

  test('equal creation times have the same order for any input order', () => {
    const todos = [createTodo({ id: 'b' }), createTodo({ id: 'a' })];
    expect(getTodayIds(todos)).toEqual(getTodayIds([...todos].reverse()));
  });
});

test.each([
  ['later than the last to-do', 2000, 2000],
  ['equal to the last to-do', 1000, 1001],
  ['set back', 5, 1001],
])('getNextCreatedAt increases with a clock that is %s', (_case, nowMs, expectedMs) => {
  expect(getNextCreatedAt([createTodo({ createdAt: 1000 })], nowMs)).toBe(expectedMs);
});
