import {Platform} from 'react-native';

import {DeviceMotion} from 'expo-sensors';

import type {AttitudeSensor} from '@/services/attitude/types';

const INTERVAL_MS = 50;
// Core Motion's yaw is 0 with the phone's right edge, not its top, to the north.
const ALPHA_OFFSET = Platform.OS === 'ios' ? Math.PI / 2 : 0;

/** Attitude needs no permission on either system; only step counting does. */
export const attitudeSensor: AttitudeSensor = {
  ask: () => DeviceMotion.isAvailableAsync(),
  watch: listener => {
    DeviceMotion.setUpdateInterval(INTERVAL_MS);
    const subscription = DeviceMotion.addListener(({rotation}) => {
      // Android leaves it out until its rotation sensor has first reported.
      if (!rotation) return;
      const {alpha, beta, gamma} = rotation;
      listener({alpha: alpha + ALPHA_OFFSET, beta, gamma});
    });
    return () => subscription.remove();
  },
};
