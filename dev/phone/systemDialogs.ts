import type { Foreground } from './foreground';
import type { PhoneContext } from './PhoneContext';

/** The answers of each kind of dialog. The answer null cancels any of them, as Back does. */
interface DialogAnswers {
  uninstall: 'confirm';
  appInfo: 'allow' | 'allowRestrictedSettings';
  systemSettings: never;
  permission: 'allow' | 'deny';
  restrictedSetting: never;
  /** A contact's name. */
  contactPicker: string;
  biometricPrompt: 'confirm';
  screenLockPrompt: 'confirm';
  /** A provider's label. */
  widgetPicker: string;
  widgetBind: 'confirm';
  widgetConfiguration: 'confirm';
  saveDocument: 'confirm';
  /** A file name. */
  openDocument: string;
  /** `YYYY-MM-DD`. */
  datePicker: string;
}

type DialogKind = keyof DialogAnswers;

export interface DialogOption<Answer extends string = string> {
  answer: Answer;
  label: string;
  detail?: string;
  iconUri?: string | null;
}

export interface SystemDialog<Kind extends DialogKind = DialogKind> {
  kind: Kind;
  /** A page fills the screen and lists its options as rows. */
  layout: 'dialog' | 'page';
  title: string;
  message?: string;
  options: DialogOption<DialogAnswers[Kind]>[];
  cancelLabel?: string;
  /** The answer is the chosen date. */
  dateInput?: { initialDate: string; minimumDate: string };
}

interface OpenDialog {
  dialog: SystemDialog;
  close(answer: string | null): void;
}

/** These attach to the launcher's own activity. Every other kind pauses it. */
const IN_ACTIVITY_KINDS: readonly DialogKind[] = ['biometricPrompt', 'datePicker'];

export function createSystemDialogs(context: PhoneContext, foreground: Foreground) {
  const openDialogs: OpenDialog[] = [];
  const queuedAnswers: { kind: DialogKind; answer: string | null }[] = [];

  function answerDialog(answer: string | null): void {
    const openDialog = openDialogs.at(-1);
    if (!openDialog) {
      throw new Error(`No system dialog is open to receive the answer "${answer}"`);
    }
    const { kind, options, dateInput } = openDialog.dialog;
    const validAnswers = options.map((option) => option.answer);
    if (answer !== null && !dateInput && !validAnswers.includes(answer)) {
      throw new Error(`The ${kind} dialog accepts [${validAnswers.join(', ')}], not "${answer}"`);
    }
    openDialogs.pop();
    openDialog.close(answer);
    context.notifyChange();
  }

  /** `applyAnswer` runs before the launcher resumes, so that it finds the new system state. */
  function showDialog<Kind extends DialogKind, Result>(
    dialog: SystemDialog<Kind>,
    applyAnswer: (answer: DialogAnswers[Kind] | null) => Result,
  ): Promise<Result> {
    const resumeLauncher = IN_ACTIVITY_KINDS.includes(dialog.kind)
      ? null
      : foreground.pauseLauncher();

    const result = new Promise<Result>((resolve) => {
      openDialogs.push({
        dialog,
        close(answer) {
          resolve(applyAnswer(answer as DialogAnswers[Kind] | null));
          resumeLauncher?.();
        },
      });
    });
    context.notifyChange();

    const queueIndex = queuedAnswers.findIndex(({ kind }) => kind === dialog.kind);
    const [queued] = queueIndex === -1 ? [] : queuedAnswers.splice(queueIndex, 1);
    if (queued) answerDialog(queued.answer);
    return result;
  }

  function cancelDialogs(): void {
    while (openDialogs.length > 0) answerDialog(null);
  }

  const controls = {
    getOpenDialog: () => openDialogs.at(-1)?.dialog ?? null,
    answerDialog,

    /** The next dialog of `kind` opens and closes at once with `answer`. */
    queueAnswer<Kind extends DialogKind>(kind: Kind, answer: DialogAnswers[Kind] | null): void {
      queuedAnswers.push({ kind, answer });
    },
  };

  return { showDialog, cancelDialogs, controls };
}

export type SystemDialogs = ReturnType<typeof createSystemDialogs>;

export function isConfirmed(answer: 'confirm' | null): boolean {
  return answer === 'confirm';
}
