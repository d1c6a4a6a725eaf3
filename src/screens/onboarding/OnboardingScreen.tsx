import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ScreenFrame } from '../../components/ScreenFrame';
import {
  ONBOARDING_STEPS,
  onboardingSkipped,
  onboardingStepCompleted,
  selectOnboardingStep,
} from '../../features/onboarding/onboardingSlice';
import { PermissionExplainer } from '../../features/permissions/PermissionExplainer';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { RADIUS, SPACING } from '../../theme/scales';
import { useTheme } from '../../theme/ThemeContext';
import { KeypadStep } from './KeypadStep';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const step = useAppSelector(selectOnboardingStep);
  if (step === null) return null;

  const stepNumber = ONBOARDING_STEPS.indexOf(step) + 1;
  const stepCount = ONBOARDING_STEPS.length;
  const handleDone = () => dispatch(onboardingStepCompleted());

  return (
    <ScreenFrame hasGlow={step !== 'keypad'}>
      <View style={styles.header}>
        <View
          accessible
          role="img"
          aria-label={t('onboarding.progress', { stepNumber, stepCount })}
          style={styles.dots}
        >
          {ONBOARDING_STEPS.map((name) => (
            <View
              key={name}
              style={[
                styles.dot,
                name === step && styles.currentDot,
                { backgroundColor: name === step ? colors.accent : colors.track },
              ]}
            />
          ))}
        </View>
        <Button
          variant="quiet"
          label={t('onboarding.skip')}
          onPress={() => dispatch(onboardingSkipped())}
        />
      </View>
      {step === 'keypad' ? (
        <KeypadStep onDone={handleDone} />
      ) : (
        <PermissionExplainer
          key={step}
          name={step}
          doneLabel={stepNumber === stepCount ? t('onboarding.finish') : t('onboarding.continue')}
          onDone={handleDone}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 20,
    paddingRight: SPACING.lg,
  },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: RADIUS.full },
  currentDot: { width: 24 },
});
