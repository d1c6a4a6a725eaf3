import { buildChatLink, splitChatLink } from './chatTemplates';

describe.each([
  ['whatsapp', '+44 7700 900123', 'whatsapp://send?phone=447700900123'],
  ['whatsapp', '0044 7700 900123', 'whatsapp://send?phone=447700900123'],
  ['telegram', '+44 7700 900123', 'tg://resolve?phone=447700900123'],
  ['telegram', '@book_club', 'tg://resolve?domain=book_club'],
  ['telegram', 'https://t.me/book_club/', 'tg://resolve?domain=book_club'],
  ['signal', '+44 7700 900123', 'sgnl://signal.me/#p/+447700900123'],
  ['sms', '07700 900123', 'smsto:07700900123'],
  ['link', 'matrix:r/books:example.org', 'matrix:r/books:example.org'],
] as const)('the %s template with %j', (template, input, target) => {
  test(`builds ${target}`, () => {
    expect(buildChatLink(template, input)).toEqual({ target });
  });

  test('is recovered from its link for editing', () => {
    const parts = splitChatLink(target);

    expect(parts.template).toBe(template);
    expect(buildChatLink(parts.template, parts.input)).toEqual({ target });
  });
});

test.each([
  ['whatsapp', '07700 900123', 'countryCodeMissing'],
  ['signal', 'name', 'phoneNumberInvalid'],
  ['telegram', '07700 900123', 'countryCodeMissing'],
  ['telegram', 'name&text=hello', 'userNameInvalid'],
  ['sms', '', 'phoneNumberInvalid'],
  ['link', 'file:///notes.txt', 'schemeBlocked'],
] as const)('the %s template refuses %j as %s', (template, input, error) => {
  expect(buildChatLink(template, input)).toEqual({ error });
});

test('a link with more parameters than its template is edited as a raw link', () => {
  const link = 'whatsapp://send?phone=447700900123&text=hello';

  expect(splitChatLink(link)).toEqual({ template: 'link', input: link });
});
