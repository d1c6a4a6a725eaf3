import { cleanPastedText, parsePhoneNumber, parseTarget, type ParsedTarget } from './parseTarget';

export const CHAT_TEMPLATES = ['whatsapp', 'telegram', 'signal', 'sms', 'link'] as const;
export type ChatTemplate = (typeof CHAT_TEMPLATES)[number];

// Custom schemes and not https links, because a browser would accept those without the chat app.
const WHATSAPP_PREFIX = 'whatsapp://send?phone=';
const TELEGRAM_PHONE_PREFIX = 'tg://resolve?phone=';
const TELEGRAM_USER_PREFIX = 'tg://resolve?domain=';
const SIGNAL_PREFIX = 'sgnl://signal.me/#p/+';
const SMS_PREFIX = 'smsto:';

const LINK_FORMS: { template: ChatTemplate; linkPrefix: string; inputPrefix: string }[] = [
  { template: 'whatsapp', linkPrefix: WHATSAPP_PREFIX, inputPrefix: '+' },
  { template: 'telegram', linkPrefix: TELEGRAM_PHONE_PREFIX, inputPrefix: '+' },
  { template: 'telegram', linkPrefix: TELEGRAM_USER_PREFIX, inputPrefix: '@' },
  { template: 'signal', linkPrefix: SIGNAL_PREFIX, inputPrefix: '+' },
  { template: 'sms', linkPrefix: SMS_PREFIX, inputPrefix: '' },
];

function buildInternationalLink(prefix: string, input: string): ParsedTarget {
  const { target: phoneNumber, error } = parsePhoneNumber(input);
  if (error) return { error };
  const digits = /^(?:\+|00)(\d+)$/.exec(phoneNumber)?.[1];
  return digits ? { target: prefix + digits } : { error: 'countryCodeMissing' };
}

function buildTelegramLink(input: string): ParsedTarget {
  if (!parsePhoneNumber(input).error) return buildInternationalLink(TELEGRAM_PHONE_PREFIX, input);
  const userName = /^(?:@|(?:https?:\/\/)?t\.me\/)?([a-z]\w{3,31})\/?$/i.exec(
    cleanPastedText(input),
  );
  return userName ? { target: TELEGRAM_USER_PREFIX + userName[1] } : { error: 'userNameInvalid' };
}

function buildSmsLink(input: string): ParsedTarget {
  const { target: phoneNumber, error } = parsePhoneNumber(input);
  return error ? { error } : { target: SMS_PREFIX + phoneNumber };
}

/** `input` is a phone number, a Telegram user name or a whole link, depending on `template`. */
export function buildChatLink(template: ChatTemplate, input: string): ParsedTarget {
  switch (template) {
    case 'whatsapp':
      return buildInternationalLink(WHATSAPP_PREFIX, input);
    case 'telegram':
      return buildTelegramLink(input);
    case 'signal':
      return buildInternationalLink(SIGNAL_PREFIX, input);
    case 'sms':
      return buildSmsLink(input);
    case 'link':
      return parseTarget('chat', input);
  }
}

/** The inverse of `buildChatLink`, for editing a stored shortcut. */
export function splitChatLink(link: string): { template: ChatTemplate; input: string } {
  for (const { template, linkPrefix, inputPrefix } of LINK_FORMS) {
    const input = inputPrefix + link.slice(linkPrefix.length);
    if (buildChatLink(template, input).target === link) return { template, input };
  }
  return { template: 'link', input: link };
}
