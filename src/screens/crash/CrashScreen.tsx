import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenContent';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ThemeProvider } from '../../components/ThemeProvider';
import { useServices } from '../../hooks/useServices';
import { createTheme, DEFAULT_THEME_OPTIONS } from '../../theme/createTheme';
import { runDetached } from '../../utils/logError';

/** Uses no store, because the store may be what failed. */
export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const { appearance, permissions } = useServices();
  const theme = createTheme(DEFAULT_THEME_OPTIONS, appearance.getSnapshot());

  return (
    <ThemeProvider theme={theme}>
      <ScreenFrame
        footer={
          <>
            <Button label={t('common.retry')} onPress={onRetry} />
            <Button
              label={t('crash.openSettings')}
              variant="secondary"
              onPress={() => runDetached('Opening settings', permissions.openSystemSettings())}
            />
          </>
        }
      >
        <ScreenScrollView>
          <EmptyState
            icon={TriangleAlert}
            tone="danger"
            title={t('crash.title')}
            message={t('crash.message')}
          />
        </ScreenScrollView>
      </ScreenFrame>
    </ThemeProvider>
  );
}
