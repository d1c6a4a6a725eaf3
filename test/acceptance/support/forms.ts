import { fireEvent, screen } from '@testing-library/react-native';

import type { RenderedLauncher } from '../../renderLauncher';

export function fillInput(app: RenderedLauncher, label: string, text: string): Promise<void> {
  return app.runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function pressControl(
  app: RenderedLauncher,
  role: 'checkbox' | 'radio' | 'switch',
  name: string | RegExp,
): Promise<void> {
  const control = screen.getByRole(role, { name });
  return app.runAction(() => void fireEvent.press(control));
}
