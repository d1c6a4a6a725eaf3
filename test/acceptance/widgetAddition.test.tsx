import { screen } from '@testing-library/react-native';

import type { WidgetPickerMode } from '../../dev/phone/widgetHost.fake';
import type { RenderedLauncher } from '../renderLauncher';
import { queryButton } from './support/elements';
import { listLiveWidgets, renderWidgetCenter } from './support/widgets';

const queryFailureMessage = () => screen.queryByText("Couldn't add this widget");

async function pickWidget(app: RenderedLauncher, label: string | null): Promise<void> {
  await app.pressButton('Add widget');
  await app.answerDialog(label);
}

async function renderOwnPicker(pickerMode: Exclude<WidgetPickerMode, 'binds'>) {
  const app = await renderWidgetCenter();
  app.phone.widgets.setPickerMode(pickerMode);
  await app.pressButton('Add widget');
  if (pickerMode === 'leavesUnbound') await app.answerDialog('Departures');
  return app;
}

function expectNoWidgetAndNoId({ phone }: RenderedLauncher): void {
  expect(screen.getByText('Keep your widgets here, one swipe from Home.')).toBeOnTheScreen();
  expect(phone.widgets.listAllocatedWidgetIds()).toEqual([]);
}

test('a widget chosen in the system picker is shown, also in the next process', async () => {
  const app = await renderWidgetCenter();

  await pickWidget(app, 'Forecast');
  expect(listLiveWidgets()).toEqual(['Forecast']);
  await app.restartProcess();
  await app.openRoute({ name: 'widgetCenter' });

  expect(listLiveWidgets()).toEqual(['Forecast']);
});

test.each(['leavesUnbound', 'unavailable'] as const)(
  'when the system picker is "%s", the launcher asks for the widget, binds it, then configures it',
  async (pickerMode) => {
    const app = await renderOwnPicker(pickerMode);

    await app.pressButton(/^Departures/);
    expect(app.phone.dialogs.getOpenDialog()?.kind).toBe('widgetBind');
    await app.answerDialog('confirm');
    expect(app.phone.dialogs.getOpenDialog()?.kind).toBe('widgetConfiguration');
    await app.answerDialog('confirm');

    expect(listLiveWidgets()).toEqual(['Departures']);
    expect(app.phone.widgets.listAllocatedWidgetIds()).toHaveLength(1);
  },
);

describe('cancelling releases the id and shows no error', () => {
  const CANCELLATIONS: Record<string, () => Promise<RenderedLauncher>> = {
    'the system picker': async () => {
      const app = await renderWidgetCenter();
      await pickWidget(app, null);
      return app;
    },
    "the launcher's picker": async () => {
      const app = await renderOwnPicker('leavesUnbound');
      await app.pressBack();
      return app;
    },
    'the bind': async () => {
      const app = await renderOwnPicker('leavesUnbound');
      await app.pressButton(/^Departures/);
      await app.answerDialog(null);
      return app;
    },
    'the configuration': async () => {
      const app = await renderWidgetCenter();
      await pickWidget(app, 'Departures');
      await app.answerDialog(null);
      return app;
    },
  };

  test.each(Object.entries(CANCELLATIONS))('at %s', async (_step, renderAndCancel) => {
    expectNoWidgetAndNoId(await renderAndCancel());
    expect(queryFailureMessage()).toBeNull();
  });
});

test('a configuration screen that fails to open shows a message and releases the id', async () => {
  const app = await renderWidgetCenter();
  app.phone.faults.failNextCall('widgetHost.configureWidget', 'NOT_FOUND');

  await pickWidget(app, 'Departures');

  expect(queryFailureMessage()).toBeOnTheScreen();
  expectNoWidgetAndNoId(app);
});

test('a widget that cannot be stored releases its id', async () => {
  const app = await renderWidgetCenter();
  app.phone.faults.failNextCall('database.executeTransaction', 'STORAGE_FULL');

  await pickWidget(app, 'Forecast');

  expectNoWidgetAndNoId(app);
});

test('a second tap on "Add widget" allocates no second id', async () => {
  const app = await renderWidgetCenter();

  await app.pressButton('Add widget');
  await app.pressButton('Add widget');

  expect(app.phone.widgets.listAllocatedWidgetIds()).toHaveLength(1);
});

describe('orphaned ids', () => {
  test('the next start releases the id of an interrupted addition, and keeps the placed ones', async () => {
    const app = await renderWidgetCenter([['Forecast']]);
    const allocatedIds = app.phone.widgets.listAllocatedWidgetIds();
    await pickWidget(app, 'Departures');

    await app.restartProcess();

    expect(app.phone.widgets.listAllocatedWidgetIds()).toEqual(allocatedIds);
  });

  test('no id is released when the database cannot be read', async () => {
    const app = await renderWidgetCenter([['Forecast']]);
    app.phone.faults.failNextCall('databaseFile.open', 'UNAVAILABLE');

    await app.restartProcess();

    expect(app.phone.widgets.listAllocatedWidgetIds()).toHaveLength(1);
  });

  test('the id of an addition in progress is not released', async () => {
    const app = await renderWidgetCenter();
    const resumeCalls = app.phone.faults.suspendCalls('widgetHost.listAllocatedWidgetIds');
    await app.restartProcess();
    await app.openRoute({ name: 'widgetCenter' });
    await pickWidget(app, 'Departures');

    await app.runAction(resumeCalls);
    await app.answerDialog('confirm');

    expect(listLiveWidgets()).toEqual(['Departures']);
  });
});

describe('the free limit', () => {
  test('acceptance check 11: adding a fourth widget opens the paywall', async () => {
    const app = await renderWidgetCenter([['Forecast'], ['Steps'], ['Next event']]);

    await app.pressButton('Add widget');

    expect(queryButton('Buy Lifetime')).toBeOnTheScreen();
    expect(app.phone.widgets.listAllocatedWidgetIds()).toHaveLength(3);
  });

  test('counts widgets, so a fourth in the same stack opens the paywall', async () => {
    const app = await renderWidgetCenter([['Forecast', 'Steps', 'Next event']]);
    await app.pressButton('Edit widgets');

    await app.pressButton('Add a widget to this stack');

    expect(queryButton('Buy Lifetime')).toBeOnTheScreen();
  });

  test('is lifted by a purchase', async () => {
    const app = await renderWidgetCenter([['Forecast'], ['Steps'], ['Next event']]);
    await app.pressButton('Add widget');
    await app.pressButton('Buy Lifetime');
    await app.pressButton('Done');

    await pickWidget(app, 'Balance');

    expect(listLiveWidgets()).toEqual(['Forecast', 'Steps', 'Next event', 'Balance']);
  });
});
