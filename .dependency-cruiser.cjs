const TEST_FILE = '\\.test\\.tsx?$';

const matchPackages = (...names) => `(^|/)node_modules/(${names.join('|')})/`;

// Libraries with native code that the preview and the tests cannot load.
const DEVICE_LIBRARIES = matchPackages(
  '@dr\\.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'expo',
  'expo-[^/]+',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-linear-gradient',
  'react-native-nitro-modules',
  'react-native-sensitive-info',
);
const REDUX_LIBRARIES = matchPackages('@reduxjs/toolkit', 'react-redux', 'redux', 'redux-persist');

/** @type {import('dependency-cruiser').IForbiddenRuleType[]} */
const RULES = [
  {
    name: 'no-cycles',
    comment: 'Type-only imports are erased, so a cycle through one does not exist at run time.',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
  {
    name: 'no-unresolved-imports',
    from: {},
    to: { couldNotResolve: true },
  },
  {
    name: 'no-development-code-in-app',
    comment: 'The release must build with dev/, test/ and the development dependencies deleted.',
    from: { path: ['^index\\.ts$', '^src/'], pathNot: TEST_FILE },
    to: { path: ['^(benchmarks|dev|e2e|scripts|test)/', TEST_FILE] },
  },
  {
    name: 'no-development-dependencies-in-app',
    from: { path: ['^index\\.ts$', '^src/'], pathNot: TEST_FILE },
    to: { dependencyTypes: ['core', 'npm-dev', 'npm-no-pkg'], dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'native-code-only-in-platform',
    comment: 'Other code reaches the device through the interfaces in src/services.',
    from: { pathNot: ['^index\\.ts$', '^src/(platform|specs)/'] },
    to: { path: ['^src/specs/', DEVICE_LIBRARIES] },
  },
  {
    name: 'platform-only-in-entry-point',
    comment: 'index.ts passes the device services to the app as a parameter.',
    from: { pathNot: ['^index\\.ts$', '^src/platform/', TEST_FILE] },
    to: { path: '^src/platform/' },
  },
  {
    name: 'no-redux-in-components',
    comment: 'Shared UI that needs Redux belongs in src/features/<name>/.',
    from: { path: '^src/components/', pathNot: TEST_FILE },
    to: { path: ['^src/(features|store)/', REDUX_LIBRARIES] },
  },
  {
    name: 'no-imports-between-screens',
    comment: 'UI that screens share belongs in src/components/ or src/features/<name>/.',
    from: { path: '^src/screens/([^/]+)/' },
    to: { path: '^src/screens/[^/]+/', pathNot: '^src/screens/$1/' },
  },
  {
    name: 'no-screens-in-shared-code',
    comment: 'A screen imported by shared code would be a dependency of every other screen.',
    from: { path: '^src/(components|features)/', pathNot: TEST_FILE },
    to: { path: '^src/screens/' },
  },
];

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: RULES.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'node', 'default', 'types'],
      mainFields: ['react-native', 'module', 'main', 'types'],
    },
  },
};
