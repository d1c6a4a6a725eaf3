import type { ComponentProps } from 'react';

import { AccentSpan, AppText } from './AppText';

interface AccentedTextProps extends Omit<ComponentProps<typeof AppText>, 'children'> {
  text: string;
  /** The substring of `text` to emphasise. */
  accent: string;
}

export function AccentedText({ text, accent, ...textProps }: AccentedTextProps) {
  const start = text.indexOf(accent);
  return (
    <AppText color="secondaryText" {...textProps}>
      {text.slice(0, start)}
      <AccentSpan>{accent}</AccentSpan>
      {text.slice(start + accent.length)}
    </AppText>
  );
}
