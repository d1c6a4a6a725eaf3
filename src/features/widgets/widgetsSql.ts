import type { Database, SqlStatement } from '../../services/Database';
import { groupBy } from '../../utils/collections';
import type { HeightPreset, WidgetSlot, WidgetStack } from './widgetLayout';

type WidgetRow = WidgetSlot & { stackId: string; heightPreset: HeightPreset };

function toWidgetSlot({ id, systemWidgetId, provider, profileId, packageName, label }: WidgetRow) {
  return { id, systemWidgetId, provider, profileId, packageName, label };
}

export async function readWidgetStacks(database: Database): Promise<WidgetStack[]> {
  const rows = await database.queryRows<WidgetRow>({
    sql: `SELECT id, stack_id AS stackId, system_widget_id AS systemWidgetId, provider,
            profile_id AS profileId, package_name AS packageName, label, height_preset AS heightPreset
          FROM widget_slots ORDER BY sort_order`,
  });
  return [...groupBy(rows, ({ stackId }) => stackId)].map(([id, stackRows]) => ({
    id,
    heightPreset: stackRows[0].heightPreset,
    widgets: stackRows.map(toWidgetSlot),
  }));
}

export function replaceWidgetStacks(stacks: readonly WidgetStack[]): SqlStatement[] {
  const insertions = stacks
    .flatMap((stack) => stack.widgets.map((widget) => ({ stack, widget })))
    .map(({ stack, widget }, order) => ({
      sql: `INSERT INTO widget_slots (id, stack_id, system_widget_id, provider, profile_id,
              package_name, label, height_preset, sort_order)
            VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      params: [
        widget.id,
        stack.id,
        widget.systemWidgetId,
        widget.provider,
        widget.profileId,
        widget.packageName,
        widget.label,
        stack.heightPreset,
        order,
      ],
    }));
  return [{ sql: 'DELETE FROM widget_slots' }, ...insertions];
}
