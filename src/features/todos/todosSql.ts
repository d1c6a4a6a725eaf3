import type { Database, SqlStatement } from '../../services/Database';
import type { LocalDate } from '../../services/DatePicker';
import type { Todo } from './todo';

const COMPLETED_RETENTION_DAYS = 30;

export function readTodos(database: Database): Promise<Todo[]> {
  return database.queryRows<Todo>({
    sql: `SELECT id, text, due_date AS dueDate, completed_on AS completedOn, created_at AS createdAt
          FROM todos`,
  });
}

export function upsertTodo({ id, text, dueDate, completedOn, createdAt }: Todo): SqlStatement {
  return {
    sql: `INSERT INTO todos (id, text, due_date, completed_on, created_at) VALUES (?, ?, ?, ?, ?)
          ON CONFLICT (id) DO UPDATE
          SET text = excluded.text, due_date = excluded.due_date, completed_on = excluded.completed_on`,
    params: [id, text, dueDate, completedOn, createdAt],
  };
}

export function deleteTodoRow(todoId: string): SqlStatement {
  return { sql: 'DELETE FROM todos WHERE id = ?', params: [todoId] };
}

/** No list shows a to-do that was due and finished before today, so the user cannot delete it. */
export function deleteExpiredTodos(today: LocalDate): SqlStatement {
  return {
    sql: 'DELETE FROM todos WHERE max(due_date, completed_on) < date(?, ?)',
    params: [today, `-${COMPLETED_RETENTION_DAYS} days`],
  };
}
