/** What the release bundle has loaded when Home is first committed. */
export interface StartupTrace {
  evaluatedSources: string[];
  nativeModuleNames: string[];
}

const HOME_SOURCE = 'src/screens/home/HomeScreen.tsx';
const DEFERRED_PACKAGES = [
  '@hookform/resolvers',
  '@notifee/react-native',
  'any-ascii',
  'axios',
  'pinyin-pro',
  'react-hook-form',
  'react-native-device-info',
];
const DEFERRED_NATIVE_MODULES = ['NinekeyPlayBilling'];

export function findStartupErrors({ evaluatedSources, nativeModuleNames }: StartupTrace): string[] {
  const isPackageEvaluated = (name: string) =>
    evaluatedSources.some((source) => source.includes(`node_modules/${name}/`));
  const errors = [
    ...DEFERRED_PACKAGES.filter(isPackageEvaluated),
    ...DEFERRED_NATIVE_MODULES.filter((name) => nativeModuleNames.includes(name)),
    ...evaluatedSources.filter((source) => /^src\/screens\/(?!home\/)/.test(source)),
  ].map((name) => `${name} is loaded before the first frame`);
  if (!evaluatedSources.includes(HOME_SOURCE)) errors.push(`The trace lacks ${HOME_SOURCE}`);
  return errors;
}
