import type { AppThunk } from '../../store/types';
import { onboardingStepReverted, selectIsOnboarding } from '../onboarding/onboardingSlice';
import { inputCleared } from '../search/searchSlice';
import { layerClosed, routeOpened, selectLayers, selectTopLayer } from './navigationSlice';
import type { Route } from './routes';

/** Closes a layer, or asks first if that would lose what the user typed. */
export const requestLayerClose =
  (key: number): AppThunk =>
  (dispatch, getState) => {
    const layer = selectLayers(getState()).find((candidate) => candidate.key === key);
    dispatch(layer?.hasUnsavedChanges ? routeOpened({ name: 'discardChanges' }) : layerClosed(key));
  };

/** For Home's gestures, which may complete after a control under the same finger has opened a layer. */
export const openFromHome =
  (route: Route): AppThunk =>
  (dispatch, getState) => {
    if (!selectTopLayer(getState())) dispatch(routeOpened(route));
  };

export const goBack = (): AppThunk => (dispatch, getState) => {
  const topLayer = selectTopLayer(getState());
  if (topLayer) dispatch(requestLayerClose(topLayer.key));
  else if (selectIsOnboarding(getState())) dispatch(onboardingStepReverted());
  else dispatch(inputCleared());
};
