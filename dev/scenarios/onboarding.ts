import {
  ONBOARDING_STEPS,
  onboardingStepCompleted,
  type OnboardingStep,
} from '../../src/features/onboarding/onboardingSlice';
import { PERMISSION_NAMES } from '../../src/services/Permissions';
import type { LauncherDriver } from '../launcherDriver';
import { revokePermission } from './baseStates';
import { runSteps } from './defineScenario';
import type { ScenarioContext, Scenarios } from './ScenarioContext';

/** A first run, with no permission granted, at `step`. */
const openStep = (step: OnboardingStep) => (driver: LauncherDriver) => {
  PERMISSION_NAMES.forEach((name) => revokePermission(driver, name));
  ONBOARDING_STEPS.slice(0, ONBOARDING_STEPS.indexOf(step)).forEach(() =>
    driver.dispatch(onboardingStepCompleted()),
  );
};

const answerNotificationRequest = (answer: 'allow' | 'deny') =>
  runSteps(openStep('notificationAccess'), ({ phone, pressControl }) => {
    phone.dialogs.queueAnswer('permission', answer);
    return pressControl('Allow access');
  });

async function typeExample({ phone, waitForText }: ScenarioContext): Promise<void> {
  await waitForText('Calculator');
  // The step subscribes to the keys in an effect, after its first frame.
  await new Promise(requestAnimationFrame);
  for (const key of ['2', '2', '5'] as const) phone.window.pressHardwareKey(key);
}

export const ONBOARDING_SCENARIOS: Scenarios = {
  onboarding: openStep('keypad'),
  'onboarding-typing': runSteps(openStep('keypad'), typeExample),
  'onboarding-default-home': openStep('defaultHome'),
  'onboarding-granted': answerNotificationRequest('allow'),
  'onboarding-denied': answerNotificationRequest('deny'),
  'onboarding-restricted': runSteps(openStep('notificationAccess'), { name: 'restrictedSettings' }),
  'onboarding-accessibility': openStep('accessibility'),
  'onboarding-contacts': openStep('contacts'),
  'onboarding-calls': openStep('calls'),
};
