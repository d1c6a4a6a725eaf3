import { StyleSheet, View } from 'react-native';

import { ThemeProvider } from '../components/ThemeProvider';
import { selectLayers } from '../features/navigation/navigationSlice';
import { selectIsOnboarding } from '../features/onboarding/onboardingSlice';
import { selectTheme } from '../features/settings/settingsSelectors';
import { selectIsStoredDataLoaded } from '../features/storage/storageSlice';
import { selectKeyboardHeight } from '../features/system/systemSlice';
import { useAppSelector } from '../hooks/useAppStore';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { BASE_LAYER_KEY, LayerHost } from './LayerHost';
import { RouteLayer } from './RouteLayer';
import { ToastHost } from './ToastHost';

/** Home or onboarding, the screens and sheets above it, and the toast. */
export function Shell() {
  const theme = useAppSelector(selectTheme);
  const isLoaded = useAppSelector(selectIsStoredDataLoaded);
  const isOnboarding = useAppSelector(selectIsOnboarding);
  const layers = useAppSelector(selectLayers);
  const keyboardHeight = useAppSelector(selectKeyboardHeight);

  // Only the wallpaper shows until then: an earlier frame could list a hidden app.
  if (!isLoaded) return null;

  return (
    <ThemeProvider theme={theme}>
      <LayerHost layerKey={BASE_LAYER_KEY}>
        {isOnboarding ? <OnboardingScreen /> : <HomeScreen />}
      </LayerHost>
      {/* The keyboard reports its height before it has slid in, which would uncover Home. */}
      <View
        style={[
          styles.keyboardBackdrop,
          { height: keyboardHeight, backgroundColor: theme.colors.background },
        ]}
      />
      {/* An edge-to-edge window is not resized for the soft keyboard. */}
      <View style={[StyleSheet.absoluteFill, styles.overlay, { bottom: keyboardHeight }]}>
        {layers.map(({ key, route }) => (
          <RouteLayer key={key} layerKey={key} route={route} />
        ))}
        <ToastHost />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  keyboardBackdrop: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  overlay: { pointerEvents: 'box-none' },
});
