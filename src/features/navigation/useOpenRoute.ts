import { useCallback } from 'react';

import { useAppDispatch } from '../../hooks/useAppStore';
import { routeOpened } from './navigationSlice';
import type { Route } from './routes';

export function useOpenRoute(): (route: Route) => void {
  const dispatch = useAppDispatch();
  return useCallback((route) => void dispatch(routeOpened(route)), [dispatch]);
}
