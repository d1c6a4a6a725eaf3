import { createTextSchema } from '../utils/textSchema';
import { i18n } from './i18n';

/** The message for text that `createTextSchema(maxLength)` rejects, or undefined for valid text. */
export function getTextErrorMessage(text: string, maxLength: number): string | undefined {
  const issue = createTextSchema(maxLength).safeParse(text).error?.issues[0];
  if (!issue) return undefined;
  return issue.message === 'required'
    ? i18n.t('common.textRequired')
    : i18n.t('common.textTooLong', { maxLength });
}
