import { onboardingStepCompleted } from '../../src/features/onboarding/onboardingSlice';
import { PERMISSION_NAMES } from '../../src/services/Permissions';
import type { LauncherDriver } from '../launcherDriver';
import { revokePermission } from './baseStates';
import { runSteps } from './defineScenario';
import type { Scenarios } from './ScenarioContext';

function revokeAllPermissions(driver: LauncherDriver): void {
  PERMISSION_NAMES.forEach((name) => revokePermission(driver, name));
}

export const ONBOARDING_SCENARIOS: Scenarios = {
  onboarding: runSteps(revokeAllPermissions),
  'onboarding-default-home': runSteps(revokeAllPermissions, ({ dispatch }) =>
    dispatch(onboardingStepCompleted()),
  ),
};
