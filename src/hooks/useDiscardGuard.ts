import { useEffect } from 'react';

import { useLayer } from './useLayer';

/** Makes Back ask before it closes the enclosing layer. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { setHasUnsavedChanges } = useLayer();
  useEffect(() => {
    setHasUnsavedChanges(hasUnsavedChanges);
  }, [hasUnsavedChanges, setHasUnsavedChanges]);
}
