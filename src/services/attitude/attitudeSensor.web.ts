import {RADIANS} from '@/model/geo/sphere';
import type {AttitudeSensor} from '@/services/attitude/types';

/** The plain `deviceorientation` event counts from wherever the phone first faced. */
const EVENT = 'deviceorientationabsolute';

export const attitudeSensor: AttitudeSensor = {
  ask: async () => `on${EVENT}` in window,
  watch: listener => {
    const report = ({alpha, beta, gamma}: DeviceOrientationEvent) => {
      // A computer with no sensor sends one event of nulls.
      if (alpha === null || beta === null || gamma === null) return;
      listener({
        alpha: alpha * RADIANS,
        beta: beta * RADIANS,
        gamma: gamma * RADIANS,
      });
    };
    window.addEventListener(EVENT, report);
    return () => window.removeEventListener(EVENT, report);
  },
};
