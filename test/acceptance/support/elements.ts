import { fireEvent, screen } from '@testing-library/react-native';

import type { RenderedLauncher } from '../../renderLauncher';

type Element = ReturnType<typeof screen.getByRole>;

/** Runs a custom TalkBack action of `element`. */
export function fireAccessibilityAction(
  app: RenderedLauncher,
  element: Element,
  actionName: string,
) {
  return app.runAction(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

/** The content of each visible text that matches `pattern`, from top to bottom. */
export function getTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map(({ children }) => children[0] as string);
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}
