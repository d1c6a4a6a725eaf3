import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Metrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ServicesContext } from './hooks/useServices';
import { i18n } from './i18n/i18n';
import { ErrorBoundary } from './shell/ErrorBoundary';
import { SafeAreaRoot } from './shell/SafeAreaRoot';
import { Shell } from './shell/Shell';
import type { Launcher } from './startLauncher';

interface AppProps {
  launcher: Launcher;
  /** Replaces the measured frame and insets, for a window that is not the device's own. */
  safeAreaMetrics?: Metrics;
}

export function App({ launcher, safeAreaMetrics }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaRoot metrics={safeAreaMetrics}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={launcher.services}>
            <ErrorBoundary launcher={launcher}>
              <Provider store={launcher.store}>
                <Shell />
              </Provider>
            </ErrorBoundary>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaRoot>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
