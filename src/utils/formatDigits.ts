const CODE_PREVIEW_LENGTH = 3;

/** `'225'` becomes `'2-2-5'`. */
export function formatDigits(digits: string): string {
  return [...digits].join('-');
}

/** The first digits of a T9 code, as lists show them. */
export function formatCodePreview(code: string): string {
  return formatDigits(code.slice(0, CODE_PREVIEW_LENGTH));
}
