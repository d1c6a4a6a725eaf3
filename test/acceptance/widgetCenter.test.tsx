import { screen } from '@testing-library/react-native';

import type { RenderedLauncher } from '../renderLauncher';
import { queryButton } from './support/elements';
import { pressControl } from './support/forms';
import { arrangeHiddenApp } from './support/vault';
import { listLiveWidgets, renderWidgetCenter } from './support/widgets';

async function renderEditor(stacks: string[][]) {
  const app = await renderWidgetCenter(stacks);
  await app.pressButton('Edit widgets');
  return app;
}

async function reopenInNextProcess(app: RenderedLauncher): Promise<void> {
  await app.restartProcess();
  await app.openRoute({ name: 'widgetCenter' });
}

describe('editing', () => {
  test('a moved stack keeps its index in the next process', async () => {
    const app = await renderEditor([['Forecast'], ['Next event'], ['Balance']]);

    await app.pressButton('Move Forecast down');
    await app.pressButton('Move Balance up');
    await reopenInNextProcess(app);

    expect(listLiveWidgets()).toEqual(['Next event', 'Balance', 'Forecast']);
  });

  test('a chosen height is kept in the next process', async () => {
    const app = await renderEditor([['Forecast']]);

    await pressControl(app, 'radio', 'Large');
    await reopenInNextProcess(app);
    await app.pressButton('Edit widgets');

    expect(screen.getByRole('radio', { name: 'Large' })).toBeChecked();
  });

  test('two stacked widgets become two pages, also in the next process', async () => {
    const app = await renderEditor([['Forecast'], ['Next event']]);

    await app.pressButton('Stack with the one above');
    await reopenInNextProcess(app);

    expect(queryButton('Widget 1 of 2')).toBeOnTheScreen();
  });

  test('a widget added to a stack becomes its last page', async () => {
    const app = await renderEditor([['Forecast']]);

    await app.pressButton('Add a widget to this stack');
    await app.answerDialog('Steps');

    expect(queryButton('Move Forecast, Steps up')).toBeOnTheScreen();
  });

  test('a widget taken out of a stack is placed below it', async () => {
    const app = await renderEditor([['Forecast', 'Steps'], ['Next event']]);

    await app.pressButton('Take Forecast out of the stack');

    expect(listLiveWidgets()).toEqual(['Steps', 'Forecast', 'Next event']);
  });

  test('removing a widget releases its id', async () => {
    const app = await renderEditor([['Forecast'], ['Next event']]);

    await app.pressButton('Remove Forecast');

    expect(listLiveWidgets()).toEqual(['Next event']);
    expect(app.phone.widgets.listAllocatedWidgetIds()).toHaveLength(1);
  });

  test('a removal that cannot be stored keeps the widget and its id', async () => {
    const app = await renderEditor([['Forecast']]);
    app.phone.faults.failNextCall('database.executeTransaction');

    await app.pressButton('Remove Forecast');

    expect(listLiveWidgets()).toEqual(['Forecast']);
    expect(app.phone.widgets.listAllocatedWidgetIds()).toHaveLength(1);
  });
});

describe('placeholders', () => {
  test('the widget of an uninstalled app is named and can be removed', async () => {
    const app = await renderWidgetCenter([['Forecast'], ['Next event']]);

    await app.runAction(() => app.phone.apps.removeApp('Weather'));
    expect(screen.getByText('Forecast')).toBeOnTheScreen();
    await app.pressButton('Remove');

    expect(screen.queryByText('Forecast')).toBeNull();
    expect(listLiveWidgets()).toEqual(['Next event']);
  });

  test('the widget of a disabled app returns when the app is enabled', async () => {
    const app = await renderWidgetCenter([['Forecast']]);
    await app.runAction(() => app.phone.apps.setAppEnabled('Weather', false));
    expect(screen.getByText('Its app is no longer available')).toBeOnTheScreen();

    await app.runAction(() => app.phone.apps.setAppEnabled('Weather', true));

    expect(listLiveWidgets()).toEqual(['Forecast']);
  });

  test('a widget is loading until the system answers', async () => {
    const app = await renderWidgetCenter([['Forecast']]);
    app.phone.faults.suspendCalls('widgetHost.getBoundProvider');

    await reopenInNextProcess(app);

    expect(screen.getByText('Loading…')).toBeOnTheScreen();
  });

  test('a failed query offers a retry, and does not report the app as gone', async () => {
    const app = await renderWidgetCenter([['Forecast']]);
    app.phone.faults.failNextCall('widgetHost.getBoundProvider');
    await reopenInNextProcess(app);
    expect(screen.getByText("Couldn't load this widget")).toBeOnTheScreen();

    await app.pressButton('Try again');

    expect(listLiveWidgets()).toEqual(['Forecast']);
  });
});

test("a hidden app's widget is neither shown nor counted", async () => {
  const app = await renderWidgetCenter([['Balance'], ['Forecast']]);

  await arrangeHiddenApp(app, 'Bank');

  expect(listLiveWidgets()).toEqual(['Forecast']);
  expect(screen.getByText('1 of 3 free widgets in use')).toBeOnTheScreen();
});

describe('the host listens only while the Widget Center is visible', () => {
  test.each<[string, (app: RenderedLauncher) => Promise<void>]>([
    ['another app', ({ runAction, phone }) => runAction(() => phone.apps.switchToApp('Notes'))],
    ['another screen', ({ openRoute }) => openRoute({ name: 'paywall' })],
  ])('it pauses while %s covers it', async (_cover, coverWidgetCenter) => {
    const app = await renderWidgetCenter([['Forecast']]);

    await coverWidgetCenter(app);
    expect(app.phone.widgets.isListening()).toBe(false);
    await app.pressBack();

    expect(app.phone.widgets.isListening()).toBe(true);
  });

  test('it stops on Home', async () => {
    const app = await renderWidgetCenter([['Forecast']]);

    await app.pressBack();

    expect(app.phone.widgets.isListening()).toBe(false);
  });
});
