import type { FormEvent } from 'react';

import type { SystemDialog } from '../../phone/systemDialogs';
import { Glyph } from '../Glyph';

interface SystemDialogViewProps {
  dialog: SystemDialog;
  onAnswer: (answer: string | null) => void;
}

function SystemPage({ dialog, onAnswer }: SystemDialogViewProps) {
  return (
    <div className="system-layer system-page" role="dialog" aria-label={dialog.title}>
      <button className="icon-button" aria-label="Navigate up" onClick={() => onAnswer(null)}>
        <Glyph name="ArrowLeft" size={24} />
      </button>
      <h2>{dialog.title}</h2>
      {dialog.message && <p>{dialog.message}</p>}
      {dialog.options.map(({ answer, label, detail, iconUri }) => (
        <button key={answer} className="option-row" onClick={() => onAnswer(answer)}>
          {iconUri && <img src={iconUri} alt="" />}
          {iconUri === null && <span className="initial">{label[0]}</span>}
          <span>
            {label}
            {detail && <small>{detail}</small>}
          </span>
        </button>
      ))}
    </div>
  );
}

function SystemAlert({ dialog, onAnswer }: SystemDialogViewProps) {
  const { title, message, options, dateInput, cancelLabel = 'Cancel' } = dialog;

  function handleDateSubmit(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    onAnswer(new FormData(event.currentTarget).get('date') as string);
  }

  return (
    <div className="system-layer system-scrim" role="dialog" aria-label={title}>
      <form className="system-alert" onSubmit={handleDateSubmit}>
        <h2>{title}</h2>
        {message && <p>{message}</p>}
        {dateInput && (
          <input
            type="date"
            name="date"
            aria-label="Date"
            required
            defaultValue={dateInput.initialDate}
            min={dateInput.minimumDate}
          />
        )}
        <footer>
          <button type="button" onClick={() => onAnswer(null)}>
            {cancelLabel}
          </button>
          {options.map(({ answer, label }) => (
            <button key={answer} type="button" onClick={() => onAnswer(answer)}>
              {label}
            </button>
          ))}
          {dateInput && <button type="submit">OK</button>}
        </footer>
      </form>
    </div>
  );
}

export function SystemDialogView(props: SystemDialogViewProps) {
  return props.dialog.layout === 'page' ? <SystemPage {...props} /> : <SystemAlert {...props} />;
}
