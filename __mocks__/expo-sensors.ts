import {Platform} from 'react-native';

type Rotation = {alpha: number; beta: number; gamma: number};
type Listener = (measurement: {rotation?: Rotation}) => void;

const listeners = new Set<Listener>();

export const DeviceMotion = {
  isAvailableAsync: async () => fakeMotion.isAvailable,
  setUpdateInterval: () => {},
  addListener: (listener: Listener) => {
    listeners.add(listener);
    // Android reports as soon as any of its sensors has, with only their parts.
    if (Platform.OS === 'android') listener({});
    return {remove: () => listeners.delete(listener)};
  },
};

export const fakeMotion = {
  isAvailable: true,
  isWatched: () => listeners.size > 0,
  /**
   * Holds the phone with its back to a magnetic bearing, tilted down. Android's
   * angle counts from the top edge at north, and Core Motion's from the right.
   */
  hold: (bearing: number, downDeg: number) => {
    const yawDeg = -bearing - (Platform.OS === 'ios' ? 90 : 0);
    const [alpha, beta] = [((yawDeg - 180) % 360) + 180, 90 - downDeg].map(
      degrees => (degrees * Math.PI) / 180,
    );
    listeners.forEach(listener =>
      listener({rotation: {alpha, beta, gamma: 0}}),
    );
  },
};
