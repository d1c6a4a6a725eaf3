import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { foregroundChanged, homePressed, itemLaunched, itemsDeleted } from '../../store/events';
import type { RootState } from '../../store/types';
import { isScreenRoute, type Route, type RouteName } from './routes';

interface Layer {
  key: number;
  route: Route;
  hasUnsavedChanges: boolean;
}

interface NavigationState {
  /** The screens and sheets above Home, bottom first. */
  layers: Layer[];
  nextKey: number;
}

const initialState: NavigationState = { layers: [], nextKey: 0 };

function pushLayer(state: NavigationState, route: Route): void {
  // A double tap on a button must not open its screen twice.
  if (state.layers.at(-1)?.route.name === route.name) return;
  state.layers.push({ key: state.nextKey++, route, hasUnsavedChanges: false });
}

/** Closes the lowest layer that matches, and all above it. */
function closeLayers(state: NavigationState, isMatch: (layer: Layer) => boolean): void {
  const index = state.layers.findIndex(isMatch);
  if (index >= 0) state.layers.splice(index);
}

function getRouteItemId(route: Route): string | null {
  if ('itemId' in route) return route.itemId;
  if ('appId' in route) return route.appId;
  if ('folderId' in route) return route.folderId;
  if ('shortcutId' in route) return route.shortcutId;
  return null;
}

export const navigationSlice = createSlice({
  name: 'navigation',
  initialState,
  reducers: {
    routeOpened(state, { payload }: PayloadAction<Route>) {
      pushLayer(state, payload);
    },
    routeReplaced(state, { payload }: PayloadAction<Route>) {
      state.layers.pop();
      pushLayer(state, payload);
    },
    routeClosed(state, { payload }: PayloadAction<RouteName>) {
      closeLayers(state, ({ route }) => route.name === payload);
    },
    layerClosed(state, { payload }: PayloadAction<number>) {
      closeLayers(state, ({ key }) => key === payload);
    },
    unsavedChangesReported(state, { payload }: PayloadAction<Omit<Layer, 'route'>>) {
      const layer = state.layers.find(({ key }) => key === payload.key);
      if (layer) layer.hasUnsavedChanges = payload.hasUnsavedChanges;
    },
    changesDiscarded(state) {
      state.layers.pop();
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(homePressed, (state) => {
        state.layers = [];
      })
      .addCase(itemLaunched, (state) => {
        state.layers = [];
      })
      .addCase(foregroundChanged, (state, { payload: isForeground }) => {
        if (isForeground) return;
        // The vault is unlocked exactly while its route is open. A countdown must not be waited out elsewhere.
        closeLayers(
          state,
          ({ route }) => route.name === 'vault' || route.name === 'launchCountdown',
        );
      })
      .addCase(itemsDeleted, (state, { payload: itemIds }) => {
        closeLayers(state, ({ route }) => itemIds.includes(getRouteItemId(route) ?? ''));
      }),
});

export const {
  routeOpened,
  routeReplaced,
  routeClosed,
  layerClosed,
  unsavedChangesReported,
  changesDiscarded,
} = navigationSlice.actions;

export const selectLayers = (state: RootState) => state.navigation.layers;
export const selectTopLayer = (state: RootState) => selectLayers(state).at(-1);

export const selectIsRouteOpen = (state: RootState, name: RouteName) =>
  selectLayers(state).some(({ route }) => route.name === name);

/** The key of the highest screen, or null when Home is the highest. */
export const selectTopScreenKey = (state: RootState) =>
  selectLayers(state)
    .filter(({ route }) => isScreenRoute(route))
    .at(-1)?.key ?? null;
