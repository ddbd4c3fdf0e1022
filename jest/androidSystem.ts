import {readdirSync, readFileSync} from 'node:fs';

const project = JSON.parse(readFileSync('package.json', 'utf8'));

const patchOf = (library: string) => {
  const name = readdirSync('patches').find(it => it.startsWith(`${library}+`));
  return name ? readFileSync(`patches/${name}`, 'utf8') : '';
};

/** What an Expo module's patch does on a phone, which is nothing unless Gradle builds it from source. */
const builtPatch = (library: string) =>
  project.expo.autolinking.android.buildFromSource.includes(library)
    ? patchOf(library)
    : '';

const location = builtPatch('expo-location');
const removed = (code: RegExp) =>
  location.split('\n').filter(line => line[0] === '-' && code.test(line))
    .length;

/** Each rule as published, unless the patch that ends it is in the build. */
export const BUILD = {
  // LocationTaskConsumer.kt has one of each for the foreground and the background.
  deliversThroughJobs: removed(/scheduleJob/) < 2,
  dropsEarlierDates:
    removed(/> sLastTimestamp|oldestLocation.time >= interval/) < 3,
  wakeLockMs: Number(
    /^\+.*WAKE_LOCK_MS = ([\d_]+)L/m.exec(location)?.[1].replaceAll('_', '') ??
      0,
  ),
  // WearConnectivityMessageClient.java, which is always built from source.
  dropsWatchWithActivity: !/^-.*Removing listener on host destroy/m.test(
    patchOf('react-native-wear-connectivity'),
  ),
  // TaskService.java
  destroysIdleJavaScript:
    !/^\+.*getTaskConsumers\(appScopeKey\)\.isEmpty\(\)/m.test(
      builtPatch('expo-task-manager'),
    ),
};

/** Android 16 counts jobs beside a foreground service too. The real quota varies. */
const JOBS_A_DAY = 1000;
/** About as long as a broadcast keeps the processor up. */
const BROADCAST_MS = 1000;
const IDLE_JAVASCRIPT_MS = 2000;

const freshAndroid = () => ({
  jobsLeft: JOBS_A_DAY,
  latestDate: 0,
  /** Tests that model a locked phone at rest turn this on. */
  sleepsDeeply: false,
  awakeUntil: 0,
  sleepers: [] as (() => void)[],
  /** The process was started for the task, with no screen. */
  isHeadless: false,
  isJavaScriptDestroyed: false,
  idleTimer: undefined as ReturnType<typeof setTimeout> | undefined,
});

/** Outlives a restart of the app. */
export const android: ReturnType<typeof freshAndroid> = ((
  globalThis as any
).androidSystem ??= freshAndroid());

export const resetAndroid = () => void Object.assign(android, freshAndroid());

export const startProcess = (isHeadless: boolean) =>
  void Object.assign(android, {
    isHeadless,
    isJavaScriptDestroyed: false,
    latestDate: 0,
    sleepers: [],
  });

/** A thread's timer that comes due in deep sleep waits for the next wake. */
export const whenAwake = (run: () => void) =>
  android.sleepsDeeply && performance.now() > android.awakeUntil
    ? void android.sleepers.push(run)
    : run();

export const wake = () => {
  android.awakeUntil =
    performance.now() + Math.max(BROADCAST_MS, BUILD.wakeLockMs);
  for (const run of android.sleepers.splice(0)) run();
};

/** The way from the location service's broadcast to the task in JavaScript. */
export const deliverOnAndroid = async <Report extends {timestamp: number}>(
  reports: Report[],
  runTask: (reports: Report[]) => Promise<unknown>,
) => {
  const passed = reports.filter(({timestamp}) => {
    const isNew = BUILD.dropsEarlierDates
      ? timestamp > android.latestDate
      : timestamp !== android.latestDate;
    if (isNew) android.latestDate = timestamp;
    return isNew;
  });
  if (passed.length === 0) return;
  if (BUILD.deliversThroughJobs && android.jobsLeft-- <= 0) return;
  clearTimeout(android.idleTimer);
  const running = runTask(passed);
  wake();
  await running;
  if (android.isHeadless && BUILD.destroysIdleJavaScript) {
    android.idleTimer = setTimeout(() => {
      android.isJavaScriptDestroyed = true;
      jest.clearAllTimers();
    }, IDLE_JAVASCRIPT_MS);
  }
};
