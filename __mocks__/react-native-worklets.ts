type Worklet = ((...args: any[]) => unknown) & {
  __closure?: Record<string, unknown>;
  __initData?: {code: string};
};

// A runtime has timers of its own, which go on when a test stops the app's.
const threadTimeout = setTimeout;
const runtimeTimeout = (run: () => void, ms: number) =>
  threadTimeout(() => {
    // Otherwise it would throw in the middle of the worker's next test file.
    if ((globalThis as any).hasTestFileEnded) return;
    require('@testing/androidSystem').whenAwake(run);
  }, ms);

/**
 * What another runtime gets. Data is copied, and a worklet is rebuilt from its
 * source with nothing in scope but its closure. Host objects are shared.
 */
const sent = (value: any, hosts: unknown[]): any => {
  if (hosts.includes(value)) return value;
  if (typeof value === 'function') {
    const {__closure, __initData}: Worklet = value;
    if (!__initData) throw new Error(`${value.name} is not a worklet`);
    const rebuilt = new Function('setTimeout', `return (${__initData.code})`)(
      runtimeTimeout,
    );
    return rebuilt.bind({__closure: sent(__closure, hosts)});
  }
  if (typeof value !== 'object' || value === null) return value;
  if (ArrayBuffer.isView(value)) {
    const {constructor: View, buffer, byteOffset, length} = value as any;
    return new View(buffer.slice(0), byteOffset, length);
  }
  if (Array.isArray(value)) return value.map(item => sent(item, hosts));
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, sent(item, hosts)]),
  );
};

const scheduleOnRN = (remote: () => void) => queueMicrotask(remote);

// Reanimated runs on the library's own JavaScript build, which has no runtimes.
module.exports = {
  ...jest.requireActual('react-native-worklets'),
  __esModule: true,
  createWorkletRuntime: ({name}: {name: string}) => ({name}),
  scheduleOnRN,
  scheduleOnRuntime: (_: unknown, worklet: Worklet, ...args: unknown[]) => {
    const remotes = args.filter(arg => typeof arg === 'function');
    const [run, copies] = sent([worklet, args], [scheduleOnRN, ...remotes]);
    run(...copies);
  },
  runOnRuntimeAsync: async (
    _: unknown,
    worklet: Worklet,
    ...args: unknown[]
  ) => {
    const {Skia, whenSkiaIsReady} = require('@shopify/react-native-skia');
    const [run, copies] = sent([worklet, args], [Skia]);
    await whenSkiaIsReady();
    return sent(run(...copies), []);
  },
};
