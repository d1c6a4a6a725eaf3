import type { ShortcutType } from './shortcut';

export const MAX_TARGET_LENGTH = 2000;

type TargetError =
  | 'targetTooLong'
  | 'phoneNumberInvalid'
  | 'countryCodeMissing'
  | 'userNameInvalid'
  | 'webSchemeMissing'
  | 'webAddressInvalid'
  | 'linkInvalid'
  | 'schemeBlocked';

export type ParsedTarget =
  { target: string; error?: never } | { target?: never; error: TargetError };

/** Schemes that reach private files or arbitrary components, or run code. */
const BLOCKED_SCHEMES = ['intent', 'android-app', 'file', 'content', 'javascript', 'data'];

/** Zero-width and direction marks, which contacts apps put around a copied number. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const PHONE_SEPARATORS = /[\s().[\]\-\u2010-\u2015]/g;
/** The national prefix in `+44 (0)20 …`, which is not dialled after a country code. */
const OPTIONAL_TRUNK_PREFIX = /^(\+\d{1,3})\s*\(0\)/;
const URI_PATTERN = /^([a-z][a-z0-9+.-]*):(\S+)$/i;
const WEB_ADDRESS_PATTERN = /^https?:\/\/[^\s/?#:.][^\s/?#]*([/?#].*)?$/;

export function cleanPastedText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim();
}

export function parsePhoneNumber(text: string): ParsedTarget {
  const target = cleanPastedText(text)
    .replace(OPTIONAL_TRUNK_PREFIX, '$1')
    .replace(PHONE_SEPARATORS, '');
  return /^\+?\d{3,20}$/.test(target) ? { target } : { error: 'phoneNumberInvalid' };
}

function parseLink(text: string): ParsedTarget {
  const [, scheme, remainder] = URI_PATTERN.exec(cleanPastedText(text)) ?? [];
  if (!scheme || !remainder || remainder === '//') return { error: 'linkInvalid' };
  // Android matches a scheme case-sensitively, in lower case.
  const normalizedScheme = scheme.toLowerCase();
  if (BLOCKED_SCHEMES.includes(normalizedScheme)) return { error: 'schemeBlocked' };
  return { target: `${normalizedScheme}:${remainder}` };
}

function parseWebAddress(text: string): ParsedTarget {
  if (!/^https?:\/\//i.test(cleanPastedText(text))) return { error: 'webSchemeMissing' };
  const { target } = parseLink(text);
  return target && WEB_ADDRESS_PATTERN.test(target) ? { target } : { error: 'webAddressInvalid' };
}

const PARSERS = { call: parsePhoneNumber, chat: parseLink, web: parseWebAddress };

/** Validates and normalises a target as typed, pasted or restored. */
export function parseTarget(type: ShortcutType, text: string): ParsedTarget {
  return text.length > MAX_TARGET_LENGTH ? { error: 'targetTooLong' } : PARSERS[type](text);
}
