import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import type { RootState } from './types';

/**
 * Memoises the last call only. The default memoiser keeps a result for each primitive input (digits,
 * the time), which would grow without bound in a process that runs for weeks.
 */
export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();
