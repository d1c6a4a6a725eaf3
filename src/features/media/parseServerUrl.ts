import { cleanPastedText, parseTarget } from '../shortcuts/parseTarget';

type ParsedServerUrl =
  | { serverUrl: string; error?: never }
  | { serverUrl?: never; error: 'httpsRequired' | 'addressInvalid' };

/** Returns the base address with no trailing slash. Empty text is valid, and means no server. */
export function parseServerUrl(text: string): ParsedServerUrl {
  const address = cleanPastedText(text);
  if (address === '') return { serverUrl: '' };
  if (!/^https:\/\//i.test(address)) return { error: 'httpsRequired' };

  const { target } = parseTarget('web', address);
  if (!target || /[?#]/.test(target)) return { error: 'addressInvalid' };
  // People also paste the endpoint itself.
  return { serverUrl: target.replace(/^(https:\/\/.+?)(\/api(\/get)?)?\/*$/, '$1') };
}
