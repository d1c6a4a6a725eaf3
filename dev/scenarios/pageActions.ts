const TIMEOUT_MS = 10_000;
const CONTROL_SELECTOR =
  '#app :is(button, [role=button], [role=switch], [role=radio], [role=tab], [role=checkbox], [role=link])';
const TEXT_INPUT_SELECTOR = '#app :is(input, textarea)';

const waitForFrame = () => new Promise(requestAnimationFrame);

/** Polls `findValue` on each frame until it returns a truthy value. */
async function waitUntil<Value>(
  description: string,
  findValue: () => Value | false | null | undefined,
): Promise<Value> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    const value = findValue();
    if (value) return value;
    await waitForFrame();
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
}

function findElement(selector: string, name: string): Promise<HTMLElement> {
  const getName = (element: Element) => element.getAttribute('aria-label') ?? element.textContent;
  return waitUntil(`a control named "${name}"`, () => {
    const elements = [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => !element.closest('[inert]'),
    );
    return (
      elements.find((element) => getName(element) === name) ??
      elements.find((element) => getName(element)?.startsWith(name))
    );
  });
}

/** For state that is local to a screen, such as a form's errors, which no action can set. */
export const pageActions = {
  /** Presses the control whose accessible name is, or else starts with, `name`. */
  pressControl: async (name: string): Promise<void> => {
    (await findElement(CONTROL_SELECTOR, name)).click();
    await waitForFrame();
  },

  /** Focuses the text input labelled `label` and replaces its text. */
  fillInput: async (label: string, text: string): Promise<void> => {
    const input = await findElement(TEXT_INPUT_SELECTOR, label);
    input.focus();
    // React ignores an input event whose value was assigned through the element's own setter.
    Reflect.set(Object.getPrototypeOf(input) as object, 'value', text, input);
    input.dispatchEvent(new Event('input', { bubbles: true }));
    await waitForFrame();
  },

  waitForText: async (text: string): Promise<void> => {
    await waitUntil(`the text "${text}"`, () =>
      document.getElementById('app')?.textContent?.includes(text),
    );
  },
};
