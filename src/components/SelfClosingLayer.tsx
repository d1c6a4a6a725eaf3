import { useEffect } from 'react';

import { useLayer } from '../hooks/useLayer';

/** Rendered in place of a screen or sheet whose subject is gone, such as an app that was disabled. */
export function SelfClosingLayer() {
  const { close } = useLayer();
  useEffect(() => close(), [close]);
  return null;
}
