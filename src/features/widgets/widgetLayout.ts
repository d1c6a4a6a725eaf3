import type { PackageRef } from '../../services/AppCatalog';

export const FREE_WIDGET_LIMIT = 3;

export const HEIGHT_PRESETS = ['S', 'M', 'L'] as const;
export type HeightPreset = (typeof HEIGHT_PRESETS)[number];

export const PRESET_HEIGHTS: Record<HeightPreset, number> = { S: 96, M: 176, L: 320 };

export interface WidgetSlot extends PackageRef {
  id: string;
  systemWidgetId: number;
  /** The provider's flattened component name. */
  provider: string;
  label: string;
}

export interface WidgetStack {
  id: string;
  heightPreset: HeightPreset;
  /** Never empty. */
  widgets: WidgetSlot[];
}

type Stacks = readonly WidgetStack[];

/** The smallest preset that fits `minHeightDp`. */
export function chooseHeightPreset(minHeightDp: number): HeightPreset {
  return HEIGHT_PRESETS.find((preset) => PRESET_HEIGHTS[preset] >= minHeightDp) ?? 'L';
}

export function listWidgets(stacks: Stacks): WidgetSlot[] {
  return stacks.flatMap(({ widgets }) => widgets);
}

/** Drops the stacks that become empty. */
export function filterWidgets(stacks: Stacks, isKept: (widget: WidgetSlot) => boolean) {
  return stacks
    .map((stack) => ({ ...stack, widgets: stack.widgets.filter(isKept) }))
    .filter(({ widgets }) => widgets.length > 0);
}

function getTallerPreset(first: HeightPreset, second: HeightPreset): HeightPreset {
  return PRESET_HEIGHTS[first] >= PRESET_HEIGHTS[second] ? first : second;
}

/**
 * Appends the widgets of `newStack` to the stack with its id, which grows to fit them. If there is
 * no such stack, appends `newStack` to the list.
 */
export function appendWidgets(stacks: Stacks, newStack: WidgetStack): WidgetStack[] {
  if (!stacks.some(({ id }) => id === newStack.id)) return [...stacks, newStack];
  return stacks.map((stack) =>
    stack.id === newStack.id
      ? {
          id: stack.id,
          heightPreset: getTallerPreset(stack.heightPreset, newStack.heightPreset),
          widgets: [...stack.widgets, ...newStack.widgets],
        }
      : stack,
  );
}

export function setStackHeight(stacks: Stacks, stackId: string, heightPreset: HeightPreset) {
  return stacks.map((stack) => (stack.id === stackId ? { ...stack, heightPreset } : stack));
}

function findStackPair(stacks: Stacks, firstId: string, secondId: string) {
  const first = stacks.find(({ id }) => id === firstId);
  const second = stacks.find(({ id }) => id === secondId);
  return first && second ? { first, second } : null;
}

export function swapStacks(stacks: Stacks, firstId: string, secondId: string): WidgetStack[] {
  const pair = findStackPair(stacks, firstId, secondId);
  return stacks.map((stack) => {
    if (stack === pair?.first) return pair.second;
    return stack === pair?.second ? pair.first : stack;
  });
}

/** Moves every widget of the source stack to the end of the target stack. */
export function mergeStacks(stacks: Stacks, sourceId: string, targetId: string): WidgetStack[] {
  const pair = findStackPair(stacks, sourceId, targetId);
  if (!pair) return [...stacks];
  const otherStacks = stacks.filter((stack) => stack !== pair.first);
  return appendWidgets(otherStacks, { ...pair.first, id: targetId });
}

/** Moves a widget into a stack of its own, directly below its current one. */
export function extractWidget(stacks: Stacks, slotId: string, newStackId: string): WidgetStack[] {
  return stacks.flatMap((stack) => [
    ...filterWidgets([stack], ({ id }) => id !== slotId),
    ...filterWidgets([{ ...stack, id: newStackId }], ({ id }) => id === slotId),
  ]);
}
