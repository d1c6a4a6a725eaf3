import type { LauncherRunner } from '../../launcherRunner';
import type { SimulatedPhone } from '../../phone/createSimulatedPhone';
import type { DisplaySettings } from '../DisplaySettings';
import logoUrl from '../logo.svg';
import type { QueryOptions } from '../queryOptions';
import { usePhoneChanges } from '../usePhoneChanges';
import { AppsSection } from './AppsSection';
import { ClockSection } from './ClockSection';
import { DisplaySection } from './DisplaySection';
import { FaultsSection } from './FaultsSection';
import { FilesSection } from './FilesSection';
import { MusicSection } from './MusicSection';
import { NotificationsSection } from './NotificationsSection';
import { PermissionsSection } from './PermissionsSection';
import { ProcessSection } from './ProcessSection';
import { StoreSection } from './StoreSection';
import './panel.css';

interface PanelProps {
  phone: SimulatedPhone;
  runner: LauncherRunner;
  options: QueryOptions;
  display: DisplaySettings;
  onDisplayChange: (update: Partial<DisplaySettings>) => void;
}

export function Panel({ phone, runner, options, display, onDisplayChange }: PanelProps) {
  const rerender = usePhoneChanges(phone);

  return (
    // Controls that change nothing on the screen, such as the lyrics reply, do not notify.
    <aside className="panel" aria-label="Simulated phone" onChange={rerender}>
      <header>
        <img src={logoUrl} alt="" />
        <h1>Ninekey preview</h1>
        <p>
          Type <kbd>2</kbd> <kbd>2</kbd> <kbd>5</kbd> on the keypad or on your keyboard.{' '}
          <kbd>Enter</kbd> opens the first result, and <kbd>Esc</kbd> is Back.
        </p>
      </header>
      <ProcessSection phone={phone} runner={runner} scenarioName={options.scenario} />
      <DisplaySection
        phone={phone}
        options={options}
        display={display}
        onChange={onDisplayChange}
      />
      <AppsSection phone={phone} />
      <ClockSection phone={phone} />
      <NotificationsSection phone={phone} />
      <MusicSection phone={phone} />
      <PermissionsSection phone={phone} />
      <StoreSection phone={phone} />
      <FilesSection phone={phone} />
      <FaultsSection phone={phone} runner={runner} />
    </aside>
  );
}
