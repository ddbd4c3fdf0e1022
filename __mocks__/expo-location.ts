import {AppState, Platform} from 'react-native';

import type {
  LocationHeadingCallback,
  LocationObject,
  LocationTaskOptions,
} from 'expo-location';

import {deliverOnAndroid, resetAndroid, wake} from '@testing/androidSystem';

export const Accuracy = {Highest: 5, BestForNavigation: 6};
export const ActivityType = {Fitness: 3};

const freshSystem = () => ({
  permission: 'always' as 'denied' | 'whileInUse' | 'always',
  isPrecise: true,
  isSwitchedOn: true,
  hasGps: true,
  tasks: new Map<string, LocationTaskOptions>(),
});

/** The system's side, which outlives a restart of the app. */
export const system: ReturnType<typeof freshSystem> = ((
  globalThis as any
).locationSystem ??= freshSystem());
export const resetSystem = () => {
  Object.assign(system, freshSystem());
  resetAndroid();
};

export const watchers = new Set<(report: LocationObject) => unknown>();
export const headingWatchers = new Set<LocationHeadingCallback>();

const isInBackground = () => AppState.currentState === 'background';
const isAndroid = Platform.OS === 'android';

const needPermission = () => {
  if (system.permission === 'denied') throw new Error('Not authorized');
};

const subscribe = <Watcher>(all: Set<Watcher>, watcher: Watcher) => {
  all.add(watcher);
  return {remove: () => void all.delete(watcher)};
};

export const getForegroundPermissionsAsync = async () => ({
  granted: system.permission !== 'denied',
  ...(isAndroid
    ? {android: {accuracy: system.isPrecise ? 'fine' : 'coarse'}}
    : {ios: {accuracy: system.isPrecise ? 'full' : 'reduced'}}),
});
export const getBackgroundPermissionsAsync = async () => ({
  granted: system.permission === 'always',
});
export const requestForegroundPermissionsAsync = getForegroundPermissionsAsync;
export const requestBackgroundPermissionsAsync = getBackgroundPermissionsAsync;

export const getProviderStatusAsync = async () => ({
  locationServicesEnabled: system.isSwitchedOn,
  ...(isAndroid && {gpsAvailable: system.isSwitchedOn && system.hasGps}),
});

export const hasServicesEnabledAsync = async () => system.isSwitchedOn;

export const watchPositionAsync = async (
  _options: unknown,
  watcher: (report: LocationObject) => unknown,
) => {
  needPermission();
  return subscribe(watchers, watcher);
};

export const watchHeadingAsync = async (watcher: LocationHeadingCallback) =>
  subscribe(headingWatchers, watcher);

export const startLocationUpdatesAsync = async (
  name: string,
  options: LocationTaskOptions,
) => {
  needPermission();
  if (isAndroid && options.foregroundService && isInBackground()) {
    throw new Error('Cannot start a foreground service from the background');
  }
  system.tasks.set(name, options);
  wake();
};

export const stopLocationUpdatesAsync = async (name: string) => {
  if (!system.tasks.delete(name)) throw new Error(`Task '${name}' not found`);
};

export const hasStartedLocationUpdatesAsync = async (name: string) =>
  system.tasks.has(name);

const survivesLocking = (options: LocationTaskOptions) =>
  isAndroid
    ? !!options.foregroundService
    : options.pausesUpdatesAutomatically === false;

/** Hands a batch to whatever the system would hand it to. */
export const receive = async (locations: LocationObject[]) => {
  if (system.permission === 'denied' || !system.isSwitchedOn) return;
  if (!isInBackground()) {
    for (const watcher of watchers) await Promise.all(locations.map(watcher));
  }
  for (const [taskName, options] of system.tasks) {
    const run = require('expo-task-manager').definedTasks.get(taskName);
    if (!run) system.tasks.delete(taskName);
    else if (!isInBackground() || survivesLocking(options)) {
      const runTask = (passed: LocationObject[]) =>
        run({
          data: {locations: passed},
          error: null,
          executionInfo: {taskName},
        });
      await (isAndroid
        ? deliverOnAndroid(locations, runTask)
        : runTask(locations));
    }
  }
};
