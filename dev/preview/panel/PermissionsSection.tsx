import { PERMISSION_NAMES, type PermissionName } from '../../../src/services/Permissions';
import { BIOMETRY_MODES } from '../../phone/secureStorage.fake';
import { Choice, formatIdentifier, Section, Toggle, type PhoneSectionProps } from './controls';

export function PermissionsSection({ phone }: PhoneSectionProps) {
  const { permissions, secureStorage, security } = phone;

  const handleGrantChange = (name: PermissionName, isGranted: boolean) =>
    phone.window.runInBackground(() => permissions.setGranted(name, isGranted));

  return (
    <Section title="Permissions and security" glyph="ShieldCheck">
      {PERMISSION_NAMES.map((name) => (
        <Toggle
          key={name}
          label={formatIdentifier(name)}
          value={permissions.isGranted(name)}
          onChange={(isGranted) => handleGrantChange(name, isGranted)}
        />
      ))}
      <Toggle
        label="Sideloaded (restricted settings)"
        value={permissions.isRestricted()}
        onChange={permissions.setRestricted}
      />
      <Toggle
        label="Phone has a screen lock"
        value={security.hasScreenLock()}
        onChange={security.setScreenLockEnabled}
      />
      <Choice
        label="Biometrics"
        value={secureStorage.getBiometryMode()}
        choices={BIOMETRY_MODES}
        onChange={secureStorage.setBiometryMode}
      />
    </Section>
  );
}
