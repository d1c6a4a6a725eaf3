import type { ReactNode } from 'react';

import type { GlyphName } from '../../phone/appIcons';
import type { SimulatedPhone } from '../../phone/createSimulatedPhone';
import { Glyph } from '../Glyph';

export interface PhoneSectionProps {
  phone: SimulatedPhone;
}

/** `'notificationAccess'` becomes `'Notification access'`. */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/(?<=[a-z])[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

interface SectionProps {
  title: string;
  glyph: GlyphName;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

export function Section({ title, glyph, isInitiallyOpen, children }: SectionProps) {
  return (
    <details open={isInitiallyOpen}>
      <summary>
        <Glyph name={glyph} />
        <span>{title}</span>
        <Glyph name="ChevronDown" size={16} />
      </summary>
      <div className="section-body">{children}</div>
    </details>
  );
}

interface ActionsProps {
  /** By button label. A null handler disables its button. */
  handlers: Record<string, (() => unknown) | null>;
}

export function Actions({ handlers }: ActionsProps) {
  return (
    <div className="actions">
      {Object.entries(handlers).map(([label, handler]) => (
        <button key={label} disabled={!handler} onClick={() => void handler?.()}>
          {label}
        </button>
      ))}
    </div>
  );
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Toggle({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={({ target }) => {
          onChange(target.checked);
          // A focused input would keep the computer's keys from the phone.
          target.blur();
        }}
      />
    </label>
  );
}

interface ChoiceProps<Value> extends FieldProps<Value> {
  choices: readonly Value[];
  formatChoice?: (choice: Value) => string;
}

export function Choice<Value extends string | number>({
  label,
  value,
  choices,
  onChange,
  formatChoice = (choice) => formatIdentifier(String(choice)),
}: ChoiceProps<Value>) {
  const listedChoices = choices.includes(value) ? choices : [value, ...choices];
  return (
    <label className="field">
      {label}
      <select
        value={value}
        onChange={({ target }) => {
          onChange(listedChoices[target.selectedIndex] ?? value);
          target.blur();
        }}
      >
        {listedChoices.map((choice) => (
          <option key={choice} value={choice}>
            {formatChoice(choice)}
          </option>
        ))}
      </select>
    </label>
  );
}

export function Readout({ label, value }: Omit<FieldProps<string | number>, 'onChange'>) {
  return (
    <div className="field">
      {label}
      <span className="readout">{value}</span>
    </div>
  );
}
