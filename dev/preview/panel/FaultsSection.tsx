import type { LauncherRunner } from '../../launcherRunner';
import { STORE_NAMES } from '../../phone/disk';
import { Actions, formatIdentifier, Section, Toggle, type PhoneSectionProps } from './controls';

interface FaultsSectionProps extends PhoneSectionProps {
  runner: LauncherRunner;
}

export function FaultsSection({ phone, runner }: FaultsSectionProps) {
  const { disk, faults } = phone;

  function restartWithCorruption(corruptStore: () => void): void {
    phone.killProcess();
    corruptStore();
    runner.restartLauncher();
  }

  return (
    <Section title="Faults" glyph="TriangleAlert">
      <Toggle label="Disk full" value={disk.isFull()} onChange={disk.setFull} />
      {STORE_NAMES.map((storeName) => (
        <Toggle
          key={storeName}
          label={`${formatIdentifier(storeName)} unreadable`}
          value={disk.isUnreadable(storeName)}
          onChange={(isUnreadable) => disk.setUnreadable(storeName, isUnreadable)}
        />
      ))}
      <p>Corrupt, then restart</p>
      <Actions
        handlers={{
          Database: () => restartWithCorruption(phone.database.corruptFile),
          Settings: () => restartWithCorruption(() => phone.keyValueStorage.corruptValues()),
          'Secure storage': () => restartWithCorruption(() => phone.secureStorage.corruptValues()),
        }}
      />
      <p>Fail once</p>
      <Actions
        handlers={{
          'Next launch': () => faults.failNextCall('appCatalog.launchApp', 'NOT_FOUND'),
          'Next write': () => disk.failAtWrite(1),
          'Widget setup': () => faults.failNextCall('widgetHost.configureWidget', 'NOT_FOUND'),
          'Kill at next write': () => disk.killAtWrite(1),
        }}
      />
    </Section>
  );
}
