import { z } from 'zod';

/** Trimmed text of 1 to `maxLength` code points. An issue's message is `required` or `tooLong`. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1, 'required')
    .refine((text) => [...text].length <= maxLength, 'tooLong');
}
