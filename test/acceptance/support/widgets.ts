import { screen } from '@testing-library/react-native';

import { SAMPLE_WIDGETS } from '../../../dev/phone/samples/widgets';
import { addSampleWidget } from '../../../dev/scenarios/baseStates';
import { renderLauncher, type RenderedLauncher } from '../../renderLauncher';

/** Each inner array is one stack of sample widget labels. */
export async function addSampleStacks(app: RenderedLauncher, stacks: string[][]): Promise<void> {
  for (const [stackIndex, labels] of stacks.entries()) {
    for (const label of labels) await app.runAction(() => addSampleWidget(app, label, stackIndex));
  }
}

export async function renderWidgetCenter(stacks: string[][] = []) {
  const app = await renderLauncher();
  await addSampleStacks(app, stacks);
  await app.openRoute({ name: 'widgetCenter' });
  return app;
}

/** The labels of the widgets that show their own content, in order, with a stack's other pages. */
export function listLiveWidgets(): (string | undefined)[] {
  const titlePattern = new RegExp(`^(${SAMPLE_WIDGETS.map(({ title }) => title).join('|')})$`);
  return screen
    .queryAllByText(titlePattern, { includeHiddenElements: true })
    .map(({ props }) => SAMPLE_WIDGETS.find(({ title }) => title === props.children)?.label);
}
