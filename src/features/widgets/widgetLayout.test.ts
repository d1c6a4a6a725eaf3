import {
  appendWidgets,
  chooseHeightPreset,
  extractWidget,
  filterWidgets,
  mergeStacks,
  swapStacks,
  type HeightPreset,
  type WidgetStack,
} from './widgetLayout';

function createStack(id: string, heightPreset: HeightPreset, slotIds: string[]): WidgetStack {
  const widgets = slotIds.map((slotId) => ({
    id: slotId,
    systemWidgetId: slotId.charCodeAt(0),
    provider: `example.${slotId}/.Widget`,
    profileId: 0,
    packageName: `example.${slotId}`,
    label: slotId,
  }));
  return { id, heightPreset, widgets };
}

const TOP = createStack('top', 'M', ['a', 'b']);
const BOTTOM = createStack('bottom', 'S', ['c']);
const STACKS = [TOP, BOTTOM];

test.each([
  [0, 'S'],
  [96, 'S'],
  [97, 'M'],
  [320, 'L'],
  [900, 'L'],
])('a widget with minHeightDp %i gets the preset %s', (minHeightDp, expectedPreset) => {
  expect(chooseHeightPreset(minHeightDp)).toBe(expectedPreset);
});

test('a stack grows to fit a taller widget', () => {
  expect(appendWidgets(STACKS, createStack('bottom', 'L', ['d']))).toEqual([
    TOP,
    createStack('bottom', 'L', ['c', 'd']),
  ]);
});

test('a widget whose target stack is gone gets a new stack at the end', () => {
  const newStack = createStack('removed', 'S', ['d']);

  expect(appendWidgets(STACKS, newStack)).toEqual([TOP, BOTTOM, newStack]);
});

test('removing the last widget of a stack removes the stack', () => {
  expect(filterWidgets(STACKS, ({ id }) => id !== 'c')).toEqual([TOP]);
});

test('swapping two stacks leaves the stack between them at its index', () => {
  const middle = createStack('middle', 'S', ['d']);

  expect(swapStacks([TOP, middle, BOTTOM], 'top', 'bottom')).toEqual([BOTTOM, middle, TOP]);
});

test('merging appends the source widgets and does not shrink the target', () => {
  expect(mergeStacks(STACKS, 'bottom', 'top')).toEqual([createStack('top', 'M', ['a', 'b', 'c'])]);
});

test('an extracted widget keeps its height, directly below its former stack', () => {
  expect(extractWidget(STACKS, 'a', 'new')).toEqual([
    createStack('top', 'M', ['b']),
    createStack('new', 'M', ['a']),
    BOTTOM,
  ]);
});

test('an edit that refers to a removed stack or widget changes nothing', () => {
  expect(swapStacks(STACKS, 'top', 'removed')).toEqual(STACKS);
  expect(mergeStacks(STACKS, 'bottom', 'removed')).toEqual(STACKS);
  expect(extractWidget(STACKS, 'removed', 'new')).toEqual(STACKS);
});
