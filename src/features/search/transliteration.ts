// Metro's inlineRequires defers named imports but not default ones. any-ascii (0.5 MB) therefore
// has this module to itself, and is evaluated at the first call of transliterateText.
import anyAscii from 'any-ascii';

const NOT_ASCII_ALPHANUMERIC = /[^a-z0-9]/g;

/** Returns `text` as lower-case ASCII letters and digits. A silent letter such as ь gives ''. */
export function transliterateText(text: string): string {
  // NFC makes a decomposed letter (и and a breve) transliterate like the composed one (й).
  return anyAscii(text.normalize('NFC')).toLowerCase().replace(NOT_ASCII_ALPHANUMERIC, '');
}
