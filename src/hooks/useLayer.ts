import { createContext, use } from 'react';

/** The position of the enclosing screen or sheet in the navigation stack. */
interface LayerState {
  /** Nothing is open above this layer. */
  isTop: boolean;
  /** The launcher is in the foreground, and no screen covers this layer. Timers run only then. */
  isVisible: boolean;
  /** Closes this layer, after a confirmation if it has unsaved changes. */
  requestClose: () => void;
  /** Closes this layer and those above it. */
  close: () => void;
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
}

export const LayerContext = createContext<LayerState | null>(null);

export function useLayer(): LayerState {
  const layer = use(LayerContext);
  if (!layer) throw new Error('useLayer requires a LayerContext provider');
  return layer;
}
