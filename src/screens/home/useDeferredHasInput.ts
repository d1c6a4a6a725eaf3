import { useDeferredValue } from 'react';

import { selectHasInput } from '../../features/search/searchSelectors';
import { useAppSelector } from '../../hooks/useAppStore';

/** Follows the input one render late, for changes that must not delay the first key's results. */
export function useDeferredHasInput(): boolean {
  return useDeferredValue(useAppSelector(selectHasInput));
}
