import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { createAppSelector } from '../../store/createAppSelector';
import { databaseLoaded } from '../../store/events';
import type { RootState } from '../../store/types';
import { upsertById } from '../../utils/collections';
import { selectToday } from '../system/systemSlice';
import { groupTodos, type Todo } from './todo';

const initialState: Todo[] = [];

export const todosSlice = createSlice({
  name: 'todos',
  initialState,
  reducers: {
    // Reading the draft would create a proxy for each to-do.
    todoSaved: (state, { payload }: PayloadAction<Todo>) => upsertById(original(state), payload),
    todoDeleted: (state, { payload }: PayloadAction<string>) =>
      original(state).filter(({ id }) => id !== payload),
  },
  extraReducers: (builder) =>
    builder.addCase(databaseLoaded, (_state, { payload }) => payload.todos),
});

export const { todoSaved, todoDeleted } = todosSlice.actions;

export const selectTodos = (state: RootState) => state.todos;

export const selectTodo = (state: RootState, todoId: string) =>
  selectTodos(state).find(({ id }) => id === todoId);

export const selectTodoGroups = createAppSelector([selectTodos, selectToday], groupTodos);
