import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CheckCircle } from '../../components/CheckCircle';
import { ListRow } from '../../components/ListRow';
import type { Plan } from '../../services/Billing';
import { RADIUS } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';

interface PlanOptionProps {
  plan: Plan;
  /** Undefined while the prices are loading. */
  price: string | undefined;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, price, isSelected, isDisabled, onSelect }: PlanOptionProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.accentSurface, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <View style={[styles.option, colorStyle]}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={t(`premium.plans.${plan}.name`)}
        subtitle={t(`premium.plans.${plan}.detail`)}
        leading={<CheckCircle isChecked={isSelected} />}
        trailing={
          price ? (
            <AppText variant="button" maxScale={1.3}>
              {price}
            </AppText>
          ) : (
            <ActivityIndicator
              aria-label={t('premium.loadingPrices')}
              color={colors.secondaryText}
            />
          )
        }
        disabled={isDisabled}
        onPress={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  option: { borderWidth: 1, borderRadius: RADIUS.card },
});
