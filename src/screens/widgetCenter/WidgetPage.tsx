import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import type { WidgetSlot } from '../../features/widgets/widgetLayout';
import { selectWidgetStatus } from '../../features/widgets/widgetsSelectors';
import { checkWidgetBinding, removeWidget } from '../../features/widgets/widgetsThunks';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';

/** The widget's own view, or a named placeholder in every other status. */
export function WidgetPage({ widget }: { widget: WidgetSlot }) {
  const { t } = useTranslation();
  const { colors, isMonochrome } = useTheme();
  const { WidgetView } = useServices().views;
  const dispatch = useAppDispatch();
  const openRoute = useOpenRoute();
  const status = useAppSelector((state) => selectWidgetStatus(state, widget));
  if (status === 'live') {
    return (
      <View style={[styles.page, isMonochrome && styles.desaturated]}>
        <WidgetView widgetId={widget.systemWidgetId} style={styles.page} />
      </View>
    );
  }

  return (
    <View style={[styles.page, styles.placeholder, { backgroundColor: colors.card }]}>
      {status === 'loading' && <Spinner />}
      {status === 'missing' && <Icon icon={Unplug} size={26} color="secondaryText" />}
      {status === 'failed' && <Icon icon={CircleAlert} size={26} color="warning" />}
      {status === 'locked' && <Icon icon={Sparkles} size={26} color="accent" />}
      <View style={styles.text}>
        <AppText variant="row" maxScale={1.3} numberOfLines={1}>
          {widget.label}
        </AppText>
        <AppText variant="detail" color="secondaryText" maxScale={1.2} numberOfLines={3}>
          {t(`widgets.statuses.${status}`)}
        </AppText>
      </View>
      {status === 'missing' && (
        <Button
          variant="link"
          label={t('widgets.remove')}
          onPress={() => void dispatch(removeWidget(widget))}
        />
      )}
      {status === 'failed' && (
        <Button
          variant="link"
          label={t('common.retry')}
          onPress={() => void dispatch(checkWidgetBinding(widget))}
        />
      )}
      {status === 'locked' && (
        <Button
          variant="link"
          label={t('widgets.unlock')}
          onPress={() => openRoute({ name: 'paywall' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  desaturated: { filter: 'grayscale(1)' },
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1 },
});
