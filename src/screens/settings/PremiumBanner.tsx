import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GlyphTile } from '../../components/AppIcon';
import { ListRow } from '../../components/ListRow';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { selectPremiumStatus } from '../../features/premium/entitlementSlice';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { RADIUS } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';

export function PremiumBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { GradientView } = useServices().views;
  const openRoute = useOpenRoute();
  const status = useAppSelector(selectPremiumStatus);

  return (
    <View style={[styles.banner, { borderColor: colors.border }]}>
      <GradientView
        colors={[colors.accentSurface, colors.card]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 0.8, y: 0.5 }}
      >
        <ListRow
          title={t(`premium.banner.${status}.title`)}
          subtitle={t(`premium.banner.${status}.detail`)}
          leading={<GlyphTile icon={Sparkles} size={38} />}
          hasChevron
          onPress={() => openRoute({ name: 'paywall' })}
        />
      </GradientView>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.card },
});
