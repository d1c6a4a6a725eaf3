import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '../../src/constants/time';
import { renderLauncher, type RenderLauncherOptions } from '../renderLauncher';
import { fireAccessibilityAction, getTexts } from './support/elements';
import { fillInput, pressControl } from './support/forms';
import { postNotifications } from './support/notifications';

const INPUT_LABEL = 'Add a to-do';

async function renderGlance(options?: RenderLauncherOptions) {
  const app = await renderLauncher(options);
  await app.openRoute({ name: 'quickGlance' });

  const pickDate = async (date: string) => {
    await app.pressButton(/^Due date/);
    await app.answerDialog(date);
  };

  return {
    app,
    pickDate,
    addTodo: async (text: string, dueDate?: string) => {
      await fillInput(app, INPUT_LABEL, text);
      if (dueDate) await pickDate(dueDate);
      await app.pressButton('Add');
    },
    toggleTodo: (name: string) => pressControl(app, 'checkbox', name),
    restartGlance: async () => {
      await app.restartProcess();
      await app.openRoute({ name: 'quickGlance' });
    },
  };
}

const getTodoTexts = () => getTexts(/^Buy /);
const getRow = (text: string) => screen.getByRole('button', { name: new RegExp(`^${text}`) });

describe('adding', () => {
  test('a fresh install shows a hint and the add button', async () => {
    await renderGlance();

    expect(screen.getByText('Nothing planned. Add a to-do below.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
  });

  test('to-dos of one millisecond keep their order, also after a restart', async () => {
    const { addTodo, restartGlance } = await renderGlance();
    const texts = ['Buy tea', 'Buy eggs', 'Buy stamps', 'Buy apples'];
    for (const text of texts) await addTodo(` ${text} `);
    expect(getTodoTexts()).toEqual(texts);

    await restartGlance();

    expect(getTodoTexts()).toEqual(texts);
  });

  test.each([
    ['   ', 'Type something first'],
    ['a'.repeat(121), 'Use 120 characters or fewer'],
  ])('invalid text %# is refused, and stays in the input', async (text, message) => {
    const { addTodo } = await renderGlance();

    await addTodo(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(text, { normalizer: String });
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('120 emoji are accepted', async () => {
    const { addTodo } = await renderGlance();
    await addTodo('🌱'.repeat(120));
    expect(screen.getByRole('checkbox')).toBeOnTheScreen();
  });

  test('a failed save says so, and loses neither its text nor what was typed since', async () => {
    const { app, addTodo } = await renderGlance();
    const resumeCalls = app.phone.faults.suspendCalls('database.executeTransaction');
    await addTodo('Buy tea');
    await fillInput(app, INPUT_LABEL, 'Call');

    app.phone.disk.setFull(true);
    await app.runAction(resumeCalls);

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('Buy tea Call');
  });

  test('Back asks before it discards typed text', async () => {
    const { app } = await renderGlance();
    await fillInput(app, INPUT_LABEL, 'Buy tea');

    await app.pressBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('the notifications give way to the to-dos while the keyboard is open', async () => {
    const { app } = await renderGlance();
    await postNotifications(app, 'Mail', { title: 'Tickets' });

    await app.runAction(() => app.phone.window.setKeyboardHeight(300));

    expect(screen.queryByText('Tickets')).toBeNull();
  });

  test('a later date lists it under Upcoming, and applies to that to-do only', async () => {
    const { addTodo } = await renderGlance();

    await addTodo('Buy tea', '2027-01-13');
    await addTodo('Buy eggs');

    expect(getTexts(/^Buy |Upcoming|Jan/)).toEqual(['Buy eggs', 'Upcoming', 'Buy tea', '13 Jan']);
  });
});

describe('changing', () => {
  test('a tick is stored, and a second tap removes it', async () => {
    const { addTodo, toggleTodo, restartGlance } = await renderGlance();
    await addTodo('Buy tea');

    await toggleTodo('Buy tea');
    await restartGlance();
    expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();

    await toggleTodo('Buy tea');
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  test('a ticked to-do keeps its index until the screen opens again, and is last then', async () => {
    const { addTodo, toggleTodo, restartGlance } = await renderGlance();
    await addTodo('Buy tea');
    await addTodo('Buy eggs');

    await toggleTodo('Buy tea');
    expect(getTodoTexts()).toEqual(['Buy tea', 'Buy eggs']);

    await restartGlance();
    expect(getTodoTexts()).toEqual(['Buy eggs', 'Buy tea']);
  });

  test('the editor saves the text and the date', async () => {
    const { app, addTodo, pickDate, restartGlance } = await renderGlance();
    await addTodo('Buy tea');

    await app.pressButton('Buy tea');
    await fillInput(app, 'To-do', 'Buy coffee');
    await pickDate('2027-01-11');
    await app.pressButton('Save');
    await restartGlance();

    expect(getTexts(/^Buy |Tomorrow/)).toEqual(['Buy coffee', 'Tomorrow']);
  });

  test('deleting from the editor closes it, and is stored', async () => {
    const { app, addTodo, restartGlance } = await renderGlance();
    await addTodo('Buy tea');
    await app.pressButton('Buy tea');

    await app.pressButton('Delete to-do');
    expect(screen.queryByText('Edit to-do')).toBeNull();

    await restartGlance();
    expect(getTodoTexts()).toEqual([]);
  });

  test('Undo restores a deleted to-do at its index', async () => {
    const { app, addTodo } = await renderGlance();
    await addTodo('Buy tea');
    await addTodo('Buy eggs');
    await fireAccessibilityAction(app, getRow('Buy tea'), 'delete');
    expect(getTodoTexts()).toEqual(['Buy eggs']);

    await app.pressButton('Undo');

    expect(getTodoTexts()).toEqual(['Buy tea', 'Buy eggs']);
  });
});

describe('dates', () => {
  test('the day rolls over at local midnight, with the screen open', async () => {
    const { app, addTodo, toggleTodo } = await renderGlance({
      nowMs: Date.parse('2027-01-10T23:59:00+09:00'),
      timeFormat: { timeZone: 'Asia/Tokyo' },
    });
    await addTodo('Buy tea');
    await addTodo('Buy eggs');
    await toggleTodo('Buy eggs');
    await addTodo('Buy stamps', '2027-01-11');

    await app.advanceTime(MINUTE_MS);

    expect(getTexts(/^Buy |Yesterday|Upcoming/)).toEqual(['Buy tea', 'Yesterday', 'Buy stamps']);
  });

  test('a due date is a calendar date, which a new time zone does not shift', async () => {
    const { app, addTodo } = await renderGlance({ nowMs: Date.parse('2027-01-10T02:00:00Z') });
    await addTodo('Buy tea');
    await addTodo('Buy eggs', '2027-01-13');

    await app.runAction(() => app.phone.clock.setTimeFormat({ timeZone: 'America/Los_Angeles' }));

    expect(getTexts(/^Buy |Tomorrow|Jan/)).toEqual(['Buy tea', 'Tomorrow', 'Buy eggs', '13 Jan']);
  });

  test('a finished to-do leaves the database after 30 days, and an open one never', async () => {
    const { app, addTodo, toggleTodo } = await renderGlance();
    await addTodo('Buy tea');
    await addTodo('Buy eggs');
    await toggleTodo('Buy eggs');

    await app.runAction(() => app.phone.clock.skipTime(31 * DAY_MS));
    await addTodo('Buy stamps');

    const rows = await app.phone.database.runStatement('SELECT text FROM todos ORDER BY text');
    expect(rows).toEqual([{ text: 'Buy stamps' }, { text: 'Buy tea' }]);
  });
});
