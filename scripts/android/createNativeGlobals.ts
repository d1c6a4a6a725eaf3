type Callback = (...args: unknown[]) => void;

/** A callable object that has `members`, and returns another stub for any other property or call. */
function createStub(members: object = {}): object {
  const target = Object.assign(function () {}, { [Symbol.toPrimitive]: () => 0 }, members);
  return new Proxy(target, {
    // With a `then` method, awaiting a stub would never end.
    get: (_target, key): unknown =>
      key in target || key === 'then' ? Reflect.get(target, key) : createStub(),
    apply: () => createStub(),
    construct: () => createStub(members),
  });
}

function createConstantsStub(constants: object): object {
  return createStub({ getConstants: () => constants });
}

const WARNING_LOG_LEVEL = 2;
const SCREEN = { width: 384, height: 832, scale: 3, fontScale: 1 };
const STORED_VALUES: Record<string, string> = {
  persistedState: JSON.stringify({ onboarding: JSON.stringify({ step: null }) }),
  hiddenPackages: '[]',
};

/** The answers that decide what is rendered: a phone with no apps, whose onboarding is completed. */
function createNativeModules(): Record<string, object | null> {
  return {
    AppState: createConstantsStub({ initialAppState: 'active' }),
    DeviceInfo: createConstantsStub({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    NativeIdleCallbacksCxx: { requestIdleCallback: setImmediate },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: null,
    // An undefined value selects the flag's default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
    NinekeyAppCatalog: createStub({ listApps: async () => [] }),
    NinekeyPermissions: createStub({ getGrants: async () => ({}) }),
    NinekeySystemAppearance: createStub({
      getSnapshot: () => ({ colorScheme: 'dark', fontScale: 1, paletteColor: '#4466aa' }),
    }),
    NinekeySystemClock: createStub({
      getTimeFormat: () => ({ is24Hour: true, locale: 'en-US', timeZone: 'UTC' }),
    }),
    NinekeyWidgetHost: createStub({ listAllocatedWidgetIds: async () => [], setListening: async () => {} }),
    PlatformLocalStorage: null,
    RNC_AsyncSQLiteDBStorage: null,
    RNCAsyncStorage: {
      multiGet: (keys: string[], callback: Callback) => callback(null, keys.map((key) => [key, STORED_VALUES[key] ?? null])),
      multiSet: (_entries: unknown, callback: Callback) => callback(null),
    },
    RNCSafeAreaContext: createConstantsStub({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, ...SCREEN },
        insets: { top: 24, right: 0, bottom: 24, left: 0 },
      },
    }),
    SourceCode: createConstantsStub({ scriptURL: 'assets://index.android.bundle' }),
  };
}

function createExpoGlobal(): object {
  const emptyResult = { firstRowValues: [] };
  const ExpoSQLite = createStub({
    defaultDatabaseDirectory: '/databases',
    NativeStatement: createStub({ runAsync: async () => emptyResult }),
  });
  return createStub({ modules: createStub({ ExpoSQLite }) });
}

interface NativeObserver {
  onModuleRequested(name: string): void;
  onViewCreated(props: { testID?: string } | null): void;
  onCommit(): void;
  onError(error: unknown): void;
}

/** The globals that React Native's C++ runtime and the libraries install before the bundle runs. */
export function createNativeGlobals(observer: NativeObserver): Record<string, unknown> {
  const modules = createNativeModules();
  const getModule = (name: string) => {
    observer.onModuleRequested(name);
    return name in modules ? modules[name] : (modules[name] = createStub());
  };
  return {
    setTimeout,
    clearTimeout,
    setInterval,
    clearInterval,
    TextEncoder,
    HermesInternal: createStub({ hasPromise: () => true }),
    nativeLoggingHook: (message: string, level: number) => {
      if (level >= WARNING_LOG_LEVEL) observer.onError(message);
    },
    RN$Bridgeless: true,
    RN$useAlwaysAvailableJSErrorHandling: true,
    RN$handleException: (error: unknown) => observer.onError(error),
    RN$registerCallableModule: createStub(),
    RN$LegacyInterop_UIManager_getConstants: () => ({ ViewManagerNames: [], LazyViewManagersEnabled: true }),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({ NativeProps: {} }),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createStub(),
    __workletsModuleProxy: createStub(),
    expo: createExpoGlobal(),
    nativeModuleProxy: new Proxy({}, { get: (_target, name) => getModule(String(name)) }),
    nativeFabricUIManager: createStub({
      createNode: (_tag: number, _name: string, _rootTag: number, props: object | null) => {
        observer.onViewCreated(props);
        return createStub();
      },
      completeRoot: () => observer.onCommit(),
    }),
  };
}
