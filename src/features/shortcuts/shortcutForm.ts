import { z } from 'zod';

import { i18n } from '../../i18n/i18n';
import { getTextErrorMessage } from '../../i18n/textErrors';
import { buildChatLink, CHAT_TEMPLATES, splitChatLink } from './chatTemplates';
import { parseTarget } from './parseTarget';
import { MAX_SHORTCUT_LABEL_LENGTH, SHORTCUT_TYPES, type ShortcutFields } from './shortcut';

/** Each type has its own target field, so that switching the type loses nothing that was typed. */
export const shortcutFormSchema = z
  .object({
    type: z.enum(SHORTCUT_TYPES),
    label: z.string(),
    chatTemplate: z.enum(CHAT_TEMPLATES),
    call: z.string(),
    chat: z.string(),
    web: z.string(),
  })
  .transform((values, context): ShortcutFields => {
    const { type, label, chatTemplate } = values;
    const addIssue = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });

    const labelError = getTextErrorMessage(label, MAX_SHORTCUT_LABEL_LENGTH);
    if (labelError) addIssue('label', labelError);

    const { target, error } =
      type === 'chat' ? buildChatLink(chatTemplate, values.chat) : parseTarget(type, values[type]);
    if (error) {
      addIssue(type, i18n.t(`shortcuts.errors.${error}`));
      return z.NEVER;
    }
    return { type, label: label.trim(), target };
  });

export type ShortcutFormValues = z.input<typeof shortcutFormSchema>;

const EMPTY_FORM: ShortcutFormValues = {
  type: 'call',
  label: '',
  chatTemplate: 'whatsapp',
  call: '',
  chat: '',
  web: '',
};

export function getFormValues(shortcut: ShortcutFields | undefined): ShortcutFormValues {
  if (!shortcut) return EMPTY_FORM;
  const { type, label, target } = shortcut;
  if (type !== 'chat') return { ...EMPTY_FORM, type, label, [type]: target };
  const { template, input } = splitChatLink(target);
  return { ...EMPTY_FORM, type, label, chatTemplate: template, chat: input };
}
