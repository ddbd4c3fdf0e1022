type Listener = (state: {isConnected: boolean}) => void;

const listeners = new Set<Listener>();
let isConnected = true;

export const setConnected = (now: boolean) => {
  isConnected = now;
  listeners.forEach(listener => listener({isConnected}));
};

export default {
  // The library drops its listeners when it is configured.
  configure: () => listeners.clear(),
  addEventListener: (listener: Listener) => {
    listeners.add(listener);
    void Promise.resolve().then(() => listener({isConnected}));
    return () => listeners.delete(listener);
  },
};
