import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { RootState } from '../../store/types';

export const ONBOARDING_STEPS = [
  'keypad',
  'defaultHome',
  'notificationAccess',
  'accessibility',
  'contacts',
  'calls',
] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export const onboardingSchema = z.object({
  /** Null once onboarding is completed. */
  step: z.enum(ONBOARDING_STEPS).nullable(),
});

const initialState: z.infer<typeof onboardingSchema> = { step: 'keypad' };

function getAdjacentStep(step: OnboardingStep, offset: 1 | -1): OnboardingStep | undefined {
  return ONBOARDING_STEPS[ONBOARDING_STEPS.indexOf(step) + offset];
}

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    onboardingStepCompleted(state) {
      if (state.step) state.step = getAdjacentStep(state.step, 1) ?? null;
    },
    onboardingStepReverted(state) {
      if (state.step) state.step = getAdjacentStep(state.step, -1) ?? state.step;
    },
    onboardingSkipped(state) {
      state.step = null;
    },
  },
});

export const { onboardingStepCompleted, onboardingStepReverted, onboardingSkipped } =
  onboardingSlice.actions;

export const selectOnboardingStep = (state: RootState) => state.onboarding.step;
export const selectIsOnboarding = (state: RootState) => selectOnboardingStep(state) !== null;
