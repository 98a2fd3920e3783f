// Stands in for the native half of React Native only. The bundle's own start-up code then installs every JavaScript
// global (URL, TextDecoder, ReadableStream, structuredClone...), as it does on a phone.
function nothing() {}
const display = { width: 390, height: 844, scale: 3, fontScale: 1 };
const methods = {
  getConstants: () => ({
    Dimensions: { window: display, screen: display },
    scriptURL: 'assets://index.android.bundle',
    reactNativeVersion: { major: 0, minor: 86, patch: 3 },
  }),
  queueMicrotask: (task) => void Promise.resolve().then(task),
  reportException: ({ message }) => globalThis.print(message),
  NativeResponse: class {},
  NativeRequest: class {},
};
const anyModule = new Proxy(methods, { get: (own, name) => own[name] ?? nothing });
const OPTIONAL = /^(NativePerformance|ExpoGo|EXDevLauncher|ExpoUpdates|ExponentConstants|NativeUnimoduleProxy)/;
const modules = new Proxy({}, { get: (_, name) => (OPTIONAL.test(String(name)) ? null : anyModule) });

Object.assign(globalThis, {
  RN$Bridgeless: true,
  RN$registerCallableModule: nothing,
  nativeModuleProxy: modules,
  nativeLoggingHook: globalThis.print,
  nativePerformanceNow: Date.now,
  expo: { modules, EventEmitter: nothing, NativeModule: nothing, SharedObject: nothing, SharedRef: nothing },
});
