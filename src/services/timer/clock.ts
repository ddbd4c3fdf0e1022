import type {Clock} from '@/model/trip/types';
import {wait} from '@/services/timer/wait';

export const clock: Clock = {
  now: () => Date.now(),
  elapsedMs: () => performance.now(),
  wait,
};
