export const SHORTCUT_TYPES = ['call', 'chat', 'web'] as const;
export type ShortcutType = (typeof SHORTCUT_TYPES)[number];

export const MAX_SHORTCUT_LABEL_LENGTH = 40;

export interface Shortcut {
  id: string;
  type: ShortcutType;
  label: string;
  /** A phone number, a deep link or a web address, as `parseTarget` normalises it. */
  target: string;
  createdAt: number;
}

export type ShortcutFields = Pick<Shortcut, 'type' | 'label' | 'target'>;
