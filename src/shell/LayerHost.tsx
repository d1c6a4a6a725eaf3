import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { InertView } from '../components/InertView';
import {
  layerClosed,
  selectTopLayer,
  selectTopScreenKey,
  unsavedChangesReported,
} from '../features/navigation/navigationSlice';
import { requestLayerClose } from '../features/navigation/navigationThunks';
import { selectIsForeground } from '../features/system/systemSlice';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { LayerContext } from '../hooks/useLayer';

/** The key of Home and onboarding. Keys ascend up the stack. */
export const BASE_LAYER_KEY = -1;

interface LayerHostProps {
  layerKey: number;
  children: ReactNode;
}

/** Provides `useLayer`, and makes the layer inert while another is above it. */
export function LayerHost({ layerKey, children }: LayerHostProps) {
  const dispatch = useAppDispatch();
  const isTop = useAppSelector(
    (state) => layerKey >= (selectTopLayer(state)?.key ?? BASE_LAYER_KEY),
  );
  const isVisible = useAppSelector(
    (state) =>
      selectIsForeground(state) && layerKey >= (selectTopScreenKey(state) ?? BASE_LAYER_KEY),
  );

  const actions = useMemo(
    () => ({
      requestClose: () => dispatch(requestLayerClose(layerKey)),
      close: () => void dispatch(layerClosed(layerKey)),
      setHasUnsavedChanges: (hasUnsavedChanges: boolean) =>
        void dispatch(unsavedChangesReported({ key: layerKey, hasUnsavedChanges })),
    }),
    [dispatch, layerKey],
  );
  const layer = useMemo(() => ({ ...actions, isTop, isVisible }), [actions, isTop, isVisible]);

  return (
    <LayerContext value={layer}>
      <InertView isInert={!isTop} style={StyleSheet.absoluteFill}>
        {children}
      </InertView>
    </LayerContext>
  );
}
