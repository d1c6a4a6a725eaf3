import type { LauncherRunner } from '../../launcherRunner';
import { SAMPLE_PASSKEY } from '../../scenarios/samplePasskey';
import { SCENARIO_NAMES } from '../../scenarios/scenarios';
import { resetSavedPhone } from '../savedPhone';
import { Actions, Choice, Readout, Section, type PhoneSectionProps } from './controls';

const NO_SCENARIO = 'None (saved phone)';

interface ProcessSectionProps extends PhoneSectionProps {
  runner: LauncherRunner;
  scenarioName: string | null;
}

function openScenario(scenarioName: string): void {
  const parameters = new URLSearchParams(location.search);
  if (scenarioName === NO_SCENARIO) parameters.delete('scenario');
  else parameters.set('scenario', scenarioName);
  location.search = parameters.toString();
}

export function ProcessSection({ phone, runner, scenarioName }: ProcessSectionProps) {
  const createRestartHandler = (action: () => void) => () => {
    action();
    runner.restartLauncher();
  };

  return (
    <Section title="Launcher" glyph="Smartphone" isInitiallyOpen>
      <Choice
        label="Scenario"
        value={scenarioName ?? NO_SCENARIO}
        choices={[NO_SCENARIO, ...SCENARIO_NAMES]}
        formatChoice={String}
        onChange={openScenario}
      />
      <Readout label="Passkey in the vault scenarios" value={SAMPLE_PASSKEY} />
      <Actions
        handlers={{
          'Restart process': runner.restartLauncher,
          'Force stop': phone.forceStop,
          Reboot: createRestartHandler(phone.reboot),
          'Lock screen': () => phone.screenLock.setLocked(true),
          'Clear app data': createRestartHandler(phone.clearAppData),
          'Reset preview': resetSavedPhone,
        }}
      />
    </Section>
  );
}
