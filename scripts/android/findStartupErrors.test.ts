import { findStartupErrors } from './findStartupErrors';

const HOME_SOURCES = ['src/screens/home/HomeScreen.tsx', 'node_modules/react/index.js'];

test('accepts a start that loads only Home', () => {
  const trace = { evaluatedSources: HOME_SOURCES, nativeModuleNames: ['NinekeyAppCatalog'] };
  expect(findStartupErrors(trace)).toEqual([]);
});

test('reports a deferred package, a deferred native module and another screen', () => {
  const earlySources = ['node_modules/axios/index.js', 'src/screens/vault/VaultScreen.tsx'];
  expect(
    findStartupErrors({
      evaluatedSources: [...HOME_SOURCES, ...earlySources],
      nativeModuleNames: ['NinekeyPlayBilling'],
    }),
  ).toEqual([
    'axios is loaded before the first frame',
    'NinekeyPlayBilling is loaded before the first frame',
    'src/screens/vault/VaultScreen.tsx is loaded before the first frame',
  ]);
});

test('rejects a trace without Home, whose other entries would prove nothing', () => {
  expect(findStartupErrors({ evaluatedSources: [], nativeModuleNames: [] })).toHaveLength(1);
});
