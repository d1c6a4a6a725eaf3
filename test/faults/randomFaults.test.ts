import fc from 'fast-check';

import { SAMPLE_PASSKEY } from '../../dev/scenarios/samplePasskey';
import { onboardingSkipped } from '../../src/features/onboarding/onboardingSlice';
import { setPasskey } from '../../src/features/vault/passkeyThunks';
import { AcknowledgedFacts } from './simulation/facts';
import { expectInvariants } from './simulation/invariants';
import { APPS, type Simulation, type Step } from './simulation/Simulation';
import { clearDiskFaults, SYSTEM_EVENTS } from './simulation/systemEvents';
import { USER_ACTIONS } from './simulation/userActions';
import { startHeadlessLauncher } from './startHeadlessLauncher';

// A longer search: FAULT_SEED=2 FAULT_RUN_COUNT=2000 npx jest randomFaults
const SEED = Number(process.env.FAULT_SEED ?? 1);
const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 60);
const MAX_STEP_COUNT = 150;
const TIMEOUT_MS = Math.max(RUN_COUNT * 2000, 300_000);

type StepName = keyof typeof USER_ACTIONS | keyof typeof SYSTEM_EVENTS;
const STEPS: Record<StepName, Step> = { ...USER_ACTIONS, ...SYSTEM_EVENTS };

/** More frequent, so that a run hides apps, restarts often, and mostly has a working disk. */
const FREQUENT_STEP_NAMES: StepName[] = ['hideApp', 'restart', 'clearDiskFaults', 'pressHome'];

const stepsArbitrary = fc.array(
  fc.tuple(
    fc.oneof(
      { arbitrary: fc.constantFrom(...(Object.keys(STEPS) as StepName[])), weight: 5 },
      { arbitrary: fc.constantFrom(...FREQUENT_STEP_NAMES), weight: 1 },
    ),
    fc.nat(),
  ),
  { maxLength: MAX_STEP_COUNT, size: 'max' },
);

/** Each call consumes one digit of `randomNumber`, in the base of the item count. */
function createPicker(randomNumber: number): Simulation['pickItem'] {
  let remainder = randomNumber;
  return <Item>(items: readonly Item[]) => {
    const item = items[remainder % items.length] as Item;
    remainder = Math.floor(remainder / items.length);
    return item;
  };
}

async function runStep(simulation: Simulation, step: Step): Promise<void> {
  const { phone, runAction, restartProcess } = simulation;
  const requestCount = phone.lyrics.listRequests().length;
  await runAction(() => step(simulation));
  // A step may wait for the launcher to become idle, and then go on.
  await jest.advanceTimersByTimeAsync(0);
  // Android starts the home app again whenever it dies, which an injected kill can repeat.
  while (!phone.isProcessAlive()) await restartProcess();
  expectInvariants(simulation, phone.lyrics.listRequests().slice(requestCount));
}

async function runSimulation(steps: [StepName, number][]): Promise<void> {
  const simulation: Simulation = {
    ...(await startHeadlessLauncher({ apps: APPS })),
    facts: new AcknowledgedFacts(),
    pickItem: createPicker(0),
    text: '',
    isStoreContactAllowed: false,
  };
  await runStep(simulation, ({ dispatch }) => {
    dispatch(onboardingSkipped());
    return dispatch(setPasskey(SAMPLE_PASSKEY));
  });

  for (const [index, [stepName, randomNumber]] of steps.entries()) {
    simulation.pickItem = createPicker(randomNumber);
    simulation.text = `Step ${index}`;
    await runStep(simulation, STEPS[stepName]);
  }
  await runStep(simulation, clearDiskFaults);
  await runStep(simulation, ({ phone }) => phone.killProcess());
}

// Jest fails the running test on an unhandled rejection or an exception in a timer.
test(
  'random actions, events and faults crash nothing, lose nothing and expose nothing',
  async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('fetch must not be called'));

    await fc.assert(fc.asyncProperty(stepsArbitrary, runSimulation), {
      unbiased: true,
      includeErrorInReport: true,
      seed: SEED,
      numRuns: RUN_COUNT,
    });
  },
  TIMEOUT_MS,
);
