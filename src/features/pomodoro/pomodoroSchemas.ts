import { z } from 'zod';

export const MAX_PHASE_MINUTES = 120;
export const MAX_ROUNDS = 12;

const minutesSchema = z.int().min(1).max(MAX_PHASE_MINUTES);

export const pomodoroSettingsSchema = z.object({
  focusMin: minutesSchema,
  shortBreakMin: minutesSchema,
  longBreakMin: minutesSchema,
  rounds: z.int().min(1).max(MAX_ROUNDS),
});

export type PomodoroSettings = z.infer<typeof pomodoroSettingsSchema>;

export const DEFAULT_POMODORO_SETTINGS: PomodoroSettings = {
  focusMin: 25,
  shortBreakMin: 5,
  longBreakMin: 15,
  rounds: 4,
};

const timedPhaseSchema = z.enum(['focus', 'shortBreak', 'longBreak']);

const progressShape = {
  round: z.int().min(1).max(MAX_ROUNDS),
  /** The length that the phase began with. A change of settings does not affect it. */
  durationSec: z.int().positive(),
};

const runningSessionSchema = z.object({
  phase: timedPhaseSchema,
  endsAt: z.number(),
  ...progressShape,
});

const sessionSchema = z.discriminatedUnion('phase', [
  z.object({ phase: z.literal('idle') }),
  runningSessionSchema,
  z.object({
    phase: z.literal('paused'),
    pausedPhase: timedPhaseSchema,
    remainingSec: z.int().positive(),
    ...progressShape,
  }),
]);

export const pomodoroStateSchema = z.object({
  settings: pomodoroSettingsSchema,
  session: sessionSchema,
});

export type TimedPhase = z.infer<typeof timedPhaseSchema>;
export type RunningSession = z.infer<typeof runningSessionSchema>;
export type PomodoroSession = z.infer<typeof sessionSchema>;
export type PomodoroState = z.infer<typeof pomodoroStateSchema>;
