import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CheckCircle } from '../../components/CheckCircle';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import type { Offer } from '../../features/premium/offers';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { Plan } from '../../services/Billing';
import { RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';

interface PlanOptionProps extends Offer {
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

function PlanOption({ plan, price, isSelected, isDisabled, onSelect }: PlanOptionProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const name = t(`premium.plans.${plan}.name`);
  const colorStyle = isSelected
    ? { backgroundColor: colors.accentSurface, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <View style={[styles.option, colorStyle]}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        // A long price in its own column would leave large text too little width.
        title={hasLargeText && price ? `${name} ${price}` : name}
        subtitle={t(`premium.plans.${plan}.detail`)}
        leading={<CheckCircle isChecked={isSelected} />}
        trailing={
          price ? (
            !hasLargeText && <AppText variant="button">{price}</AppText>
          ) : (
            <Spinner color="secondaryText" label={t('premium.loadingPrices')} />
          )
        }
        disabled={isDisabled}
        onPress={onSelect}
      />
    </View>
  );
}

interface PlanChooserProps {
  offers: readonly Offer[];
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect: (plan: Plan) => void;
}

export function PlanChooser({ offers, selectedPlan, isDisabled, onSelect }: PlanChooserProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('premium.choosePlan')} style={styles.plans}>
      {offers.map(({ plan, price }) => (
        <PlanOption
          key={plan}
          plan={plan}
          price={price}
          isSelected={plan === selectedPlan}
          isDisabled={isDisabled}
          onSelect={() => onSelect(plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.sm },
  option: { borderWidth: 1, borderRadius: RADIUS.card },
});
