import {
  createWorkletRuntime,
  scheduleOnRN,
  scheduleOnRuntime,
  type WorkletRuntime,
} from 'react-native-worklets';

let runtime: WorkletRuntime | undefined;

const callAfter = (ms: number, resume: () => void) => {
  'worklet';
  setTimeout(() => scheduleOnRN(resume), ms);
};

/**
 * With the screen off, Android runs React Native's timers only while a task
 * handles a fix. A worklet runtime times its own on a plain thread.
 */
export const wait = (ms: number) =>
  new Promise<void>(resume => {
    runtime ??= createWorkletRuntime({name: 'timer'});
    scheduleOnRuntime(runtime, callAfter, ms, () => resume());
  });
