// Runs the release bundle on native stubs until Home is committed, and records what was loaded by
// then. It is a process of its own because the stubs cannot carry the app beyond that frame.
import { readFileSync, writeFileSync } from 'node:fs';
import vm from 'node:vm';

import { createNativeGlobals } from './createNativeGlobals';
import type { StartupTrace } from './findStartupErrors';
import { BUNDLE_PATH, listBundledSources, STARTUP_TRACE_PATH } from './releaseBundle';

type ModuleFactory = (...args: unknown[]) => void;
type DefineModule = (factory: ModuleFactory, ...args: unknown[]) => void;

const TIMEOUT_MS = 60_000;

const evaluatedIndexes: number[] = [];
const nativeModuleNames = new Set<string>();
let moduleCount = 0;
let isKeypadCreated = false;

function exitWithError(error: unknown): never {
  console.error(error);
  process.exit(1);
}

function exitWithTrace(): never {
  // The source map lists the polyfills, and then the modules in the order of their definition.
  const moduleSources = listBundledSources().slice(-moduleCount);
  const trace: StartupTrace = {
    evaluatedSources: evaluatedIndexes.flatMap((index) => moduleSources[index] ?? []),
    nativeModuleNames: [...nativeModuleNames],
  };
  writeFileSync(STARTUP_TRACE_PATH, JSON.stringify(trace, null, 2));
  process.exit(0);
}

/** Wraps each factory that is passed to `__d`, the function with which Metro defines a module. */
function recordModuleEvaluation(globals: object): void {
  let defineModule: DefineModule;
  const defineRecordedModule: DefineModule = (factory, ...args) => {
    const index = moduleCount++;
    const recordedFactory: ModuleFactory = (...factoryArgs) => {
      evaluatedIndexes.push(index);
      factory(...factoryArgs);
    };
    defineModule(recordedFactory, ...args);
  };
  Object.defineProperty(globals, '__d', {
    get: () => defineRecordedModule,
    set: (value: DefineModule) => (defineModule = value),
  });
}

const globals = createNativeGlobals({
  onModuleRequested: (name) => nativeModuleNames.add(name),
  onViewCreated: (props) => (isKeypadCreated ||= props?.testID === 'keypad'),
  onCommit: () => isKeypadCreated && exitWithTrace(),
  onError: exitWithError,
});
recordModuleEvaluation(globals);

setTimeout(() => exitWithError(`No keypad was rendered within ${TIMEOUT_MS} ms`), TIMEOUT_MS);
vm.createContext(globals);
vm.runInContext(readFileSync(BUNDLE_PATH, 'utf8'), globals, { filename: BUNDLE_PATH });
vm.runInContext("RN$AppRegistry.runApplication('Ninekey', { rootTag: 1, fabric: true })", globals);
