import { getLinkRouting, type LinkType } from './linkHandlers';

function getRouting(type: LinkType, packageNames: string[]) {
  const handlers = packageNames.map((packageName) => ({
    packageName,
    isBrowser: packageName.endsWith('browser'),
  }));
  return getLinkRouting(type, handlers, ({ packageName }) => packageName.startsWith('hidden'));
}

test('a browser is a candidate for a web link, and not for a chat link', () => {
  expect(getRouting('web', ['browser', 'chat']).candidatePackages).toEqual(['browser', 'chat']);
  expect(getRouting('chat', ['browser', 'chat']).candidatePackages).toEqual(['chat']);
});

test('a hidden app is reported, and is no candidate', () => {
  expect(getRouting('chat', ['hidden.chat', 'chat'])).toMatchObject({
    candidatePackages: ['chat'],
    hasHiddenCandidate: true,
  });
});

test('a hidden browser does not count against a chat link', () => {
  expect(getRouting('chat', ['hidden.browser']).hasHiddenCandidate).toBe(false);
});

test.each<[LinkType, string[], boolean]>([
  ['web', ['browser'], true],
  ['web', ['browser', 'hidden.video'], false],
  ['chat', ['chat', 'other.chat'], true],
  ['chat', ['chat', 'browser'], false],
  ['chat', ['chat', 'other.chat', 'hidden.chat'], false],
  ['chat', ['chat', 'other.chat', 'hidden.browser'], false],
])('for a %s link with the handlers %j, canSystemResolve is %s', (type, packageNames, expected) => {
  expect(getRouting(type, packageNames).canSystemResolve).toBe(expected);
});
