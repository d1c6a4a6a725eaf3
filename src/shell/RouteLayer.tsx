import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import {
  getScreenEdge,
  isScreenRoute,
  type Route,
  type ScreenEdge,
} from '../features/navigation/routes';
import { useEntrance } from '../hooks/useEntrance';
import { LayerHost } from './LayerHost';
import { renderScreen } from './renderScreen';
import { renderSheet } from './renderSheet';

const ENTRANCE_OFFSETS: Record<ScreenEdge, { x: number; y: number }> = {
  top: { x: 0, y: -160 },
  right: { x: 120, y: 0 },
  bottom: { x: 0, y: 160 },
};

function ScreenEntrance({ edge, children }: { edge: ScreenEdge; children: ReactNode }) {
  const progress = useEntrance();
  const { x, y } = ENTRANCE_OFFSETS[edge];
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{ translateX: (1 - progress.get()) * x }, { translateY: (1 - progress.get()) * y }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, entranceStyle]}>{children}</Animated.View>;
}

interface RouteLayerProps {
  layerKey: number;
  route: Route;
}

export const RouteLayer = memo(function RouteLayer({ layerKey, route }: RouteLayerProps) {
  return (
    <LayerHost layerKey={layerKey}>
      {isScreenRoute(route) ? (
        <ScreenEntrance edge={getScreenEdge(route)}>{renderScreen(route)}</ScreenEntrance>
      ) : (
        renderSheet(route)
      )}
    </LayerHost>
  );
});
