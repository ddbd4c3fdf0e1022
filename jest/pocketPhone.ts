import type {LocationObject} from 'expo-location';

import type {Fix} from '@/model/recording/types';
import {startProcess} from '@testing/androidSystem';
import {fixAt} from '@testing/walks';

export const reportOf = (fix: Fix): LocationObject => ({
  timestamp: fix.time,
  coords: {
    latitude: fix.lat,
    longitude: fix.lon,
    accuracy: fix.accuracyM,
    altitude: fix.ele ?? 0,
    altitudeAccuracy: 3,
    heading: -1,
    speed: -1,
  },
});

/** The fakes do all their work in promises, so one turn of the loop ends it. */
export const settle = () => new Promise(resume => setImmediate(resume));

/**
 * Starts the app's entry file afresh, with nothing in memory and no screen.
 * The disk and the system's location task stay as the last run left them.
 */
export const launch = async (state: 'active' | 'background') => {
  jest.resetModules();
  jest.clearAllTimers();
  startProcess(state === 'background');
  jest.doMock('@/app/App', () => ({App: () => null}));
  const {AppState, Vibration} = require('react-native');
  const listeners: ((state: string) => void)[] = [];
  AppState.currentState = state;
  AppState.addEventListener = (_, listener) => listeners.push(listener);
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  require('@/app/main');

  const location = require('expo-location');
  const phone = {
    ...(require('@/runtime/trip') as typeof import('@/runtime/trip')),
    ...(require('@/runtime/records') as typeof import('@/runtime/records')),
    ...(require('@/runtime/faultLog') as typeof import('@/runtime/faultLog')),
    ...(require('@/store') as typeof import('@/store')),
    location,
    vibrate,
    heard: require('expo-speech').heard as {text: string; language: string}[],
    speaker: require('expo-audio').speaker as {
      alarms: number;
      isActive: boolean;
      cutsAlarmShort: boolean;
    },
    async turn(to: 'active' | 'background') {
      await settle();
      AppState.currentState = to;
      listeners.forEach(listener => listener(to));
      await settle();
    },
    /** In batches, as a locked phone delivers them. */
    async walk(fixes: Fix[], batch = 5) {
      for (let from = 0; from < fixes.length; from += batch) {
        await location.receive(fixes.slice(from, from + batch).map(reportOf));
      }
      await settle();
    },
  };
  // In the background, the task's first fixes race with start-up.
  if (state === 'active') {
    while (location.watchers.size + location.headingWatchers.size === 0) {
      await settle();
      await jest.advanceTimersByTimeAsync(0);
    }
  }
  return phone;
};

/** A first launch, with fake timers so that none outlives the run that set it. */
export const install = (now = fixAt([0, 0], 86_400).time) => {
  jest.useFakeTimers({
    now,
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
  require('expo-location').resetSystem();
  require('expo-sqlite').eraseDatabases();
  require('react-native-mmkv-storage').savedValues.clear();
  return launch('active');
};

export type Phone = Awaited<ReturnType<typeof launch>>;
