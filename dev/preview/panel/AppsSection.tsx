import { useState, type FormEvent } from 'react';

import { WIDGET_PICKER_MODES } from '../../phone/widgetHost.fake';
import { Actions, Choice, Section, Toggle, type PhoneSectionProps } from './controls';

export function AppsSection({ phone }: PhoneSectionProps) {
  const [selectedName, setSelectedName] = useState('Calculator');
  const { apps } = phone;
  const packages = apps.listPackages();
  const selected = packages.find(({ name }) => name === selectedName) ?? packages[0];

  function handleInstall(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    const name = (new FormData(event.currentTarget).get('name') as string).trim();
    apps.installApp({ name, glyph: 'Sparkles', color: '#e2509a' });
    setSelectedName(name);
    event.currentTarget.reset();
  }

  return (
    <Section title="Apps and widgets" glyph="LayoutGrid">
      <form className="field actions" onSubmit={handleInstall}>
        <input name="name" aria-label="New app" placeholder="New app" required pattern=".*\S.*" />
        <button>Install</button>
      </form>
      {selected && (
        <>
          <Choice
            label="App"
            value={selected.name}
            choices={packages.map(({ name }) => name).sort()}
            formatChoice={String}
            onChange={setSelectedName}
          />
          <Actions
            handlers={{
              Update: () => apps.updateApp(selected.name),
              'Switch activity': () => apps.switchActivity(selected.name),
              [selected.isEnabled ? 'Disable' : 'Enable']: () =>
                apps.setAppEnabled(selected.name, !selected.isEnabled),
              Remove: () => apps.removeApp(selected.name),
            }}
          />
        </>
      )}
      <Toggle
        label="SD card mounted (Chess, Crossword)"
        value={apps.isSdCardMounted()}
        onChange={(isMounted) => apps.setSdCardMounted(isMounted)}
      />
      <Toggle
        label="Work profile paused (Timesheet)"
        value={apps.isWorkProfilePaused()}
        onChange={(isPaused) => apps.setWorkProfilePaused(isPaused)}
      />
      <Choice
        label="Widget picker"
        value={phone.widgets.getPickerMode()}
        choices={WIDGET_PICKER_MODES}
        onChange={phone.widgets.setPickerMode}
      />
    </Section>
  );
}
